import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../../theme';
import { StopMarker } from '../StopMarker';
import { Text } from '../Text';

/**
 * @typedef {object} TimelineEntry
 * @property {'pickup' | 'drop' | 'event'} type
 * @property {string} title
 * @property {string} [subtitle]
 * @property {string} [trailing] Usually a time.
 */

/** @param {{entries: TimelineEntry[]}} props */
export function Timeline({ entries }) {
  return (
    <View>
      {entries.map((entry, index) => (
        <TimelineRow key={index} entry={entry} isLast={index === entries.length - 1} />
      ))}
    </View>
  );
}

function TimelineRow({ entry: { type, title, subtitle, trailing }, isLast }) {
  const isEvent = type === 'event';
  return (
    <View accessible style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.marker}>
          {isEvent ? <View style={styles.eventMarker} /> : <StopMarker type={type} />}
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <Text
          variant={isEvent ? 'body' : 'label'}
          color={isEvent ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing && (
        <Text variant="bodySmall" color="textSecondary" style={styles.trailing}>
          {trailing}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { width: sizes.stopMarker, alignItems: 'center' },
  marker: { height: typography.label.lineHeight, justifyContent: 'center' },
  eventMarker: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderInput,
  },
  connector: { flex: 1, width: sizes.borderSelected, backgroundColor: colors.borderStrong },
  texts: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
  trailing: { paddingTop: spacing.xxs },
});
