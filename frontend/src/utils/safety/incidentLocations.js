import { t } from 'i18next';

import { formatDateAndTime } from '../chat/messageTime';
import { formatElapsedTime } from '../elapsedTime';
import { formatPlate, preventWrapping } from '../format';
import { formatPhone } from '../phone';
import { getPersonAtRisk } from './incident';

/**
 * A person or a vehicle that an incident tracks.
 *
 * @typedef {object} IncidentLocation
 * @property {'person' | 'vehicle' | 'currentVehicle'} id
 * @property {string} title
 * @property {string} mapLabel
 * @property {?{lat: number, lng: number, at: ?string}} point `at` is null for a booked stop.
 * @property {?string} [placeLabel]
 * @property {?string} [source] The origin of a person's `point`.
 */

const ENDED_RIDE_STATUSES = ['completed', 'cancelled'];
// About one metre.
const COORDINATE_DECIMALS = 5;

/** "12.95000, 77.63000", which map apps accept as a search. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
}

/** The incident's place, prefixed with its source unless that is the reporter's phone. */
export function formatIncidentPlace({ placeLabel, reporterLocation }) {
  if (!reporterLocation || reporterLocation.source === 'phone') {
    return placeLabel;
  }
  return `${t(`incidents.map.person.${reporterLocation.source}`)}: ${reporterLocation.label}`;
}

function buildPersonLocation(incident) {
  const { reporterLocation } = incident;
  const source = reporterLocation?.source;
  return {
    id: 'person',
    title: getPersonAtRisk(incident).name,
    mapLabel: source && t(`incidents.map.person.${source}`),
    point: reporterLocation,
    placeLabel: reporterLocation?.label,
    source: source && t(`incidents.location.source.${source}`),
  };
}

function buildVehicleLocation({ plate, position, positionLabel, rideStatus }) {
  const context = ENDED_RIDE_STATUSES.includes(rideStatus) ? rideStatus : undefined;
  return {
    id: 'vehicle',
    title: t('incidents.location.vehicle', { context, plate: preventWrapping(formatPlate(plate)) }),
    mapLabel: t('incidents.map.vehicle', { context }),
    point: position,
    placeLabel: positionLabel,
  };
}

function buildCurrentVehicleLocation({ plate, vehicleModel, position }) {
  return {
    id: 'currentVehicle',
    title: t('incidents.location.currentVehicle', {
      plate: preventWrapping(formatPlate(plate)),
      model: vehicleModel,
    }),
    mapLabel: t('incidents.map.currentVehicle'),
    point: position,
  };
}

/** @returns {IncidentLocation[]} The reporter first. */
export function listIncidentLocations(incident) {
  return [
    buildPersonLocation(incident),
    incident.plate && buildVehicleLocation(incident),
    incident.currentVehicle && buildCurrentVehicleLocation(incident.currentVehicle),
  ].filter(Boolean);
}

/** Returns RideMap's marker for each location that has a point, by `id`. `now` is in epoch ms. */
export function buildLocationMarkers(incident, now) {
  const entries = listIncidentLocations(incident)
    .filter(({ point }) => point)
    .map(({ id, point, mapLabel }) => {
      const label = point.at ? `${mapLabel} · ${formatElapsedTime(point.at, now)}` : mapLabel;
      return [id, { ...point, label, labelIcon: null, hasAlert: id === 'vehicle' }];
    });
  return Object.fromEntries(entries);
}

function formatSharedLocation({ title, point, placeLabel, source }) {
  if (!point) {
    return `${title}\n${t('incidents.location.unknown')}`;
  }
  return [
    title,
    placeLabel,
    source,
    point.at && t('incidents.location.seenAt', { time: formatDateAndTime(point.at) }),
    formatCoordinates(point),
    `https://www.google.com/maps/search/?api=1&query=${point.lat},${point.lng}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** The message for the police. Its times are absolute, because it is read later. */
export function buildLocationShareText(incident) {
  const { incidentType, raisedAt } = incident;
  const { name, phone } = getPersonAtRisk(incident);
  const heading = t('incidents.location.shareHeading', {
    cause: t(`incidents.type.${incidentType}`),
    time: formatDateAndTime(raisedAt),
    name,
    phone: formatPhone(phone),
  });
  return [heading, ...listIncidentLocations(incident).map(formatSharedLocation)].join('\n\n');
}
