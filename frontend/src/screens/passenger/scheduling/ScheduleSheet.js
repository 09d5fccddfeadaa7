import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ModalSheet, Notice, Skeleton, Text } from '../../../components/ui';
import { useScheduleForm } from '../../../hooks/booking/useScheduleForm';
import { useConfig } from '../../../hooks/common/useConfig';
import { useBookingStore } from '../../../stores/bookingStore';
import {
  differsFromPhoneTime,
  formatPickupTime,
  formatWeekdays,
} from '../../../utils/scheduling/serviceTime';
import { SwitchRow } from '../../profile/SwitchRow';
import { PickupTimeWheels } from './PickupTimeWheels';
import { WeekdayPicker } from './WeekdayPicker';

const SKELETON_HEIGHT = 220;

/** Edits the booking draft's `schedule`. `onSaved` follows `onClose` when a choice was saved. */
export function ScheduleSheet({ onClose, onSaved }) {
  const { t } = useTranslation();
  const config = useConfig();

  function saveSchedule(schedule) {
    useBookingStore.getState().setSchedule(schedule);
    onClose();
    onSaved?.();
  }

  // A config that an earlier release cached has no scheduling fields.
  if (!config?.maxScheduleLeadS) {
    return (
      <ModalSheet isVisible title={t('scheduling.picker.title')} onClose={onClose}>
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <Skeleton height={SKELETON_HEIGHT} />
        </View>
      </ModalSheet>
    );
  }
  return <ScheduleForm config={config} onSave={saveSchedule} onClose={onClose} />;
}

function ScheduleForm({ config, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useScheduleForm(config);
  const { time, isWeekly, weekdays } = form;

  return (
    <ModalSheet
      isVisible
      title={t('scheduling.picker.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('scheduling.picker.confirm')} onPress={() => onSave(form.schedule)} />
          <Button
            isCompact
            variant="text"
            label={t('scheduling.picker.rideNow')}
            onPress={() => onSave(null)}
          />
        </>
      }
    >
      <Text aria-live="polite" variant="label" color="accent">
        {formatPickupTime(time, config.timeZone)}
      </Text>
      <PickupTimeWheels time={time} range={form.range} onChange={form.selectTime} />
      {differsFromPhoneTime(time, config.timeZone) && (
        <Notice icon="globe" message={t('scheduling.picker.otherTimeZone')} />
      )}
      <View>
        <SwitchRow
          label={t('scheduling.picker.repeat')}
          description={isWeekly ? formatWeekdays(weekdays) : t('scheduling.picker.repeatHint')}
          value={isWeekly}
          onValueChange={form.setIsWeekly}
        />
        {isWeekly && (
          <WeekdayPicker
            selectedWeekdays={weekdays}
            requiredWeekday={form.firstWeekday}
            onToggle={form.toggleWeekday}
          />
        )}
      </View>
    </ModalSheet>
  );
}
