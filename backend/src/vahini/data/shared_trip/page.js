import { getElement, setText } from './dom.js';
import {
  formatAge,
  formatClockTime,
  formatCoordinates,
  formatMinutes,
  formatText,
  formatTimeSince,
  formatVehicle,
  joinParts,
  spacePlate,
} from './format.js';
import { getGuestTitleKey, showGuest } from './guest.js';
import { drawMap } from './map.js';
import { fetchTrip, getServerTimeMs } from './requests.js';
import {
  formatMarkerCaptions,
  formatSosHeading,
  getSosState,
  hasUnresolvedSos,
  showSos,
} from './sos.js';
import { getStreetLayers, refreshStreetLayers } from './streets.js';

const RETRY_INTERVAL_S = 5;
const AGE_REFRESH_MS = 1000;

const { token } = document.body.dataset;

let trip = null;
let isConnected = true;

function showMessage(state) {
  getElement('trip').hidden = true;
  getElement('message').hidden = false;
  setText('badge', null);
  setText('message-title', formatText(`${state}Title`));
  setText('message-text', formatText(`${state}Message`));
}

function getTitleKey({ status, sharerRole, isReplacingDriver, sos, guest }) {
  if (guest) {
    return getGuestTitleKey({ status, isReplacingDriver });
  }
  if (isReplacingDriver) {
    return 'replacingDriver';
  }
  if (status === 'matched' || status === 'arriving') {
    return `${sharerRole}Waiting`;
  }
  if (status === 'in_trip') {
    return sos ? 'tripInProgress' : 'inTrip';
  }
  return status;
}

function formatSubtitle({ isReplacingDriver, endedAt, position, guest }) {
  if (isReplacingDriver) {
    return formatText('replacingDriverHint');
  }
  if (guest && !endedAt) {
    return formatText('bookedBy', { booker: guest.bookerName });
  }
  const key = position ? 'endedAtWithPosition' : 'endedAt';
  return endedAt && formatText(key, { time: formatClockTime(endedAt) });
}

function formatWithNames(key) {
  const { passengerName, driverName, sharerName } = trip;
  return formatText(key, {
    passenger: passengerName,
    driver: driverName,
    sharer: sharerName,
  });
}

function showHeading() {
  const { title, subtitle } = trip.sos
    ? formatSosHeading(trip, getServerTimeMs())
    : {
        title: formatWithNames(getTitleKey(trip)),
        subtitle: formatSubtitle(trip),
      };
  setText('title', title);
  setText('subtitle', subtitle);
}

function showArrival() {
  const isMoving = trip.progress !== null && trip.status !== 'arrived' && !hasUnresolvedSos(trip);
  getElement('arrival').hidden = !isMoving;
  if (!isMoving) {
    return;
  }
  const { remainingDurationS, remainingDistanceM, completedFraction } = trip.progress;
  const kilometres = (remainingDistanceM / 1000).toFixed(1);
  setText('duration', formatMinutes(remainingDurationS));
  setText('arrival-time', formatClockTime(getServerTimeMs() + remainingDurationS * 1000));
  setText('leg', formatText(trip.status === 'in_trip' ? 'toDrop' : 'toPickup'));
  setText('distance', formatText('distanceLeft', { kilometres }));
  getElement('progress').value = completedFraction;
}

/** An SOS does not imply that the passenger is with the driver. */
function formatPeople() {
  if (trip.guest) {
    return formatWithNames('driverName');
  }
  if (!trip.sos) {
    return formatWithNames('people');
  }
  const passenger = trip.passengerName && formatWithNames('passengerName');
  return joinParts(formatWithNames('driverName'), trip.sharerRole === 'driver' && passenger);
}

function showVehicle() {
  getElement('vehicle').hidden = !trip.plate;
  getElement('verified').hidden = Boolean(trip.sos);
  setText(
    'no-driver',
    !trip.plate && !trip.guest && trip.sharerRole === 'passenger' && formatWithNames('noDriver'),
  );
  setText('people', formatPeople());
  setText('model', formatVehicle(trip));
  setText('plate', trip.plate && spacePlate(trip.plate));
}

/** A driver's SOS can have no ride. */
function showRide() {
  getElement('stops').hidden = !trip.status;
  getElement('ride-status-row').hidden = !trip.sos;
  setText('ride-status', trip.status && formatWithNames(getTitleKey(trip)));
  setText('pickup', trip.pickupLabel);
  setText('drop', trip.dropLabel);
}

function showPositions() {
  const { position } = trip;
  const nowMs = getServerTimeMs();
  showSos(trip, nowMs);
  getElement('positions').hidden = !position && !hasUnresolvedSos(trip);
  getElement('position-row').hidden = !position;
  setText(
    'position-name',
    joinParts(formatText('vehicleNow'), formatTimeSince(position?.at, nowMs)),
  );
  setText('position', position?.label);
  setText('coordinates', position && formatCoordinates(position));
}

function showLinks() {
  const number = trip.emergencyNumber;
  const key = getSosState(trip) === 'active' ? 'callNumber' : 'callEmergency';
  setText('emergency', formatText(key, { number }));
  getElement('emergency').href = `tel:${number}`;
  getElement('app-link').href = `vahini://trip/${token}`;
}

function showMap() {
  const hasMap = Boolean(
    trip.position || trip.sos?.location || trip.progress?.remainingRoute.length,
  );
  getElement('map-frame').hidden = !hasMap;
  getElement('map-credit').hidden = !trip.usesOpenStreetMap;
  if (hasMap) {
    const streetLayers = getStreetLayers();
    getElement('map-frame').classList.toggle('has-streets', streetLayers.length > 0);
    drawMap(trip, streetLayers, formatMarkerCaptions(trip, getServerTimeMs()));
  }
}

function getTrackingState(ageS) {
  const expectsVehicle = Boolean(trip.position || trip.progress);
  if (expectsVehicle) {
    return isConnected && ageS <= trip.stalePositionAgeS ? 'live' : 'delayed';
  }
  if (trip.isReplacingDriver || hasUnresolvedSos(trip)) {
    return isConnected ? 'live' : 'delayed';
  }
  return 'ended';
}

function showFreshness() {
  const ageS = (getServerTimeMs() - Date.parse(trip.position?.at)) / 1000;
  const state = getTrackingState(ageS);
  const noticeKey = isConnected ? 'waitingForPosition' : 'reconnecting';
  document.body.dataset.state = state;
  setText('badge', formatText(getSosState(trip) === 'active' ? 'sos' : state));
  // Beside the person's marker, an age that names no marker would be ambiguous.
  setText('last-seen', !trip.sos?.location && ageS > trip.stalePositionAgeS && formatAge(ageS));
  setText('notice', state === 'delayed' && formatText(noticeKey));
}

/** Shows every text that depends on the current time. */
function showAges() {
  showHeading();
  showPositions();
  showFreshness();
}

function showTrip() {
  getElement('message').hidden = true;
  getElement('trip').hidden = false;
  showAges();
  showArrival();
  showVehicle();
  showRide();
  showLinks();
  if (trip.guest) {
    showGuest(trip);
  }
  // Last, because the map's height depends on the sheet's height.
  showMap();
}

async function pollTrip() {
  try {
    trip = await fetchTrip();
    isConnected = true;
  } catch {
    isConnected = false;
  }
  if (isConnected && !trip) {
    showMessage('expired');
    return;
  }
  setTimeout(pollTrip, (trip?.refreshIntervalS ?? RETRY_INTERVAL_S) * 1000);
  if (trip) {
    showTrip();
    refreshStreetLayers(token, trip.streetArea, () => trip && showMap());
  } else {
    showMessage('unreachable');
  }
}

setInterval(() => trip && showAges(), AGE_REFRESH_MS);
addEventListener('resize', () => trip && showMap());
pollTrip();
