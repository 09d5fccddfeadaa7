import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components/ui';
import { colors, MAX_FIXED_FONT_SCALE, radii, sizes } from '../../../theme';
import { formatWeekday, WEEKDAYS } from '../../../utils/scheduling/serviceTime';

/** `requiredWeekday`, the day of the first ride, cannot be deselected. */
export function WeekdayPicker({ selectedWeekdays, requiredWeekday, onToggle }) {
  function renderWeekday(weekday) {
    const isSelected = selectedWeekdays.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={formatWeekday(weekday, 'EEEE')}
        aria-checked={isSelected}
        disabled={weekday === requiredWeekday}
        onPress={() => onToggle(weekday)}
        style={[styles.weekday, isSelected && styles.selected]}
      >
        <Text
          variant="bodySmallStrong"
          color={isSelected ? 'textInverse' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {formatWeekday(weekday, 'EEEEE')}
        </Text>
      </Touchable>
    );
  }

  return <View style={styles.weekdays}>{WEEKDAYS.map(renderWeekday)}</View>;
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  weekday: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.accent },
});
