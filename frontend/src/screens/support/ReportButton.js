import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useUser } from '../../stores/sessionStore';

export function ReportButton({ rideId, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  return (
    <Button
      icon="flag"
      label={t(`support.report.title.${role}`)}
      onPress={() => navigation.navigate('Report', { rideId })}
      {...buttonProps}
    />
  );
}
