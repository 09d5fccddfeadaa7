import { useTranslation } from 'react-i18next';

import { PinPicker } from '../places/PinPicker';

/** Returns the pinned point to SavedPlace. The route parameter `place` is where the pin starts. */
export function SavedPlacePinScreen({ navigation, route }) {
  const { t } = useTranslation();
  const returnPlace = (place) => navigation.popTo('SavedPlace', { place }, { merge: true });

  return (
    <PinPicker
      field="drop"
      title={t('profile.places.pinTitle')}
      advice={t('profile.places.pinAdvice')}
      confirmLabel={t('profile.places.confirmPin')}
      initialPlace={route.params.place}
      onBack={navigation.goBack}
      onSearch={() => returnPlace(null)}
      onConfirm={returnPlace}
    />
  );
}
