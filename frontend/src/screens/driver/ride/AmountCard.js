import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle, Text } from '../../../components/ui';
import { colors, radii, sizes, spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';

const APPEARANCES = {
  cash: { icon: 'cash', tone: 'inverse', background: 'surfaceInverse' },
  due: { icon: 'smartphone', tone: 'inverse', background: 'surfaceInverse' },
  waiting: { icon: 'clock', tone: 'inverse', background: 'surfaceInverse' },
  failed: { icon: 'alert-circle', tone: 'danger', background: 'surfaceInverse' },
  unpaid: { icon: 'alert-circle', tone: 'danger', background: 'surfaceInverse' },
  paid: { icon: 'check', tone: 'success', background: 'success' },
};

/** The total and the stage of its payment, large enough to read from the driver's seat. */
export function AmountCard({ ride, stage }) {
  const { t } = useTranslation();
  const { icon, tone, background } = APPEARANCES[stage];

  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.card, { backgroundColor: colors[background] }]}
    >
      <IconCircle name={icon} tone={tone} />
      <Text variant="label" color="textInverse" align="center" style={styles.prompt}>
        {t(`payment.collect.prompt.${stage}`, { name: ride.passenger.firstName })}
      </Text>
      <Text variant="amountLarge" color="textInverse" numberOfLines={1} adjustsFontSizeToFit>
        {formatRupees(ride.totalAmount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: sizes.amountCardMaxHeight,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    borderRadius: radii.control,
  },
  prompt: { marginTop: spacing.md },
});
