import { useTranslation } from 'react-i18next';

import { ErrorState, MapScreen } from '../../components';
import { useDriverProfile } from '../../hooks/useDriverProfile';
import { useIsNewlyApproved } from '../../hooks/useOnboarding';
import { getErrorMessage } from '../../utils/errorMessage';
import { listPartsToSubmit } from '../../utils/onboardingSteps';
import { RecentRideSosButton } from '../safety/SosButton';
import { InboxBell } from '../shared/InboxBell';
import { AvailabilityToggle, AvailabilityToggleSkeleton } from './home/AvailabilityToggle';
import { CancellationNotice } from './home/CancellationNotice';
import { RecentOffers } from './home/RecentOffers';
import { TodaySummary } from './home/TodaySummary';
import { VerificationAction, VerificationStatus } from './home/VerificationStatus';
import { OwnPositionMap } from './OwnPositionMap';
import { TrackingNotice } from './TrackingNotice';

export function HomeScreen() {
  const profileQuery = useDriverProfile();
  const profile = profileQuery.data;

  return (
    <>
      <MapScreen
        floatingAction={<RecentRideSosButton />}
        hasTabBar
        header={
          <>
            {profile && <AvailabilityToggle profile={profile} />}
            {profileQuery.isPending && <AvailabilityToggleSkeleton />}
            {!profileQuery.isLoadingError && <InboxBell isFloating />}
          </>
        }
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
      <TrackingNotice />
      <TodaySummary ratingAvg={profile?.ratingAvg} />
      <RecentOffers isOnline={profile?.online} />
    </>
  );
}
