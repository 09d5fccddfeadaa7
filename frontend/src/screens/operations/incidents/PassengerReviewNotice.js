import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionNotice } from '../../../components/ui/ActionNotice';

export function PassengerReviewNotice({ passenger }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ActionNotice
      tone="accent"
      icon="user-x"
      message={t('incidents.passengerReview.message', { name: passenger.name })}
      actionLabel={t('incidents.passengerReview.open')}
      onAction={() => navigation.navigate('Account', { userId: passenger.id })}
    />
  );
}
