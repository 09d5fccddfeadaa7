import { StyleSheet, View } from 'react-native';

import { getTextStyle, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { tones } from './tones';
import { useLiveRegionFallback } from './useAnnouncement';

/** An inline message with an icon. Screen readers announce the `danger` tone as an alert. */
export function Notice({ message, icon = 'alert-circle', tone = 'neutral', style }) {
  const { foreground } = tones[tone];
  const variant = tone === 'accent' ? 'bodySmallStrong' : 'bodySmall';
  // Centres the icon on the first line, whose height depends on the script.
  const marginTop = (getTextStyle(variant, message).lineHeight - sizes.iconSmall) / 2;
  useLiveRegionFallback(tone === 'danger' ? message : null);

  return (
    <View style={[styles.notice, style]}>
      <Icon name={icon} size={sizes.iconSmall} color={foreground} style={{ marginTop }} />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant={variant}
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  message: { flexShrink: 1 },
});
