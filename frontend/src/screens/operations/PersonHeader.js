import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '../../components/ui';
import { sizes, spacing } from '../../theme';
import { StatusBadge } from './StatusBadge';

/** A reviewer must read the whole name, so a long one takes the badge's space and wraps. */
export function PersonHeader({ name, caption, photo, status }) {
  return (
    <View style={styles.header}>
      <Avatar name={name} source={photo} size={sizes.avatarMedium} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
          <StatusBadge status={status} />
        </View>
        <Text variant="bodySmall" color="textSecondary">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});
