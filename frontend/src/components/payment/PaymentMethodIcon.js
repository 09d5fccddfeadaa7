import { Icon } from '../Icon';

const PAYMENT_METHOD_ICONS = { cash: 'cash', digital: 'smartphone' };

export function PaymentMethodIcon({ method }) {
  return <Icon name={PAYMENT_METHOD_ICONS[method]} />;
}
