import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { spacing } from '../../../theme';

export function IncidentSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
