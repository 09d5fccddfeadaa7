import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, Icon, ModalSheet, Text, Touchable } from '../../components/ui';
import { useUser } from '../../stores/sessionStore';
import { sizes, spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import { formatWeekRange, getCreditor } from '../../utils/payment/earnings';

/** The balance with the operator. A press shows its breakdown. */
export function WeekBalance({ week }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const label = t(`earnings.balance.${role}.dueTo.${getCreditor(week.balance)}`);
  const amount = Math.abs(week.balance);
  const total = <AmountRow variant="label" label={label} amount={amount} />;

  return (
    <>
      <Touchable
        aria-label={`${label}, ${formatRupees(amount)}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.summary}
      >
        <View style={styles.fill}>{total}</View>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
      <ModalSheet
        isVisible={isSheetVisible}
        title={t('earnings.balance.title')}
        onClose={closeSheet}
      >
        <Text color="textSecondary">{formatWeekRange(week.days)}</Text>
        <View>
          <AmountRow label={t('earnings.balance.digital')} amount={week.digitalAmount} />
          <AmountRow
            label={t(`earnings.balance.${role}.feesCredited`)}
            amount={week.feesCredited}
          />
          <AmountRow
            label={t(`earnings.balance.${role}.feesCollected`)}
            amount={-week.feesCollected}
          />
        </View>
        <Divider />
        {total}
        <Text variant="bodySmall" color="textSecondary">
          {t(`earnings.balance.${role}.note`)}
        </Text>
        <Button label={t('common.close')} variant="secondary" onPress={closeSheet} />
      </ModalSheet>
    </>
  );
}

function AmountRow({ label, amount, variant = 'fareRow' }) {
  return (
    <View style={styles.row}>
      <Text variant={variant} style={styles.fill}>
        {label}
      </Text>
      <Text variant={variant}>{formatRupees(amount)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.md,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
