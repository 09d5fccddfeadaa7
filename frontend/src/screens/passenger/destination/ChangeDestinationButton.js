import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';

export function ChangeDestinationButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="map-pin"
      label={t('destination.change')}
      onPress={() => navigation.navigate('DestinationSearch')}
    />
  );
}
