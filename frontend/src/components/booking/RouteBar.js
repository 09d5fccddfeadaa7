import { StyleSheet, View } from 'react-native';

import { colors, MAX_FIXED_FONT_SCALE, radii, shadows, sizes, spacing } from '../../theme';
import { formatDistance, formatDuration } from '../../utils/format';
import { StopMarker } from '../ui/StopMarker';
import { Text } from '../ui/Text';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE };

/** Names the stops in the header of a map that is too short for labels. `quote` is optional. */
export function RouteBar({ pickup, drop, quote }) {
  return (
    <View accessible style={styles.bar}>
      <StopLine type="pickup" place={pickup} detail={quote && formatDistance(quote.distanceM)} />
      <StopLine type="drop" place={drop} detail={quote && formatDuration(quote.durationS)} />
    </View>
  );
}

function StopLine({ type, place, detail }) {
  return (
    <View style={styles.line}>
      <StopMarker type={type} />
      <Text variant="bodySmallStrong" style={styles.label} {...LINE_PROPS}>
        {place?.label}
      </Text>
      <Text variant="bodySmall" color="textSecondary" {...LINE_PROPS}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.compact,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
