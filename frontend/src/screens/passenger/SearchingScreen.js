import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RideMap } from '../../components/map/RideMap';
import { RideSummaryCard } from '../../components/ride/RideSummaryCard';
import { Button, MapScreen, Notice, ProgressBar, Text } from '../../components/ui';
import { useTimeZone } from '../../hooks/common/useConfig';
import { useCountdown } from '../../hooks/common/useServerClock';
import { useCancelRide } from '../../hooks/ride/useCancellation';
import { spacing } from '../../theme';
import { formatCountdown } from '../../utils/format';
import { formatServiceTime } from '../../utils/scheduling/serviceTime';
import { RecentRideSosButton } from '../safety/SosButton';
import { StopSharingNotice } from '../safety/StopSharingNotice';
import { GuestNotice } from './ride/GuestNotice';
import { NewSearchNotice } from './ride/NewSearchNotice';

export function SearchingScreen({ ride }) {
  const { t } = useTranslation();
  const { cancelRide, isCancelling, errorMessage } = useCancelRide(ride.id);
  const pickupPoint = { lat: ride.pickup.lat, lng: ride.pickup.lng };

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
      <GuestNotice ride={ride} />
      <RideSummaryCard ride={ride} />
      {ride.previousRideId && <StopSharingNotice rideId={ride.id} />}
    </MapScreen>
  );
}

function SearchProgress({ ride: { searchExpiresAt, statusTimes, pickupAt } }) {
  const timeZone = useTimeZone();
  const { t } = useTranslation();
  const totalS = (Date.parse(searchExpiresAt) - Date.parse(statusTimes.requested)) / 1000;
  const elapsedS = totalS - useCountdown(searchExpiresAt);
  const message = pickupAt
    ? t('scheduling.searching', {
        pickupTime: formatServiceTime(pickupAt, timeZone),
        deadline: formatServiceTime(searchExpiresAt, timeZone),
      })
    : t('ride.searching.message');

  return (
    <View style={styles.progress}>
      <View style={styles.titleRow}>
        <Text variant="title" style={styles.title}>
          {t('ride.searching.title')}
        </Text>
        {!pickupAt && (
          <Text role="timer" variant="label" color="textSecondary" style={styles.timer}>
            {formatCountdown(elapsedS)}
          </Text>
        )}
      </View>
      <Text color="textSecondary">{message}</Text>
      <ProgressBar
        progress={elapsedS / totalS}
        label={t('ride.searching.progress')}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  timer: { fontVariant: ['tabular-nums'] },
  bar: { marginTop: spacing.md, marginBottom: spacing.sm },
});
