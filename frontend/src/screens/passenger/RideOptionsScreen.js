import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RideOptionList, RideOptionSkeleton } from '../../components/booking/RideOptionList';
import { RouteBar } from '../../components/booking/RouteBar';
import { RideMap } from '../../components/map/RideMap';
import { Button, ErrorState, MapScreen, Text } from '../../components/ui';
import { BannerContext } from '../../components/ui/layout/BannerContext';
import { useIsShortScreen } from '../../components/ui/layout/useIsShortScreen';
import { useRideBooking } from '../../hooks/booking/useRideBooking';
import { useTimeZone } from '../../hooks/common/useConfig';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRouteSummary } from '../../utils/format';
import { decodePolyline } from '../../utils/geo';
import { formatServiceTime } from '../../utils/scheduling/serviceTime';
import { OfflinePill } from '../app/OfflinePill';
import { BookingFooter } from './BookingFooter';
import { ScheduleButton } from './scheduling/ScheduleButtons';

/**
 * On a short screen, one header row replaces the title and the map's labels. The offline banner
 * would cover the route on any screen, so its small form replaces the labels.
 */
export function RideOptionsScreen({ navigation }) {
  const booking = useRideBooking({
    onScheduled: (scheduledRide) =>
      navigation.reset({
        routes: [{ name: 'Tabs' }, { name: 'RideScheduled', params: { scheduledRide } }],
      }),
  });
  const { pickup, drop, quote } = booking;
  const route = useMemo(() => decodePolyline(quote?.polyline), [quote]);
  const isShortScreen = useIsShortScreen();
  const banner = useContext(BannerContext);

  const openPin = (field) => navigation.navigate('PinPicker', { field });
  function openPickupSearch() {
    // Typing clears the pickup, so this screen must not remain below the search.
    navigation.popToTop();
    navigation.navigate('PlaceSearch', { field: 'pickup' });
  }

  const hasHeader = isShortScreen || Boolean(banner);
  const buildMarker = (place) => (hasHeader && place ? { ...place, label: null } : place);
  const routeBar = isShortScreen && <RouteBar pickup={pickup} drop={drop} quote={quote} />;

  return (
    <BannerContext value={null}>
      <MapScreen
        isMapOptional
        onBack={navigation.goBack}
        header={banner ? <OfflinePill /> : routeBar}
        renderMap={(bottomInset) => (
          <RideMap
            fitTo={[pickup, drop, ...route]}
            pickup={buildMarker(pickup)}
            drop={buildMarker(drop)}
            route={route}
            bottomInset={bottomInset}
          />
        )}
        footer={
          !booking.quoteError && (
            <BookingFooter
              booking={booking}
              onOpenFees={() => navigation.navigate('Fees')}
              onConfirmPickup={() => openPin('pickup')}
            />
          )
        }
      >
        {!isShortScreen && <TitleRow quote={quote} />}
        <QuoteOptions booking={booking} onAdjustStop={openPin} onSearchPickup={openPickupSearch} />
      </MapScreen>
    </BannerContext>
  );
}

function TitleRow({ quote }) {
  const { t } = useTranslation();
  return (
    <View style={styles.titleRow}>
      <Text variant="title">{t('booking.options.title')}</Text>
      {quote && (
        <Text variant="bodySmallStrong" color="textSecondary">
          {formatRouteSummary(quote.distanceM, quote.durationS)}
        </Text>
      )}
    </View>
  );
}

function QuoteOptions({ booking, onAdjustStop, onSearchPickup }) {
  const { t } = useTranslation();
  const { quote, quoteError } = booking;
  const timeZone = useTimeZone();

  if (quoteError?.code === 'pickup_time_out_of_range') {
    return (
      <>
        <ErrorState
          isCompact
          title={t('scheduling.timeUnavailable')}
          message={getErrorMessage(quoteError)}
        />
        <ScheduleButton label={t('scheduling.changeTime')} />
      </>
    );
  }
  if (quoteError?.code === 'outside_service_area') {
    return <OutsideServiceArea onSearchPickup={onSearchPickup} />;
  }
  if (quoteError) {
    return (
      <>
        <ErrorState
          isCompact
          title={t('booking.options.fareUnavailable')}
          message={getErrorMessage(quoteError)}
          onRetry={quoteError.isTransient ? booking.retryQuote : undefined}
        />
        <View style={styles.adjustments}>
          <Button
            isCompact
            variant="secondary"
            style={styles.adjustment}
            label={t('booking.options.adjustPickup')}
            onPress={() => onAdjustStop('pickup')}
          />
          <Button
            isCompact
            variant="secondary"
            style={styles.adjustment}
            label={t('booking.options.adjustDrop')}
            onPress={() => onAdjustStop('drop')}
          />
        </View>
      </>
    );
  }
  if (!quote) {
    return <RideOptionSkeleton />;
  }
  const dropAt = quote.pickupAt && Date.parse(quote.pickupAt) + quote.durationS * 1000;
  return (
    <RideOptionList
      options={quote.options}
      dropTime={dropAt && formatServiceTime(dropAt, timeZone)}
      hasMaleCompanion={booking.choices.hasMaleCompanion}
      selectedRideType={booking.rideType}
      onSelect={booking.selectRideType}
      disabled={booking.isBooking}
    />
  );
}

function OutsideServiceArea({ onSearchPickup }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorState
        isCompact
        title={t('booking.outsideArea.title')}
        message={t('booking.outsideArea.message')}
      />
      <Button label={t('booking.outsideArea.action')} onPress={onSearchPickup} />
    </>
  );
}

const styles = StyleSheet.create({
  adjustments: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  adjustment: { flexGrow: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
