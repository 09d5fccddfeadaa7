import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KnownPlaces } from '../../components/booking/KnownPlaces';
import { PlaceTiles } from '../../components/booking/PlaceTiles';
import { WhereToButton } from '../../components/booking/WhereToButton';
import { RideMap } from '../../components/map/RideMap';
import { Card, Logo, MapScreen, Notice, Text } from '../../components/ui';
import { useIsShortScreen } from '../../components/ui/layout/useIsShortScreen';
import { useCurrentPlace } from '../../hooks/booking/useCurrentPlace';
import { usePickupEta } from '../../hooks/booking/usePlaces';
import { useStopSelection } from '../../hooks/booking/useStopSelection';
import { useConfig } from '../../hooks/common/useConfig';
import { useServerNow } from '../../hooks/common/useServerClock';
import { useRidesAwaitingPayment } from '../../hooks/payment/useRidePayment';
import { useRecentPlaces, useSavedPlaces } from '../../hooks/profile/useSavedPlaces';
import { useUpcomingRides } from '../../hooks/scheduling/useUpcomingRides';
import { selectChosenPickup, useBookingStore } from '../../stores/bookingStore';
import { useIsOffline } from '../../stores/connectionStore';
import { useUser } from '../../stores/sessionStore';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { getDayPeriod } from '../../utils/dayPeriod';
import { formatDuration } from '../../utils/format';
import { getFirstName } from '../../utils/personName';
import { filterDestinations } from '../../utils/place';
import { UpcomingRideCard } from '../history/UpcomingRideCard';
import { InboxBell } from '../inbox/InboxBell';
import { UnreachableContactNotice } from '../profile/UnreachableContactNotice';
import { PaymentDueNotice } from '../ride/PaymentDueNotice';
import { RecentRideSosButton } from '../safety/SosButton';
import { LocationNotice } from './home/LocationNotice';
import { OfflineHome } from './home/OfflineHome';
import { PickupRow } from './home/PickupRow';
import { PickupTimeChip, ScheduleButton } from './scheduling/ScheduleButtons';

const GREETING_REFRESH_INTERVAL_MS = 60_000;

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const config = useConfig();
  const now = useServerNow(GREETING_REFRESH_INTERVAL_MS);
  const { position, place, isLoading, failure, refreshPosition, enableServices } =
    useCurrentPlace();
  const chosenPickup = useBookingStore(selectChosenPickup);
  const { startBooking, setCurrentPickup, discardExpiredPickup, discardScheduleBefore } =
    useBookingStore.getState();
  const isScheduling = useBookingStore(({ schedule }) => schedule !== null);
  const pickupPoint = chosenPickup ?? position;
  const pickupEtaS = usePickupEta(pickupPoint);
  const isFocused = useIsFocused();
  const savedPlacesQuery = useSavedPlaces();
  // A short screen omits the logo and the second recent place, to keep the pickup's label visible.
  const isShortScreen = useIsShortScreen();
  const recentPlaces = filterDestinations(useRecentPlaces(), pickupPoint).slice(
    0,
    isShortScreen ? 1 : 2,
  );
  const nextRide = useUpcomingRides().data?.[0];
  const { selectStop } = useStopSelection();
  const isOffline = useIsOffline();
  const dueUpiRide = useRidesAwaitingPayment().find(({ payment }) => payment.method === 'digital');
  const mapRef = useRef(null);

  useEffect(() => {
    if (isFocused) {
      discardExpiredPickup();
      discardScheduleBefore(now);
    }
  }, [isFocused, now, discardExpiredPickup, discardScheduleBefore]);

  const pickup = chosenPickup ?? place;
  const isLocationUnknown = failure !== null;
  const mapCenter = pickupPoint ?? config?.cityCenter;
  const pickupMarker = pickupPoint && {
    ...pickupPoint,
    label: t('booking.home.pickupHere'),
    badge: pickupEtaS === null || isScheduling ? undefined : formatDuration(pickupEtaS),
  };

  function openBooking(screenName, field) {
    startBooking();
    navigation.navigate(screenName, { field });
  }

  function startBookingTo(destination) {
    startBooking();
    if (!chosenPickup) {
      setCurrentPickup(place);
    }
    selectStop('drop', destination);
  }

  function recenterMap() {
    setCurrentPickup(null);
    refreshPosition();
    mapRef.current.recenter();
  }

  if (isOffline) {
    return <OfflineHome mapCenter={mapCenter} position={position} />;
  }

  return (
    <MapScreen
      hasTabBar
      onRecenter={position && recenterMap}
      header={
        <>
          <View style={styles.headerStart}>{!isShortScreen && <LogoPill />}</View>
          <RecentRideSosButton />
          <InboxBell isFloating />
        </>
      }
      renderMap={(bottomInset) => (
        <RideMap ref={mapRef} fitTo={[mapCenter]} pickup={pickupMarker} bottomInset={bottomInset} />
      )}
    >
      <View>
        <Text variant="title" numberOfLines={2}>
          {t(`booking.home.greeting.${getDayPeriod(now)}`, { name: getFirstName(user.name) })}
        </Text>
        <PickupRow
          place={pickup}
          isLoading={isLoading}
          onAdjust={() => openBooking('PinPicker', 'pickup')}
          onEnter={() => openBooking('PlaceSearch', 'pickup')}
        />
        <WhereToButton
          trailing={<ScheduleButton ButtonComponent={PickupTimeChip} />}
          onPress={() =>
            openBooking('PlaceSearch', isLocationUnknown && !pickup ? 'pickup' : 'drop')
          }
        />
      </View>
      {nextRide && <UpcomingRideCard scheduledRide={nextRide} />}
      {dueUpiRide && <PaymentDueNotice ride={dueUpiRide} />}
      {isLocationUnknown && (
        <LocationNotice
          failure={failure}
          onEnableServices={enableServices}
          onRetry={refreshPosition}
        />
      )}
      <UnreachableContactNotice />
      <PlaceTiles
        query={savedPlacesQuery}
        onSelect={startBookingTo}
        onAdd={(kind) => navigation.navigate('SavedPlace', { kind })}
      />
      {recentPlaces.length > 0 && (
        <View style={styles.recentPlaces}>
          <KnownPlaces recentPlaces={recentPlaces} origin={pickupPoint} onSelect={startBookingTo} />
        </View>
      )}
      {recentPlaces.length === 0 && !isLocationUnknown && !dueUpiRide && !nextRide && (
        <Card isMuted style={styles.promise}>
          <Notice tone="accent" icon="check-decagram" message={t('booking.home.promise')} />
        </Card>
      )}
    </MapScreen>
  );
}

function LogoPill() {
  return (
    <View style={styles.logo}>
      <Logo />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  headerStart: { marginRight: 'auto' },
  recentPlaces: { marginVertical: -spacing.sm },
  promise: { padding: spacing.md },
});
