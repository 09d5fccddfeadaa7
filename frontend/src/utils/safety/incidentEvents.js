import { isToday } from 'date-fns/isToday';
import { t } from 'i18next';

import { formatDate, formatPlate, formatTime } from '../format';
import { formatDeliveryDelay, getPersonAtRisk } from './incident';
import { formatCoordinates } from './incidentLocations';

const EVENT_ICONS = {
  raised: { name: 'alarm-light', color: 'danger' },
  check_unanswered: { name: 'alert-triangle', color: 'danger' },
  signal_lost: { name: 'wifi-off', color: 'danger' },
  signal_restored: { name: 'wifi', color: 'success' },
  marked_safe: { name: 'shield-check', color: 'success' },
  taken: { name: 'user', color: 'accent' },
  note: { name: 'edit-3', color: 'textSecondary' },
  resolved: { name: 'check-circle', color: 'success' },
};
const KINDS_TITLED_BY_CAUSE = ['raised', 'check_unanswered'];

function formatEventTitle({ kind, incidentType, actor }, incident) {
  // A guest's own events have no actor.
  if (kind === 'marked_safe' && actor && getPersonAtRisk(incident).role === 'guest') {
    return t('incidents.event.marked_safe', { context: 'booker' });
  }
  return KINDS_TITLED_BY_CAUSE.includes(kind)
    ? t(`incidents.type.${incidentType}`, { context: kind })
    : t(`incidents.event.${kind}`);
}

function joinParts(parts, separator) {
  return parts.filter(Boolean).join(separator) || undefined;
}

/** @returns {import('../../components/ride/Timeline').TimelineEntry} */
export function buildEventEntry(event, incident) {
  const { kind, at, pressedAt, position, placeLabel, plate, actor, text } = event;
  const date = !isToday(at) && formatDate(at);
  const deliveryDelay = pressedAt && formatDeliveryDelay(pressedAt, at);

  return {
    type: 'milestone',
    icon: EVENT_ICONS[kind],
    title: formatEventTitle(event, incident),
    subtitle: joinParts([date, actor?.name, plate && formatPlate(plate), placeLabel], ' · '),
    text: joinParts([deliveryDelay, position && formatCoordinates(position), text], '\n'),
    trailing: formatTime(at),
  };
}
