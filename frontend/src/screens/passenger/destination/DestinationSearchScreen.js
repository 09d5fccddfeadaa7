import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Screen } from '../../../components/ui';
import { AddressSearch } from '../../places/AddressSearch';
import { CurrentRideSosButton } from '../../safety/SosButton';

export function DestinationSearchScreen({ navigation }) {
  const { t } = useTranslation();

  function openQuote(drop) {
    Keyboard.dismiss();
    navigation.navigate('DestinationQuote', { drop });
  }

  return (
    <Screen
      title={t('destination.searchTitle')}
      onBack={navigation.goBack}
      headerRight={<CurrentRideSosButton />}
      isScrollable={false}
    >
      <AddressSearch
        label={t('destination.searchLabel')}
        placeholder={t('destination.searchPlaceholder')}
        onSelect={openQuote}
        onOpenPin={() => navigation.navigate('DestinationPin')}
      />
    </Screen>
  );
}
