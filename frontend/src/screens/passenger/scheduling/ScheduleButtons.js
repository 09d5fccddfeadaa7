import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '../../../components/ui';
import { SheetButton } from '../../../components/ui/layout/SheetButton';
import { useTimeZone } from '../../../hooks/common/useConfig';
import { useBookingStore } from '../../../stores/bookingStore';
import { colors, MAX_FIXED_FONT_SCALE, radii, sizes, spacing } from '../../../theme';
import {
  formatPickupTime,
  formatServiceDay,
  formatServiceTime,
  formatWeekdays,
} from '../../../utils/scheduling/serviceTime';
import { ScheduleSheet } from './ScheduleSheet';

/** Opens the day and time picker. Takes the props of SheetButton. */
export function ScheduleButton({ onSaved, ...buttonProps }) {
  return (
    <SheetButton
      renderSheet={(closeSheet) => <ScheduleSheet onClose={closeSheet} onSaved={onSaved} />}
      {...buttonProps}
    />
  );
}

/** "Now" or the draft's pickup time, inside Home's Where to bar. */
export function PickupTimeChip({ onPress }) {
  const { t } = useTranslation();
  const schedule = useBookingStore((draft) => draft.schedule);
  const timeZone = useTimeZone();
  const time = schedule ? formatPickupTime(schedule.pickupAt, timeZone) : t('scheduling.now');

  return (
    <Touchable
      aria-label={t('scheduling.pickupTime', { time })}
      onPress={onPress}
      style={styles.chip}
    >
      <Icon name={schedule?.weekdays ? 'repeat' : 'clock'} size={sizes.iconSmall} />
      <View>
        {schedule && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {formatServiceDay(schedule.pickupAt, timeZone)}
          </Text>
        )}
        <Text variant="label" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {schedule ? formatServiceTime(schedule.pickupAt, timeZone) : time}
        </Text>
      </View>
      {!schedule && <Icon name="chevron-down" size={sizes.iconSmall} />}
    </Touchable>
  );
}

/** The square button beside Book. */
export function BookLaterButton(buttonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="calendar"
      label={t('scheduling.bookForLater')}
      style={styles.square}
      {...buttonProps}
    />
  );
}

/** The pickup time and the weekdays of `schedule`, pinned above the fare limit. */
export function ScheduleRow({ schedule: { pickupAt, weekdays }, ...touchableProps }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();

  return (
    <Touchable style={styles.row} {...touchableProps}>
      <Icon name={weekdays ? 'repeat' : 'calendar'} />
      <View style={styles.rowTexts}>
        <Text variant="label">{formatPickupTime(pickupAt, timeZone)}</Text>
        {weekdays && (
          <Text variant="caption" color="textSecondary">
            {formatWeekdays(weekdays)}
          </Text>
        )}
      </View>
      <Text variant="label" color="accent">
        {t('booking.home.change')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.compact,
    backgroundColor: colors.surface,
  },
  square: { width: sizes.control, height: sizes.control, borderRadius: radii.control },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.xs,
  },
  rowTexts: { flex: 1 },
});
