import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '../../components/ui';
import { formatRupees, formatTime } from '../../utils/format';
import { getEntryKind } from '../../utils/payment/earnings';

const ICONS = {
  cash_fare: 'cash',
  digital_fare: 'smartphone',
  late_fare: 'clock',
  fee_credited: 'plus-circle',
  fee_reversed: 'rotate-ccw',
  fare_reversed: 'rotate-ccw',
  fee_collected: 'repeat',
  commission: 'percent',
  fare_reduction: 'minus-circle',
};

/** A collected fee is shown muted, because it is not part of the day's total. */
export function EarningRow({ entry, onPress }) {
  const { t } = useTranslation();
  const kind = getEntryKind(entry);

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
