import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DriverCard } from '../../components/ride/DriverCard';
import { RideCode } from '../../components/ride/RideCode';
import { Notice, Text } from '../../components/ui';
import { useIsShortScreen } from '../../components/ui/layout/useIsShortScreen';
import { useAuthorizedImage } from '../../hooks/common/useAuthorizedImage';
import { useTimeZone } from '../../hooks/common/useConfig';
import { useRouteProgress } from '../../hooks/ride/useRouteProgress';
import { useDriverPosition } from '../../stores/rideStore';
import { spacing } from '../../theme';
import { formatDuration, preventWrapping } from '../../utils/format';
import { getFirstName } from '../../utils/personName';
import { buildGuestOptions, getGuestName } from '../../utils/ride/guest';
import { formatServiceTime } from '../../utils/scheduling/serviceTime';
import { CancellationTerms } from './ride/CancellationTerms';
import { LowBatteryOffer } from './ride/LowBatteryOffer';
import { RideActions } from './ride/RideActions';
import { StalePositionNotice } from './ride/StalePositionNotice';
import { TrackingLayout } from './ride/TrackingLayout';
import { WaitingTerms } from './ride/WaitingTerms';

export function DriverAssignedScreen({ ride }) {
  const { t } = useTranslation();
  const photo = useAuthorizedImage(ride.driver.photoUrl);
  const isShortScreen = useIsShortScreen();
  const hasArrived = ride.status === 'arrived';
  const guestName = getGuestName(ride);
  const guestOptions = buildGuestOptions(guestName);

  // The code is pinned, so that no length of text pushes it out of view.
  const footer = (
    <View style={styles.footer}>
      <RideCode code={ride.code} guestName={guestName} />
      <RideActions ride={ride} />
      {!hasArrived && !isShortScreen && <CancellationTerms ride={ride} />}
    </View>
  );

  return (
    <TrackingLayout ride={ride} footer={footer}>
      <View style={styles.heading}>
        <ArrivalTitle ride={ride} />
        <Text color="textSecondary" numberOfLines={isShortScreen ? 1 : 2}>
          {t('ride.assigned.meetAt', { ...guestOptions, pickup: ride.pickup.label })}
        </Text>
        {ride.pickupAt && <BookedTime pickupAt={ride.pickupAt} />}
        {hasArrived && ride.freeWaitingUntil && <WaitingTerms ride={ride} />}
      </View>
      {/* These precede the card, whose lower half is what scrolls out of view on a short screen. */}
      {hasArrived && (
        <Notice
          tone="accent"
          icon="shield-check"
          message={t('ride.assigned.checkPlate', guestOptions)}
        />
      )}
      {ride.previousRideId && (
        <Notice tone="accent" icon="refresh-cw" message={t('cancellation.newSearch.assigned')} />
      )}
      {!ride.guest && <LowBatteryOffer rideId={ride.id} />}
      <DriverCard
        driver={ride.driver}
        photo={photo}
        rideType={ride.rideType}
        isCompact={isShortScreen}
      />
      <StalePositionNotice />
    </TrackingLayout>
  );
}

function ArrivalTitle({ ride }) {
  const { t } = useTranslation();
  const { remainingDurationS } = useRouteProgress(ride, useDriverPosition());
  const name = getFirstName(ride.driver.name);

  return (
    <Text variant="title">
      {ride.status === 'arrived'
        ? t('ride.assigned.arrived', { name })
        : t('ride.assigned.away', {
            name,
            duration: preventWrapping(formatDuration(remainingDurationS)),
          })}
    </Text>
  );
}

function BookedTime({ pickupAt }) {
  const { t } = useTranslation();
  const time = formatServiceTime(pickupAt, useTimeZone());
  return <Notice tone="accent" icon="clock" message={t('ride.assigned.bookedFor', { time })} />;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  heading: { gap: spacing.xxs },
});
