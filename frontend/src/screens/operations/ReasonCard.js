import { StyleSheet } from 'react-native';

import { Card, Text } from '../../components/ui';
import { spacing } from '../../theme';

/** An earlier decision and the reason that was given for it. */
export function ReasonCard({ title, reason }) {
  return (
    <Card isMuted style={styles.card}>
      <Text variant="bodySmallStrong" color="textSecondary">
        {title}
      </Text>
      <Text>{reason}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
