import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '../../components';
import { sizes, spacing } from '../../theme';
import { StatusBadge } from './StatusBadge';

/** The name wraps, because a reviewer must read all of it. */
export function PersonHeader({ name, caption, photo, status }) {
  return (
    <View style={styles.header}>
      <Avatar name={name} source={photo} size={sizes.avatarMedium} />
      <View style={styles.texts}>
        <Text variant="heading">{name}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {caption}
        </Text>
      </View>
      <StatusBadge status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
