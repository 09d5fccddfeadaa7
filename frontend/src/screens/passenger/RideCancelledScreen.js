import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RideMap } from '../../components/map/RideMap';
import { Button, IconCircle, MapScreen, Notice, Text } from '../../components/ui';
import { useSafetyState } from '../../hooks/safety/useSafetyState';
import { reopenSafetyCheck } from '../../stores/safetyCheckStore';
import { spacing } from '../../theme';
import { getCancellationExplanation } from '../../utils/ride/cancellationText';
import { RecentRideSosButton } from '../safety/SosButton';
import { StopSharingNotice } from '../safety/StopSharingNotice';
import { CancellationFeeCard } from './ride/CancellationFeeCard';

/** Explains a cancellation that the passenger did not choose, or a report that started no search. */
export function RideCancelledScreen({ navigation, route }) {
  const { ride } = route.params;
  const { t } = useTranslation();
  const isAwaitingAnswer = useSafetyState()?.check?.trigger === 'left_pickup';
  const hasFee = ride.cancellationFee > 0;
  const pickupPoint = { lat: ride.pickup.lat, lng: ride.pickup.lng };

  return (
    <MapScreen
      isMapOptional
      header={<RecentRideSosButton />}
      renderMap={(bottomInset) => (
        <RideMap fitTo={[pickupPoint]} pickup={pickupPoint} bottomInset={bottomInset} />
      )}
      footer={
        <>
          {isAwaitingAnswer ? (
            <Button label={t('cancellation.outcome.answer')} onPress={reopenSafetyCheck} />
          ) : (
            <Button label={t('cancellation.outcome.done')} onPress={navigation.goBack} />
          )}
          {hasFee && (
            <Button
              variant="secondary"
              label={t('cancellation.outcome.openFees')}
              onPress={() => navigation.replace('Fees')}
            />
          )}
        </>
      }
    >
      <View aria-live="polite" style={styles.heading}>
        <IconCircle
          name={ride.cancelCause === 'no_woman_traveller' ? 'user-x' : 'x'}
          tone="accent"
        />
        <Text variant="title">{t('cancellation.outcome.title')}</Text>
        <Text color="textSecondary">{getCancellationExplanation(ride, 'passenger')}</Text>
      </View>
      {isAwaitingAnswer && (
        <Notice tone="accent" icon="shield" message={t('cancellation.outcome.awaitingAnswer')} />
      )}
      {ride.cancelCause === 'different_driver' && !isAwaitingAnswer && (
        <Notice tone="accent" icon="shield" message={t('cancellation.outcome.noNewSearch')} />
      )}
      {hasFee ? (
        <CancellationFeeCard
          fee={ride.cancellationFee}
          message={t('cancellation.outcome.feeMessage')}
        />
      ) : (
        <Notice tone="success" icon="check-circle" message={t('cancellation.passenger.free')} />
      )}
      <StopSharingNotice rideId={ride.id} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
