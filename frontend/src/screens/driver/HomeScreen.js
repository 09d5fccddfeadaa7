import { useTranslation } from 'react-i18next';

import { ErrorState, MapScreen, Notice } from '../../components/ui';
import { BannerContext } from '../../components/ui/layout/BannerContext';
import { useDriverProfile } from '../../hooks/driver/useDriverProfile';
import { useIsNewlyApproved } from '../../hooks/driver/useOnboarding';
import { getErrorMessage } from '../../utils/errorMessage';
import { listPartsToSubmit } from '../../utils/onboardingSteps';
import { UnreachableContactNotice } from '../profile/UnreachableContactNotice';
import { CancellationNotice } from './home/CancellationNotice';
import { HomeHeader } from './home/HomeHeader';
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

  // The header shows the offline state: the sheet would cover a banner below its two rows.
  return (
    <BannerContext value={null}>
      <MapScreen
        hasTabBar
        header={<HomeHeader profileQuery={profileQuery} />}
        footer={
          profile &&
          listPartsToSubmit(profile).length > 0 && <VerificationAction profile={profile} />
        }
        renderMap={(bottomInset) => (
          <OwnPositionMap
            isAvailable={profile?.online && !profile.isSelfieRequired}
            bottomInset={bottomInset}
          />
        )}
      >
        <HomeContent profileQuery={profileQuery} />
      </MapScreen>
      <CancellationNotice />
    </BannerContext>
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
