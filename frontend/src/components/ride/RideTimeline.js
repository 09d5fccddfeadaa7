import { useTranslation } from 'react-i18next';

import { formatRouteSummary, formatTime } from '../../utils/format';
import { Timeline } from './Timeline';

/** The ride's events in time order. Both stops always appear; an event only if it occurred. */
export function RideTimeline({ ride }) {
  const { t } = useTranslation();
  const { status, statusTimes, pickup, drop, drivenDistanceM, drivenDurationS } = ride;
  const tripSummary =
    status === 'completed' ? formatRouteSummary(drivenDistanceM, drivenDurationS) : undefined;
  const entries = [
    { type: 'event', title: t('history.detail.booked'), time: statusTimes.requested },
    { type: 'event', title: t('history.detail.driverArrived'), time: statusTimes.arrived },
    { type: 'pickup', title: pickup.label, time: statusTimes.in_trip },
    { type: 'drop', title: drop.label, subtitle: tripSummary, time: statusTimes.completed },
    { type: 'event', title: t('history.cancelled'), time: statusTimes.cancelled },
  ]
    .filter(({ type, time }) => type !== 'event' || time)
    .map(({ time, ...entry }) => ({ ...entry, trailing: time && formatTime(time) }));

  return <Timeline entries={entries} />;
}
