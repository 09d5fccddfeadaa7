import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RideMap } from '../../components/map/RideMap';
import {
  Button,
  Card,
  ConfirmSheet,
  IconButton,
  ListRow,
  Notice,
  Pill,
  Screen,
  TextField,
  TextLink,
} from '../../components/ui';
import { useSavedPlaceForm } from '../../hooks/profile/useSavedPlaces';
import { radii, sizes, spacing } from '../../theme';
import { NAME_LENGTH } from '../../utils/personName';
import { getDistinctArea, getSavedPlaceName } from '../../utils/place';
import { AddressSearch } from '../places/AddressSearch';
import { DiscardConfirmation } from './DiscardConfirmation';

/**
 * Adds a place of `kind`, or edits `savedPlace`. The chosen address is the route parameter `place`,
 * so that the pin screen can return one; null shows the search.
 */
export function SavedPlaceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind, savedPlace, place = savedPlace?.place } = route.params;
  const form = useSavedPlaceForm({ kind, savedPlace, place, onDone: navigation.goBack });
  const setPlace = (nextPlace) => navigation.setParams({ place: nextPlace });
  const openPin = () => navigation.navigate('SavedPlacePin', { place });

  return (
    <Screen
      title={t(savedPlace ? `profile.places.edit.${kind}` : `profile.places.add.${kind}`)}
      onBack={navigation.goBack}
      headerRight={savedPlace && <RemoveButton savedPlace={savedPlace} form={form} />}
      isScrollable={Boolean(place)}
      footer={
        place && (
          <>
            {form.saveError && <Notice tone="danger" message={form.saveError} />}
            <Button
              label={t('profile.places.save')}
              isLoading={form.isSaving}
              onPress={form.submitPlace}
            />
          </>
        )
      }
    >
      {place ? (
        <ChosenAddress place={place} onChange={() => setPlace(null)} onOpenPin={openPin} />
      ) : (
        <AddressSearch
          label={t('profile.places.searchLabel')}
          placeholder={t('profile.places.searchPlaceholder')}
          onSelect={setPlace}
          onOpenPin={openPin}
        />
      )}
      {place && kind === 'other' && (
        <TextField
          label={t('profile.places.nameLabel')}
          placeholder={t('profile.places.namePlaceholder')}
          value={form.nameText}
          onChangeText={form.setNameText}
          onSubmitEditing={form.submitPlace}
          error={form.nameError}
          maxLength={NAME_LENGTH.max}
          enterKeyHint="done"
        />
      )}
      {place && (
        <View style={styles.map}>
          <RideMap
            isInteractive={false}
            fitTo={[place]}
            drop={{ lat: place.lat, lng: place.lng }}
          />
        </View>
      )}
      <DiscardConfirmation hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

function ChosenAddress({ place, onChange, onOpenPin }) {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.address}>
        <ListRow
          icon="map-pin"
          title={place.label}
          subtitle={getDistinctArea(place)}
          trailing={
            <TextLink
              label={t('profile.places.changeAddress')}
              onPress={onChange}
              style={styles.link}
            />
          }
        />
      </Card>
      <Pill
        icon="map"
        label={t('profile.places.adjustOnMap')}
        onPress={onOpenPin}
        style={styles.pill}
      />
    </>
  );
}

function RemoveButton({ savedPlace, form }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('profile.places.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('profile.places.removeTitle', { name: getSavedPlaceName(savedPlace) })}
        message={t('profile.places.removeMessage')}
        errorMessage={form.removeError}
        confirmLabel={t('profile.places.confirmRemove')}
        isLoading={form.isRemoving}
        onConfirm={form.removePlace}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  address: { paddingVertical: spacing.xs },
  map: {
    flexGrow: 1,
    minHeight: sizes.mapPreviewHeight,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  link: { alignItems: 'flex-end' },
  pill: { alignSelf: 'flex-start' },
});
