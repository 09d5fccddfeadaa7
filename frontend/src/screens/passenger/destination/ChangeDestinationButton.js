import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowAction } from '../../../components/ride/ActionRow';

export function ChangeDestinationButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowAction
      icon="map-pin"
      label={t('destination.shortChange')}
      aria-label={t('destination.change')}
      onPress={() => navigation.navigate('DestinationSearch')}
    />
  );
}
