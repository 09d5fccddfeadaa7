import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '../../components/ui';
import { spacing } from '../../theme';

/**
 * The card of a ride, a fee, a refund or a report. `actions` are CardButtons; with `rideId`,
 * "Open ride" precedes them.
 */
export function RecordCard({ title, caption, badge, rideId, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <View style={styles.status}>
          {badge}
          <Text variant="bodySmall" color="textSecondary">
            {caption}
          </Text>
        </View>
      </View>
      {children}
      <View style={styles.actions}>
        {rideId && (
          <CardButton
            label={t('operations.openRide')}
            onPress={() => navigation.navigate('RideDetail', { rideId })}
          />
        )}
        {actions}
      </View>
    </Card>
  );
}

/** Shares its row with the card's other buttons, and wraps when their labels do not fit. */
export function CardButton(buttonProps) {
  return <Button isCompact variant="secondary" style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  header: { gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '40%', paddingHorizontal: spacing.md },
});
