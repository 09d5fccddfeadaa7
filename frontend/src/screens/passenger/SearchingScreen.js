import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RideMap } from '../../components/map/RideMap';
import { RideTypeRow } from '../../components/ride/RideTypeRow';
import { RouteStops } from '../../components/ride/RouteStops';
import { Button, Card, Divider, MapScreen, Notice, ProgressBar, Text } from '../../components/ui';
import { useCountdown } from '../../hooks/common/useServerClock';
import { useCancelRide } from '../../hooks/ride/useCancellation';
import { spacing } from '../../theme';
import { formatCountdown, formatRupees } from '../../utils/format';
import { RecentRideSosButton } from '../safety/SosButton';
import { StopSharingNotice } from '../safety/StopSharingNotice';
import { NewSearchNotice } from './ride/NewSearchNotice';

export function SearchingScreen({ ride }) {
  const { t } = useTranslation();
  const { cancelRide, isCancelling, errorMessage } = useCancelRide(ride.id);
  const pickupPoint = { lat: ride.pickup.lat, lng: ride.pickup.lng };
  const rideTypeName = t(`common.rideType.${ride.rideType}`);
  const paymentMethodName = t(`common.paymentMethod.${ride.paymentMethod}`);
  const fareNote =
    ride.carriedFee > 0
      ? t('ride.searching.estimateWithFee', {
          fare: formatRupees(ride.estimatedFare),
          fee: formatRupees(ride.carriedFee),
        })
      : t('ride.searching.estimate');

  return (
    <MapScreen
      header={<RecentRideSosButton />}
      renderMap={(bottomInset) => (
        <RideMap isSearching fitTo={[pickupPoint]} pickup={pickupPoint} bottomInset={bottomInset} />
      )}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            variant="secondary"
            label={t('ride.searching.cancel')}
            isLoading={isCancelling}
            onPress={() => cancelRide({ acceptedFee: 0 })}
          />
          <Text variant="caption" color="textMuted" align="center">
            {t('ride.searching.noCharge')}
          </Text>
        </>
      }
    >
      <SearchProgress ride={ride} />
      {ride.previousRideId && <NewSearchNotice previousRideId={ride.previousRideId} />}
      <Card style={styles.card}>
        <RideTypeRow
          rideType={ride.rideType}
          title={`${rideTypeName} · ${paymentMethodName}`}
          subtitle={fareNote}
          fare={ride.estimatedFare + ride.carriedFee}
        />
        <Divider />
        <RouteStops pickup={{ title: ride.pickup.label }} drop={{ title: ride.drop.label }} />
      </Card>
      {ride.previousRideId && <StopSharingNotice rideId={ride.id} />}
    </MapScreen>
  );
}

function SearchProgress({ ride: { searchExpiresAt, statusTimes } }) {
  const { t } = useTranslation();
  const totalS = (Date.parse(searchExpiresAt) - Date.parse(statusTimes.requested)) / 1000;
  const elapsedS = totalS - useCountdown(searchExpiresAt);

  return (
    <View style={styles.progress}>
      <View style={styles.titleRow}>
        <Text variant="title" style={styles.title}>
          {t('ride.searching.title')}
        </Text>
        <Text role="timer" variant="label" color="textSecondary" style={styles.timer}>
          {formatCountdown(elapsedS)}
        </Text>
      </View>
      <Text color="textSecondary">{t('ride.searching.message')}</Text>
      <ProgressBar
        progress={elapsedS / totalS}
        label={t('ride.searching.progress')}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  progress: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  timer: { fontVariant: ['tabular-nums'] },
  bar: { marginTop: spacing.md, marginBottom: spacing.sm },
});
