import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../../theme';
import { Icon } from '../ui/Icon';
import { StopMarker } from '../ui/StopMarker';
import { Text } from '../ui/Text';

/**
 * @typedef {object} TimelineEntry
 * @property {'pickup' | 'drop' | 'event' | 'milestone'} type A milestone is never truncated.
 * @property {{name: string, color: string}} [icon] The marker of a milestone.
 * @property {string} title
 * @property {string} [subtitle]
 * @property {string} [text] Selectable.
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

function TimelineMarker({ type, icon }) {
  if (type === 'milestone') {
    return <Icon size={sizes.iconSmall} {...icon} />;
  }
  return type === 'event' ? <View style={styles.eventMarker} /> : <StopMarker type={type} />;
}

function TimelineRow({ entry: { type, icon, title, subtitle, text, trailing }, isLast }) {
  const isEvent = type === 'event';
  const maxLineCount = type === 'milestone' ? undefined : 2;
  return (
    <View accessible style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.marker}>
          <TimelineMarker type={type} icon={icon} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <Text
          variant={isEvent ? 'body' : 'label'}
          color={isEvent ? 'textSecondary' : 'textPrimary'}
          numberOfLines={maxLineCount}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
        {text && (
          <Text selectable variant="bodySmall">
            {text}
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
  rail: { minWidth: sizes.stopMarker, alignItems: 'center' },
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
