import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, MapScreen, Notice } from '../../components/ui';
import { useDriverProfile } from '../../hooks/driver/useDriverProfile';
import { useIsNewlyApproved } from '../../hooks/driver/useOnboarding';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { listPartsToSubmit } from '../../utils/onboardingSteps';
import { InboxBell } from '../inbox/InboxBell';
import { UnreachableContactNotice } from '../profile/UnreachableContactNotice';
import { RecentRideSosButton, useIsSosButtonShown } from '../safety/SosButton';
import { AvailabilityToggle, AvailabilityToggleSkeleton } from './home/AvailabilityToggle';
import { CancellationNotice } from './home/CancellationNotice';
import { NextReservation } from './home/NextReservation';
import { RecentOffers } from './home/RecentOffers';
import { TodaySummary } from './home/TodaySummary';
import { VerificationAction, VerificationStatus } from './home/VerificationStatus';
import { OwnPositionMap } from './OwnPositionMap';
import { TrackingNotice } from './TrackingNotice';
import { VerificationNotices } from './verification/VerificationNotices';

export function HomeScreen() {
  const profileQuery = useDriverProfile();
  const profile = profileQuery.data;

  return (
    <>
      <MapScreen
        hasTabBar
        header={<HomeHeader profileQuery={profileQuery} />}
        footer={
          profile &&
          listPartsToSubmit(profile).length > 0 && <VerificationAction profile={profile} />
        }
        renderMap={(bottomInset) => (
          <OwnPositionMap isAvailable={profile?.online} bottomInset={bottomInset} />
        )}
      >
        <HomeContent profileQuery={profileQuery} />
      </MapScreen>
      <CancellationNotice />
    </>
  );
}

/** While SOS is shown, the bell moves to a second row: toasts cover that row, and not the first. */
function HomeHeader({ profileQuery: { data: profile, isPending } }) {
  const isSosShown = useIsSosButtonShown();
  return (
    <View style={styles.header}>
      <View style={[styles.topRow, isSosShown && styles.sosRow]}>
        <View style={styles.toggle}>
          {profile && <AvailabilityToggle profile={profile} />}
          {isPending && <AvailabilityToggleSkeleton />}
        </View>
        <RecentRideSosButton />
      </View>
      <InboxBell isFloating />
    </View>
  );
}

function HomeContent({ profileQuery: { data: profile, error, refetch } }) {
  const { t } = useTranslation();
  const isNewlyApproved = useIsNewlyApproved(profile);

  if (!profile && error) {
    return (
      <ErrorState
        isCompact
        title={t('driver.home.profileFailed')}
        message={getErrorMessage(error)}
        onRetry={() => refetch()}
      />
    );
  }
  if (profile && (profile.verification !== 'approved' || isNewlyApproved)) {
    return <VerificationStatus profile={profile} />;
  }
  return (
    <>
      {profile?.offlineReason === 'offers_missed' && (
        <Notice tone="accent" icon="bell-off" message={t('driver.home.offersMissed')} />
      )}
      {profile && <VerificationNotices profile={profile} />}
      <TrackingNotice />
      <UnreachableContactNotice />
      <TodaySummary ratingAvg={profile?.ratingAvg} />
      {profile && <NextReservation />}
      <RecentOffers isOnline={profile?.online} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  topRow: { flexGrow: 1, flexBasis: '60%', flexDirection: 'row', gap: spacing.sm },
  sosRow: { flexBasis: '100%' },
  toggle: { flex: 1 },
});
