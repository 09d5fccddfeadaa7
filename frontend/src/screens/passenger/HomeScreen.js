import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Divider,
  ListRow,
  Logo,
  MapScreen,
  Notice,
  SkeletonRows,
  Text,
} from '../../components';
import { KnownPlaces } from '../../components/booking/KnownPlaces';
import { PlaceTiles } from '../../components/booking/PlaceTiles';
import { WhereToButton } from '../../components/booking/WhereToButton';
import { RideMap } from '../../components/map/RideMap';
import { useConfig } from '../../hooks/useConfig';
import { useCurrentPlace } from '../../hooks/useCurrentPlace';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePickupEta } from '../../hooks/usePickupEta';
import { useRecentPlaces, useSavedPlaces } from '../../hooks/useSavedPlaces';
import { useServerNow } from '../../hooks/useServerNow';
import { useSession } from '../../hooks/useSession';
import { useStopSelection } from '../../hooks/useStopSelection';
import { InboxBell } from '../../screens/shared/InboxBell';
import { useBookingStore } from '../../stores/bookingStore';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { getDayPeriod } from '../../utils/dayPeriod';
import { formatDuration, getFirstName } from '../../utils/format';
import { RecentRideSosButton } from '../safety/SosButton';
import { OfflineHome } from './home/OfflineHome';

const GREETING_REFRESH_INTERVAL_MS = 60_000;
const RECENT_PLACE_COUNT = 2;

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const config = useConfig();
  const now = useServerNow(GREETING_REFRESH_INTERVAL_MS);
  const { position, place, isLoading, refreshPosition } = useCurrentPlace();
  const pickupEtaS = usePickupEta(position);
  const resetBooking = useBookingStore((state) => state.resetBooking);
  const setPickup = useBookingStore((state) => state.setPickup);
  const { data: savedPlaces } = useSavedPlaces();
  const recentPlaces = useRecentPlaces().slice(0, RECENT_PLACE_COUNT);
  const selectStop = useStopSelection();
  const isOffline = useIsOffline();
  const mapRef = useRef(null);

  const mapCenter = position ?? config?.cityCenter;
  const pickupMarker = position && {
    ...position,
    label: t('booking.home.pickupHere'),
    badge: pickupEtaS === null ? undefined : formatDuration(pickupEtaS),
  };

  function startBooking(screenName, field) {
    resetBooking();
    navigation.navigate(screenName, { field });
  }

  function startBookingTo(destination) {
    resetBooking();
    setPickup(place);
    selectStop('drop', destination);
  }

  function recenterMap() {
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
          <View style={styles.logo}>
            <Logo />
          </View>
          <RecentRideSosButton />
          <InboxBell isFloating />
        </>
      }
      renderMap={(bottomInset) => (
        <RideMap ref={mapRef} fitTo={[mapCenter]} pickup={pickupMarker} bottomInset={bottomInset} />
      )}
    >
      <Text variant="title" numberOfLines={2}>
        {t(`booking.home.greeting.${getDayPeriod(now)}`, { name: getFirstName(user.name) })}
      </Text>
      <WhereToButton
        onPress={() => startBooking('PlaceSearch', place || isLoading ? 'drop' : 'pickup')}
      />
      {savedPlaces && (
        <PlaceTiles
          savedPlaces={savedPlaces}
          onSelect={startBookingTo}
          onAdd={(kind) => navigation.navigate('SavedPlace', { kind })}
        />
      )}
      <View>
        <KnownPlaces recentPlaces={recentPlaces} onSelect={startBookingTo} />
        {recentPlaces.length > 0 && <Divider />}
        <PickupRow
          place={place}
          isLoading={isLoading}
          onAdjust={() => startBooking('PinPicker', 'pickup')}
          onEnter={() => startBooking('PlaceSearch', 'pickup')}
        />
      </View>
      {recentPlaces.length === 0 && (
        <Card isMuted style={styles.promise}>
          <Notice tone="accent" icon="check-decagram" message={t('booking.home.promise')} />
        </Card>
      )}
    </MapScreen>
  );
}

function PickupRow({ place, isLoading, onAdjust, onEnter }) {
  const { t } = useTranslation();

  if (isLoading) {
    return <SkeletonRows rowCount={1} />;
  }
  if (!place) {
    return (
      <ListRow
        icon="edit-2"
        title={t('booking.home.enterPickup')}
        subtitle={t('booking.home.locationUnavailable')}
        onPress={onEnter}
      />
    );
  }
  return (
    <ListRow
      icon="map-pin"
      title={place.label}
      subtitle={t('booking.home.adjustPickupHint')}
      onPress={onAdjust}
    />
  );
}

const styles = StyleSheet.create({
  logo: {
    marginRight: 'auto',
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  promise: { padding: spacing.md },
});
