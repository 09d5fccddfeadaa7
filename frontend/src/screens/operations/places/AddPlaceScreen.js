import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet, Screen, Text, TextField } from '../../../components/ui';
import { useHardwareBack } from '../../../components/ui/layout/useHardwareBack';
import { usePlaceNameForm } from '../../../hooks/operations/useAddedPlaces';
import { AddressSearch } from '../../places/AddressSearch';
import { PinPicker } from '../../places/PinPicker';
import { FormSheetFooter } from '../FormSheetFooter';

const MAX_NAME_LENGTH = 80;

/** Asks for a pin, then for its name. A search moves the pin to a known place nearby. */
export function AddPlaceScreen({ navigation }) {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const [searchedPlace, setSearchedPlace] = useState(null);
  const [pinnedPlace, setPinnedPlace] = useState(null);

  function movePin(place) {
    setSearchedPlace(place);
    setIsSearching(false);
  }

  if (isSearching) {
    return <NearbySearch onSelect={movePin} onClose={() => setIsSearching(false)} />;
  }
  return (
    <>
      <PinPicker
        field="drop"
        title={t('places.pinTitle')}
        advice={t('places.pinAdvice')}
        confirmLabel={t('profile.places.confirmPin')}
        initialPlace={searchedPlace}
        onBack={navigation.goBack}
        onSearch={() => setIsSearching(true)}
        onConfirm={setPinnedPlace}
      />
      <NameSheet
        point={pinnedPlace}
        onAdded={() => navigation.goBack()}
        onClose={() => setPinnedPlace(null)}
      />
    </>
  );
}

function NearbySearch({ onSelect, onClose }) {
  const { t } = useTranslation();
  useHardwareBack(onClose);

  return (
    <Screen isScrollable={false} title={t('places.add')} onBack={onClose}>
      <AddressSearch
        label={t('places.search')}
        placeholder={t('places.search')}
        onSelect={onSelect}
        onOpenPin={onClose}
      />
    </Screen>
  );
}

function NameSheet({ point, onAdded, onClose }) {
  const { t } = useTranslation();
  const form = usePlaceNameForm(point, onAdded);
  const isNameRefused = form.sendErrorCode === 'invalid_input';

  return (
    <ModalSheet
      isVisible={Boolean(point)}
      title={t('places.nameTitle')}
      onClose={onClose}
      footer={
        <FormSheetFooter
          errorMessage={isNameRefused ? null : form.sendError}
          label={t('places.save')}
          isLoading={form.isSending}
          onPress={form.submitForm}
          onCancel={onClose}
        />
      }
    >
      <Text color="textSecondary">{t('places.nameMessage')}</Text>
      <TextField
        label={t('places.nameLabel')}
        placeholder={t('places.namePlaceholder')}
        value={form.text}
        onChangeText={form.setText}
        onSubmitEditing={form.submitForm}
        error={form.textError || isNameRefused ? t('places.nameInvalid') : null}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ModalSheet>
  );
}
