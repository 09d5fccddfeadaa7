import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, Text } from '../../components';
import { ActionRow, RowAction } from '../../components/ride/ActionRow';
import { DriverCard } from '../../components/ride/DriverCard';
import { RideCode } from '../../components/ride/RideCode';
import { useAuthorizedImage } from '../../hooks/useAuthorizedImage';
import { useDriverPosition } from '../../hooks/useDriverPosition';
import { useRouteProgress } from '../../hooks/useRouteProgress';
import { ShareTripButton } from '../../screens/shared/ShareTripButton';
import { spacing } from '../../theme';
import { formatDuration, getFirstName } from '../../utils/format';
import { ContactRowActions } from '../contact/ContactActions';
import { CancellationTerms } from './ride/CancellationTerms';
import { CancelRideButton } from './ride/CancelRideButton';
import { StalePositionNotice } from './ride/StalePositionNotice';
import { TrackingLayout } from './ride/TrackingLayout';

export function DriverAssignedScreen({ ride }) {
  const { t } = useTranslation();
  const photo = useAuthorizedImage(ride.driver.photoUrl);

  const footer = (
    <>
      {ride.status === 'arrived' && (
        <Notice tone="accent" icon="shield-check" message={t('ride.assigned.checkPlate')} />
      )}
      <ActionRow>
        <ContactRowActions ride={ride} />
        <ShareTripButton rideId={ride.id} ButtonComponent={RowAction} />
        <CancelRideButton ride={ride} />
      </ActionRow>
      {ride.status !== 'arrived' && <CancellationTerms ride={ride} />}
    </>
  );

  return (
    <TrackingLayout ride={ride} footer={footer}>
      <View style={styles.heading}>
        <ArrivalTitle ride={ride} />
        <Text color="textSecondary" numberOfLines={2}>
          {t('ride.assigned.meetAt', { pickup: ride.pickup.label })}
        </Text>
      </View>
      {ride.previousRideId && (
        <Notice tone="accent" icon="refresh-cw" message={t('cancellation.newSearch.assigned')} />
      )}
      <DriverCard driver={ride.driver} photo={photo} rideType={ride.rideType} />
      <RideCode code={ride.code} />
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
        : t('ride.assigned.away', { name, duration: formatDuration(remainingDurationS) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
});
