import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '../../components';
import { formatRupees, formatTime } from '../../utils/format';

const ICONS = {
  cash_fare: 'cash',
  digital_fare: 'smartphone',
  fee_credited: 'plus-circle',
  fee_reversed: 'rotate-ccw',
  fee_collected: 'repeat',
};

/** A collected fee is shown muted, because it is not part of the day's total. */
export function EarningRow({ entry, onPress }) {
  const { t } = useTranslation();
  const kind = entry.kind === 'fee_credited' && entry.amount < 0 ? 'fee_reversed' : entry.kind;

  return (
    <ListRow
      icon={ICONS[kind]}
      title={t('earnings.route', { pickup: entry.pickupArea, drop: entry.dropArea })}
      subtitle={`${formatTime(entry.at)} · ${t(`earnings.kind.${kind}`)}`}
      trailing={
        <Text variant="label" color={kind === 'fee_collected' ? 'textMuted' : 'textPrimary'}>
          {formatRupees(entry.amount)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
