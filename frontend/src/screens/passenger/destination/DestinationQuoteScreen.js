import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TariffCharges } from '../../../components/booking/FareTerms';
import { RideMap } from '../../../components/map/RideMap';
import {
  Button,
  Card,
  ErrorState,
  ListRow,
  MapScreen,
  Notice,
  Skeleton,
  Text,
} from '../../../components/ui';
import { useDestinationChange } from '../../../hooks/ride/useDestinationChange';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatRouteSummary, formatRupees, preventWrapping } from '../../../utils/format';
import { decodePolyline } from '../../../utils/geo';
import { SosButton } from '../../safety/SosButton';

/** The new estimate and cap for the route parameter `drop`. They apply only once accepted. */
export function DestinationQuoteScreen({ navigation, route, ride }) {
  const { t } = useTranslation();
  const { drop } = route.params;
  const returnToRide = () => navigation.popToTop();
  const change = useDestinationChange({ ride, drop, onChanged: returnToRide });
  const { quote, quoteError, acceptError } = change;
  const routePoints = quote ? decodePolyline(quote.polyline) : undefined;

  return (
    <MapScreen
      isMapOptional
      onBack={navigation.goBack}
      header={<SosButton rideId={ride.id} />}
      renderMap={(bottomInset) => (
        <RideMap
          fitTo={routePoints ?? [drop]}
          route={routePoints}
          pickup={routePoints?.[0]}
          drop={{ lat: drop.lat, lng: drop.lng }}
          bottomInset={bottomInset}
        />
      )}
      footer={
        <>
          {change.isQuoteRefreshed && <Notice message={t('destination.refreshed')} />}
          {acceptError && <Notice tone="danger" message={getErrorMessage(acceptError)} />}
          <Button
            label={t('destination.accept')}
            disabled={!quote}
            isLoading={change.isAccepting}
            onPress={change.acceptQuote}
          />
          <Button isCompact variant="text" label={t('destination.keep')} onPress={returnToRide} />
        </>
      }
    >
      <View>
        <Text variant="title">{t('destination.quoteTitle')}</Text>
        <ListRow icon="map-pin" title={drop.label} subtitle={drop.area} />
      </View>
      {quote && <NewFare quote={quote} previousEstimate={ride.estimatedFare} />}
      {!quote && !quoteError && <NewFareSkeleton />}
      {quoteError && (
        <ErrorState
          isCompact
          title={t('destination.quoteFailed')}
          message={getErrorMessage(quoteError)}
          onRetry={change.retryQuote}
        />
      )}
    </MapScreen>
  );
}

function NewFare({ quote, previousEstimate }) {
  const { t } = useTranslation();
  const { estimatedFare, maximumFare, carriedFee, distanceM, durationS } = quote;
  const maximumMessage = t(
    carriedFee > 0 ? 'booking.options.maximumFareWithFee' : 'booking.options.maximumFare',
    { amount: formatRupees(maximumFare + carriedFee) },
  );

  return (
    <Card isMuted style={styles.card}>
      <View style={styles.row}>
        <Text variant="label">{t('destination.newEstimate')}</Text>
        <Text variant="title">{formatRupees(estimatedFare)}</Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {t('destination.previousEstimate', {
          amount: formatRupees(previousEstimate),
          summary: preventWrapping(formatRouteSummary(distanceM, durationS)),
        })}
      </Text>
      <Notice tone="accent" icon="shield-check" message={maximumMessage} />
      <TariffCharges quote={quote} />
    </Card>
  );
}

function NewFareSkeleton() {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton height={spacing.xxl} />
      <Skeleton width="75%" />
      <Skeleton width="50%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
