import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { PaymentMethodIcon } from './PaymentMethodIcon';

export function PaymentMethodPicker({ methods, selectedMethod, onSelect, disabled }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('payment.method')} style={styles.methods}>
      {methods.map((method) => (
        <Card
          key={method}
          role="radio"
          aria-label={t(`common.paymentMethod.${method}`)}
          aria-checked={method === selectedMethod}
          isSelected={method === selectedMethod}
          disabled={disabled}
          onPress={() => onSelect(method)}
          style={styles.method}
        >
          <PaymentMethodIcon method={method} />
          <Text variant="label">{t(`common.paymentMethod.${method}`)}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  methods: { flexDirection: 'row', gap: spacing.sm },
  method: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 0,
    borderRadius: radii.compact,
  },
});
