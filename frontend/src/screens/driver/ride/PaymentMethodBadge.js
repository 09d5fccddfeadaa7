import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui';

export function PaymentMethodBadge({ method }) {
  const { t } = useTranslation();
  const icon = method === 'cash' ? 'cash' : 'smartphone';
  return <Badge icon={icon} label={t(`common.paymentMethod.${method}`)} />;
}
