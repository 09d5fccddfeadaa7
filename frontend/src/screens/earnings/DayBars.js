import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../components/ui';
import { colors, MAX_FIXED_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import { formatDaySummary, formatWeekday } from '../../utils/payment/earnings';

export function DayBars({ week: { days, today }, selectedDay, onSelectDate }) {
  const highestAmount = Math.max(...days.map(({ netAmount }) => netAmount));

  return (
    <View style={styles.bars}>
      {days.map((day) => (
        <DayBar
          key={day.day}
          day={day}
          today={today}
          heightFraction={day.netAmount > 0 ? day.netAmount / highestAmount : 0}
          isSelected={day === selectedDay}
          onPress={() => onSelectDate(day.day)}
        />
      ))}
    </View>
  );
}

function DayBar({ day, today, heightFraction, isSelected, onPress }) {
  const isFuture = day.day > today;
  const textProps = {
    variant: isSelected ? 'captionStrong' : 'caption',
    color: isSelected ? 'accent' : 'textMuted',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  };

  return (
    <Touchable
      aria-label={`${formatDaySummary(day, today)}, ${formatRupees(day.netAmount)}`}
      aria-selected={isSelected}
      disabled={isFuture}
      onPress={onPress}
      style={styles.column}
    >
      {!isFuture && (
        <Text adjustsFontSizeToFit {...textProps}>
          {Math.round(day.netAmount).toLocaleString('en-IN')}
        </Text>
      )}
      <View
        style={[
          styles.bar,
          { height: heightFraction * sizes.chartBarHeight },
          isSelected && styles.selectedBar,
          isFuture && styles.futureBar,
        ]}
      />
      <Text {...textProps}>{formatWeekday(day.day)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps each column as wide as a touch target on a 360-point screen.
  bars: { flexDirection: 'row', marginHorizontal: -spacing.md },
  column: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: {
    width: sizes.chartBarWidth,
    minHeight: sizes.progressBar,
    borderRadius: radii.plate,
    backgroundColor: colors.borderStrong,
  },
  selectedBar: { backgroundColor: colors.accent },
  futureBar: { backgroundColor: colors.surfaceMuted },
});
