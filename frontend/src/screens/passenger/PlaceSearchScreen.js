import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { KnownPlaces } from '../../components/booking/KnownPlaces';
import { PlaceResults } from '../../components/booking/PlaceResults';
import { StopFields } from '../../components/booking/StopFields';
import { Pill, Screen } from '../../components/ui';
import { usePickupSync } from '../../hooks/booking/usePickupSync';
import { usePlaceSearch } from '../../hooks/booking/usePlaces';
import { useStopSelection } from '../../hooks/booking/useStopSelection';
import { useRecentPlaces, useSavedPlaces } from '../../hooks/profile/useSavedPlaces';
import { useBookingStore } from '../../stores/bookingStore';
import { spacing } from '../../theme';
import { getSavedPlaceName, PLACE_KIND_ICONS } from '../../utils/place';
import { RiderPicker } from './RiderPicker';

/** The route parameter `field` ('pickup' or 'drop') is the stop that is being chosen. */
export function PlaceSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { field } = route.params;
  const isFocused = useIsFocused();
  const { pickup, drop, searchTexts, setSearchText } = useBookingStore();
  const { position, currentPlace } = usePickupSync({
    // A destination that was chosen before the position arrived needs no further tap.
    onFill: () => drop && navigation.navigate('RideOptions'),
  });
  const searchText = searchTexts[field] ?? '';
  const origin = pickup ?? position;
  const searchQuery = usePlaceSearch(searchText, origin);
  const { selectStop, selectCurrentPickup } = useStopSelection();
  const { data: savedPlaces = [] } = useSavedPlaces();
  const recentPlaces = useRecentPlaces();
  const showsKnownPlaces = searchText.trim() === '' && savedPlaces.length + recentPlaces.length > 0;

  const selectPlace = (place) => selectStop(field, place);

  return (
    <Screen
      title={t('booking.search.title')}
      onBack={navigation.goBack}
      headerRight={<RiderPicker />}
      isScrollable={false}
    >
      <StopFields
        places={{ pickup, drop }}
        searchTexts={searchTexts}
        activeField={isFocused ? field : null}
        onActivate={(activeField) => navigation.setParams({ field: activeField })}
        onChangeText={setSearchText}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.shortcutRow}
        contentContainerStyle={styles.shortcuts}
      >
        {pickup && drop && (
          <Pill
            icon="arrow-right"
            label={t('booking.search.seeFares')}
            onPress={() => navigation.navigate('RideOptions')}
          />
        )}
        <Pill
          icon="map"
          label={t('booking.search.chooseOnMap')}
          onPress={() => navigation.navigate('PinPicker', { field })}
        />
        {field === 'pickup' && currentPlace && (
          <Pill
            icon="crosshairs-gps"
            label={t('booking.search.currentLocation')}
            onPress={() => selectCurrentPickup(currentPlace)}
          />
        )}
        {!showsKnownPlaces &&
          savedPlaces.map((savedPlace) => (
            <Pill
              key={savedPlace.id}
              icon={PLACE_KIND_ICONS[savedPlace.kind]}
              label={getSavedPlaceName(savedPlace)}
              onPress={() => selectPlace(savedPlace.place)}
            />
          ))}
      </ScrollView>
      {showsKnownPlaces ? (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        >
          <KnownPlaces
            savedPlaces={savedPlaces}
            recentPlaces={recentPlaces}
            origin={origin}
            onSelect={selectPlace}
          />
        </ScrollView>
      ) : (
        <PlaceResults searchText={searchText} query={searchQuery} onSelect={selectPlace} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the screen's edges, and its vertical padding holds the pills' hitSlop.
  shortcutRow: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.xl,
    marginVertical: -spacing.xs,
  },
  shortcuts: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
