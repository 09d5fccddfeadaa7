import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components/ui';
import { spacing } from '../../theme';

/** A card of rows under an optional heading. */
export function ProfileSection({ title, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.rows}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  title: { marginTop: spacing.sm },
  rows: { paddingVertical: spacing.xxs },
});
