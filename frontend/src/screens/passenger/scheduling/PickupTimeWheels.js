import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Wheel } from '../../../components/ui/controls/Wheel';
import { useIsShortScreen } from '../../../components/ui/layout/useIsShortScreen';
import { colors, radii, sizes } from '../../../theme';
import {
  listDaySlots,
  listHourSlots,
  listMinuteSlots,
} from '../../../utils/scheduling/pickupSlots';
import { formatServiceClock, formatServiceDay } from '../../../utils/scheduling/serviceTime';

/** Day, hour and minute of `time` (epoch ms). Only times within the SlotRange `range` are listed. */
export function PickupTimeWheels({ time, range, onChange }) {
  const { t } = useTranslation();
  const visibleRowCount = useIsShortScreen() ? 3 : 5;
  const { timeZone } = range;
  const formatDay = (slot) => formatServiceDay(slot, timeZone);
  const formatHour = (slot) => formatServiceClock(slot, timeZone, 'h aaa');
  const formatMinute = (slot) => formatServiceClock(slot, timeZone, ':mm');

  function renderWheel(label, slots, formatSlot, style) {
    return (
      <Wheel
        label={label}
        options={slots.map(formatSlot)}
        selectedIndex={slots.indexOf(time)}
        visibleRowCount={visibleRowCount}
        onSelect={(index) => onChange(slots[index])}
        style={style}
      />
    );
  }

  return (
    <View style={styles.wheels}>
      <View style={styles.selection} />
      {renderWheel(t('scheduling.picker.day'), listDaySlots(time, range), formatDay, styles.day)}
      {renderWheel(
        t('scheduling.picker.hour'),
        listHourSlots(time, range),
        formatHour,
        styles.hour,
      )}
      {renderWheel(
        t('scheduling.picker.minute'),
        listMinuteSlots(time, range),
        formatMinute,
        styles.minute,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', alignItems: 'center' },
  selection: {
    position: 'absolute',
    width: '100%',
    height: sizes.touchTarget,
    borderRadius: radii.compact,
    backgroundColor: colors.surfaceMuted,
  },
  day: { flexGrow: 7, flexBasis: 0 },
  hour: { flexGrow: 6, flexBasis: 0 },
  minute: { flexGrow: 3, flexBasis: 0 },
});
