import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { PlaceResults } from '../../components/booking/PlaceResults';
import { Pill, TextField } from '../../components/ui';
import { useCurrentPlace } from '../../hooks/booking/useCurrentPlace';
import { usePlaceSearch } from '../../hooks/booking/usePlaces';
import { MAX_QUERY_LENGTH } from '../../utils/place';

/** A search for one place, with the map pin as the alternative. */
export function AddressSearch({ label, placeholder, onSelect, onOpenPin }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = usePlaceSearch(searchText, useCurrentPlace().position);

  function openPin() {
    Keyboard.dismiss();
    onOpenPin();
  }

  return (
    <>
      <TextField
        isLabelHidden
        label={label}
        placeholder={placeholder}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoFocus
        enterKeyHint="search"
      />
      <Pill
        icon="map"
        label={t('booking.search.chooseOnMap')}
        onPress={openPin}
        style={styles.pill}
      />
      <PlaceResults searchText={searchText} query={searchQuery} onSelect={onSelect} />
    </>
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'flex-start' } });
