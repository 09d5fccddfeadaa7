import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { colors, radii, sizes, spacing } from '../../../theme';
import { formatHour, formatHourRange } from './todayFormat';
import { TodaySection } from './TodaySection';

const AXIS_HOURS = [0, 6, 12, 18];

function countRequests({ servedCount, unservedCount }) {
  return servedCount + unservedCount;
}

export function HourlyChart({ hours }) {
  const { t } = useTranslation();
  const counts = hours.map(countRequests);
  const maxCount = Math.max(...counts);

  return (
    <TodaySection
      title={t('today.hours.title')}
      count={counts.reduce((sum, count) => sum + count, 0)}
      emptyMessage={t('today.hours.empty')}
    >
      <Text variant="bodySmall" color="textSecondary">
        {t('today.hours.peak', {
          range: formatHourRange(counts.indexOf(maxCount)),
          total: maxCount,
        })}
      </Text>
      <View style={styles.bars}>
        {hours.map((entry) => (
          <HourBar key={entry.hour} entry={entry} unitHeight={sizes.chartBarHeight / maxCount} />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <Text key={hour} variant="caption" color="textMuted" style={styles.axisLabel}>
            {formatHour(hour)}
          </Text>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        <LegendEntry label={t('today.hours.served')} swatchStyle={styles.served} />
        <LegendEntry label={t('today.hours.unserved')} swatchStyle={styles.unserved} />
      </View>
    </TodaySection>
  );
}

function HourBar({ entry, unitHeight }) {
  const { t } = useTranslation();
  const { hour, servedCount, unservedCount } = entry;
  if (countRequests(entry) === 0) {
    return <View style={styles.bar} />;
  }
  const label = t('today.hours.bar', { range: formatHourRange(hour), servedCount, unservedCount });
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {unservedCount > 0 && (
        <View style={[styles.unserved, { height: unservedCount * unitHeight }]} />
      )}
      <View style={[styles.served, { height: servedCount * unitHeight }]} />
    </View>
  );
}

function LegendEntry({ label, swatchStyle }) {
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.swatch, swatchStyle]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xxs,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.borderStrong,
  },
  bar: { flex: 1 },
  served: { backgroundColor: colors.accent },
  // Outlined, so that the two parts differ in more than hue.
  unserved: {
    borderWidth: sizes.border,
    borderColor: colors.danger,
    backgroundColor: colors.dangerHalo,
  },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: sizes.statusDot, height: sizes.statusDot, borderRadius: radii.pill },
});
