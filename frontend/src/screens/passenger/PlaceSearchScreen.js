import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Pill, Screen } from '../../components';
import { KnownPlaces } from '../../components/booking/KnownPlaces';
import { PlaceResults } from '../../components/booking/PlaceResults';
import { StopFields } from '../../components/booking/StopFields';
import { useCurrentPlace } from '../../hooks/useCurrentPlace';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { useRecentPlaces, useSavedPlaces } from '../../hooks/useSavedPlaces';
import { useStopSelection } from '../../hooks/useStopSelection';
import { useBookingStore } from '../../stores/bookingStore';
import { spacing } from '../../theme';

/** The route parameter `field` ('pickup' or 'drop') is the stop that is being chosen. */
export function PlaceSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { field } = route.params;
  const isFocused = useIsFocused();
  const { pickup, drop, searchTexts, setSearchText, setPickup } = useBookingStore();
  const { position, place: currentPlace } = useCurrentPlace();
  const searchText = searchTexts[field] ?? '';
  const searchQuery = usePlaceSearch(searchText, pickup ?? position);
  const selectStop = useStopSelection();
  const { data: savedPlaces = [] } = useSavedPlaces();
  const recentPlaces = useRecentPlaces();
  const showsKnownPlaces = searchText.trim() === '' && savedPlaces.length + recentPlaces.length > 0;

  const isPickupUntouched = pickup === null && searchTexts.pickup === null;
  useEffect(() => {
    if (isPickupUntouched && currentPlace) {
      setPickup(currentPlace);
    }
  }, [isPickupUntouched, currentPlace, setPickup]);

  return (
    <Screen title={t('booking.search.title')} onBack={navigation.goBack} isScrollable={false}>
      <StopFields
        values={{
          pickup: pickup?.label ?? searchTexts.pickup ?? '',
          drop: drop?.label ?? searchTexts.drop ?? '',
        }}
        activeField={isFocused ? field : null}
        onActivate={(activeField) => navigation.setParams({ field: activeField })}
        onChangeText={setSearchText}
      />
      <View style={styles.shortcuts}>
        <Pill
          icon="map"
          label={t('booking.search.chooseOnMap')}
          onPress={() => navigation.navigate('PinPicker', { field })}
        />
        {field === 'pickup' && currentPlace && (
          <Pill
            icon="crosshairs-gps"
            label={t('booking.search.currentLocation')}
            onPress={() => selectStop('pickup', currentPlace)}
          />
        )}
        {pickup && drop && (
          <Pill
            icon="arrow-right"
            label={t('booking.search.seeFares')}
            onPress={() => navigation.navigate('RideOptions')}
          />
        )}
      </View>
      {showsKnownPlaces ? (
        <ScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
          <KnownPlaces
            savedPlaces={savedPlaces}
            recentPlaces={recentPlaces}
            onSelect={(place) => selectStop(field, place)}
          />
        </ScrollView>
      ) : (
        <PlaceResults
          searchText={searchText}
          query={searchQuery}
          onSelect={(place) => selectStop(field, place)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
