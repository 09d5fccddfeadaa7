import { formatAge, formatClockTime, formatMinutes, formatText, spacePlate } from './format.js';
import { drawMap } from './map.js';
import { getStreetLayers, refreshStreetLayers } from './streets.js';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_INTERVAL_S = 5;
const AGE_REFRESH_MS = 1000;

const token = location.pathname.split('/').at(-1);

let trip = null;
let isConnected = true;
// The reader's clock can be wrong, so ages use the server's.
let clockOffsetMs = 0;

function getElement(id) {
  return document.getElementById(id);
}

/** Hides the element when `text` is empty. Unchanged text is kept, so it is announced once. */
function setText(id, text) {
  const element = getElement(id);
  element.hidden = !text;
  if (element.textContent !== (text || '')) {
    element.textContent = text || '';
  }
}

function showMessage(state) {
  getElement('trip').hidden = true;
  getElement('message').hidden = false;
  setText('badge', null);
  setText('message-title', formatText(`${state}Title`));
  setText('message-text', formatText(`${state}Message`));
}

function getTitleKey({ status, sharerRole, isReplacingDriver }) {
  if (isReplacingDriver) {
    return 'replacingDriver';
  }
  if (status === 'matched' || status === 'arriving') {
    return `${sharerRole}Waiting`;
  }
  return status === 'in_trip' ? 'inTrip' : status;
}

function formatSubtitle({ isReplacingDriver, endedAt, position }) {
  if (isReplacingDriver) {
    return formatText('replacingDriverHint');
  }
  const key = position ? 'endedAtWithPosition' : 'endedAt';
  return endedAt && formatText(key, { time: formatClockTime(endedAt) });
}

function showHeading() {
  const names = { passenger: trip.passengerName, driver: trip.driverName };
  setText('title', formatText(getTitleKey(trip), { ...names, sharer: names[trip.sharerRole] }));
  setText('subtitle', formatSubtitle(trip));
  setText('people', formatText('people', names));
}

function showArrival() {
  const isMoving = trip.progress !== null && trip.status !== 'arrived';
  getElement('arrival').hidden = !isMoving;
  if (!isMoving) {
    return;
  }
  const { remainingDurationS, remainingDistanceM, completedFraction } = trip.progress;
  const kilometres = (remainingDistanceM / 1000).toFixed(1);
  setText('duration', formatMinutes(remainingDurationS));
  setText('arrival-time', formatClockTime(Date.now() + clockOffsetMs + remainingDurationS * 1000));
  setText('leg', formatText(trip.status === 'in_trip' ? 'toDrop' : 'toPickup'));
  setText('distance', formatText('distanceLeft', { kilometres }));
  getElement('progress').value = completedFraction;
}

function showDetails() {
  const { position, emergencyNumber } = trip;
  getElement('vehicle').hidden = trip.isReplacingDriver && !position;
  setText('model', trip.vehicleModel);
  setText('plate', spacePlate(trip.plate));
  setText('pickup', trip.pickupLabel);
  setText('drop', trip.dropLabel);
  getElement('position-row').hidden = !position;
  setText('position', position?.label);
  setText('coordinates', position && `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`);
  setText('emergency', formatText('callEmergency', { number: emergencyNumber }));
  getElement('emergency').href = `tel:${emergencyNumber}`;
  getElement('app-link').href = `vahini://trip/${token}`;
}

function showMap() {
  const hasMap = Boolean(trip.position || trip.progress?.remainingRoute.length);
  getElement('map-frame').hidden = !hasMap;
  getElement('map-credit').hidden = !trip.usesOpenStreetMap;
  if (hasMap) {
    const streetLayers = getStreetLayers();
    getElement('map-frame').classList.toggle('has-streets', streetLayers.length > 0);
    drawMap(trip, streetLayers);
  }
}

function getTrackingState(ageS) {
  if (trip.isReplacingDriver) {
    return isConnected ? 'live' : 'delayed';
  }
  if (trip.endedAt && !trip.position) {
    return 'ended';
  }
  return isConnected && trip.position && ageS <= trip.stalePositionAgeS ? 'live' : 'delayed';
}

function showFreshness() {
  const ageS = (Date.now() + clockOffsetMs - Date.parse(trip.position?.at)) / 1000;
  const state = getTrackingState(ageS);
  const noticeKey = isConnected ? 'waitingForPosition' : 'reconnecting';
  document.body.dataset.state = state;
  setText('badge', formatText(state));
  setText('last-seen', ageS > trip.stalePositionAgeS && formatAge(ageS));
  setText('notice', state === 'delayed' && formatText(noticeKey));
}

function showTrip() {
  getElement('message').hidden = true;
  getElement('trip').hidden = false;
  showHeading();
  showArrival();
  showDetails();
  showFreshness();
  // Last, because the sheet's height decides the map's.
  showMap();
}

/** Resolves to null when the link is revoked or expired. */
async function fetchTrip() {
  const signal = AbortSignal.timeout?.(REQUEST_TIMEOUT_MS);
  const response = await fetch(`${token}/data`, { signal });
  if (response.status === 404) {
    return null;
  }
  if (!response.ok) {
    throw new Error(`the trip request returned status=${response.status}`);
  }
  clockOffsetMs = Date.parse(response.headers.get('Server-Time')) - Date.now();
  return response.json();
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

setInterval(() => trip && showFreshness(), AGE_REFRESH_MS);
addEventListener('resize', () => trip && showMap());
pollTrip();
