import { getElement, setText } from './dom.js';
import {
  formatClockTime,
  formatCoordinates,
  formatText,
  formatTimeSince,
  joinParts,
} from './format.js';

const SOURCE_TEXT_KEYS = {
  phone: { description: 'sourcePhone' },
  vehicle: { description: 'sourceVehicle', marker: 'markerVehicle' },
  pickup: { description: 'sourcePickup', marker: 'markerPickup' },
  drop: { description: 'sourceDrop', marker: 'markerDrop' },
  trip_end: { description: 'sourceTripEnd', marker: 'markerTripEnd' },
};

/** @returns {'active' | 'safe' | 'resolved' | 'none'} */
export function getSosState({ sos }) {
  if (!sos) {
    return 'none';
  }
  if (sos.resolvedAt) {
    return 'resolved';
  }
  return sos.markedSafeAt ? 'safe' : 'active';
}

export function hasUnresolvedSos({ sos }) {
  return Boolean(sos) && !sos.resolvedAt;
}

export function formatSosHeading(trip, nowMs) {
  const { raisedAt, markedSafeAt, resolvedAt } = trip.sos;
  const state = getSosState(trip);
  const values = {
    sharer: trip.sharerName,
    raisedTime: formatClockTime(raisedAt),
    time: formatClockTime(resolvedAt ?? markedSafeAt ?? raisedAt),
    age: formatTimeSince(raisedAt, nowMs),
  };
  return {
    title: formatText(`${state}SosTitle`, values),
    subtitle: formatText(`${state}SosMessage`, values),
  };
}

/** Returns null unless the map shows the person, since a lone vehicle needs no caption. */
export function formatMarkerCaptions({ sos, sharerName, position }, nowMs) {
  if (!sos?.location) {
    return null;
  }
  const { source, at } = sos.location;
  const sourceKey = SOURCE_TEXT_KEYS[source].marker;
  return {
    person: joinParts(sharerName, sourceKey && formatText(sourceKey), formatTimeSince(at, nowMs)),
    vehicle: joinParts(formatText('vehicleNow'), formatTimeSince(position?.at, nowMs)),
  };
}

function showSteps(trip) {
  const values = { sharer: trip.sharerName, number: trip.emergencyNumber };
  getElement('steps').hidden = getSosState(trip) !== 'active';
  setText('step-call-person', formatText('stepCallPerson', values));
  setText('step-call-emergency', formatText('stepCallEmergency', values));
}

function showPerson(trip, nowMs) {
  const location = trip.sos?.location;
  getElement('person-row').hidden = !hasUnresolvedSos(trip);
  setText('person-name', joinParts(trip.sharerName, formatTimeSince(location?.at, nowMs)));
  setText('person-place', location ? location.label : formatText('positionUnknown'));
  setText('person-coordinates', location && formatCoordinates(location));
  setText('person-source', location && formatText(SOURCE_TEXT_KEYS[location.source].description));
}

export function showSos(trip, nowMs) {
  document.body.dataset.sos = getSosState(trip);
  showSteps(trip);
  showPerson(trip, nowMs);
}
