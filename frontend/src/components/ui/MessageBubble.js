import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';

export function MessageBubble({ text, caption, isOutgoing }) {
  return (
    <View accessible style={[styles.message, isOutgoing && styles.outgoingMessage]}>
      <View style={[styles.bubble, isOutgoing ? styles.outgoingBubble : styles.incomingBubble]}>
        <Text selectable color={isOutgoing ? 'textInverse' : 'textPrimary'}>
          {text}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: '85%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: spacing.xs },
  outgoingMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  incomingBubble: { borderBottomLeftRadius: spacing.xs, backgroundColor: colors.surfaceMuted },
  outgoingBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.accent },
});
