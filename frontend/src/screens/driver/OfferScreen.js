import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteStops } from '../../components/ride/RouteStops';
import { Badge, Button, Card, CountdownRing, MapScreen, Notice, Text } from '../../components/ui';
import { useLiveRegionFallback } from '../../components/ui/useAnnouncement';
import { useOfferResponse } from '../../hooks/driver/useOffer';
import { spacing } from '../../theme';
import { formatDistance, formatDuration, formatRupees } from '../../utils/format';
import { isPickupNearby } from '../../utils/ride/pickup';
import { RecentRideSosButton } from '../safety/SosButton';
import { DriverEarningText } from './DriverEarningText';
import { OfferMap } from './OfferMap';
import { BookedTimeNotice } from './ride/BookedTimeNotice';
import { PaymentMethodBadge } from './ride/PaymentMethodBadge';

/** Shows areas only, also on the map: the exact points follow acceptance. */
export function OfferScreen({ offer }) {
  const { t } = useTranslation();
  const response = useOfferResponse(offer);
  const isCash = offer.paymentMethod === 'cash';
  useLiveRegionFallback(t('driver.offer.title'));

  return (
    <MapScreen
      header={<RecentRideSosButton />}
      renderMap={(bottomInset) => <OfferMap outline={offer.outline} bottomInset={bottomInset} />}
      footer={
        <>
          {response.errorMessage && <Notice tone="danger" message={response.errorMessage} />}
          <OfferActions {...response} />
        </>
      }
    >
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant="label" color="textSecondary" role="heading" aria-live="assertive">
            {t('driver.offer.title')}
          </Text>
          <Text variant="amount">{formatRupees(offer.estimatedFare)}</Text>
          <DriverEarningText ride={offer} style={styles.earning} />
        </View>
        <CountdownRing
          remainingSeconds={response.remainingSeconds}
          totalSeconds={response.totalSeconds}
        />
      </View>
      <View style={styles.badges}>
        <Badge label={t(`common.rideType.${offer.rideType}`)} />
        <PaymentMethodBadge method={offer.paymentMethod} />
        <Badge icon="shield-check" tone="accent" label={t('driver.offer.womanTraveller')} />
      </View>
      {offer.pickupAt && <BookedTimeNotice pickupAt={offer.pickupAt} />}
      {offer.hasMaleCompanion && (
        <Notice icon="users" tone="accent" message={t('driver.offer.maleCompanion')} />
      )}
      <Card>
        <RouteStops
          pickup={{
            title: isPickupNearby(offer.pickupDistanceM)
              ? t('driver.pickup.nearby')
              : t('driver.offer.pickup', {
                  distance: formatDistance(offer.pickupDistanceM),
                  duration: formatDuration(offer.pickupDurationS),
                }),
            subtitle: offer.pickupArea,
          }}
          drop={{
            title: t('driver.offer.trip', {
              distance: formatDistance(offer.distanceM),
              duration: formatDuration(offer.durationS),
            }),
            subtitle: offer.dropArea,
          }}
        />
      </Card>
      {offer.carriedFee > 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t(isCash ? 'driver.offer.carriedFee' : 'driver.offer.carriedFeeDigital', {
            amount: formatRupees(offer.carriedFee),
          })}
        </Text>
      )}
    </MapScreen>
  );
}

function OfferActions({ acceptOffer, declineOffer, isAccepting, isDeclining }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('driver.offer.decline')}
        isLoading={isDeclining}
        disabled={isAccepting}
        onPress={declineOffer}
      />
      <Button
        label={t('driver.offer.accept')}
        isLoading={isAccepting}
        disabled={isDeclining}
        onPress={acceptOffer}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  earning: { marginBottom: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: -spacing.sm },
});
