import { useState } from 'react';
import { getDevice } from '../../services/device';
import { useBookingStore } from '../../stores/bookingStore';
import { clampToRange, getSlotRange, getWeekday } from '../../utils/scheduling/pickupSlots';
import { WEEKDAYS } from '../../utils/scheduling/serviceTime';
import { useServerNow } from '../common/useServerClock';

const RANGE_REFRESH_INTERVAL_MS = 30_000;

/** The picker's unsaved copy of the draft's `schedule`. `time` is in epoch milliseconds. */
export function useScheduleForm(config) {
  const savedSchedule = useBookingStore((draft) => draft.schedule);
  const { haptics } = getDevice();
  const range = getSlotRange(config, useServerNow(RANGE_REFRESH_INTERVAL_MS));
  const [selectedTime, setSelectedTime] = useState(
    savedSchedule ? Date.parse(savedSchedule.pickupAt) : range.earliest,
  );
  const [isWeekly, setIsWeekly] = useState(Boolean(savedSchedule?.weekdays));
  const [selectedWeekdays, setSelectedWeekdays] = useState(savedSchedule?.weekdays ?? []);

  const time = clampToRange(selectedTime, range);
  const firstWeekday = getWeekday(time, config.timeZone);
  const weekdays = WEEKDAYS.filter(
    (weekday) => weekday === firstWeekday || selectedWeekdays.includes(weekday),
  );

  function selectTime(slot) {
    haptics.playSelection();
    setSelectedTime(slot);
  }

  function toggleWeekday(weekday) {
    haptics.playSelection();
    setSelectedWeekdays(
      selectedWeekdays.includes(weekday)
        ? selectedWeekdays.filter((selectedWeekday) => selectedWeekday !== weekday)
        : [...selectedWeekdays, weekday],
    );
  }

  return {
    range,
    time,
    selectTime,
    isWeekly,
    setIsWeekly,
    weekdays,
    firstWeekday,
    toggleWeekday,
    schedule: { pickupAt: new Date(time).toISOString(), weekdays: isWeekly ? weekdays : null },
  };
}
