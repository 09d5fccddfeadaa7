import { Icon } from '../ui/Icon';

const PAYMENT_METHOD_ICONS = { cash: 'cash', digital: 'smartphone' };

export function PaymentMethodIcon({ method }) {
  return <Icon name={PAYMENT_METHOD_ICONS[method]} />;
}
