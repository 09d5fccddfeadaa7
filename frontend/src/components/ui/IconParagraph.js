import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export function IconParagraph({ icon, title, text }) {
  return (
    <View style={styles.paragraph}>
      <IconCircle name={icon} tone="accent" />
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});
