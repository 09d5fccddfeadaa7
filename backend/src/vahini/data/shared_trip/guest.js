import { getElement, setText } from './dom.js';
import { formatClockTime, formatText, spacePlate } from './format.js';
import { getServerTimeMs, postJson } from './requests.js';

const SOS_RETRY_MS = 3000;
const POSITION_INTERVAL_MS = 10_000;
const TITLE_KEYS = {
  matched: 'guestWaiting',
  arriving: 'guestWaiting',
  arrived: 'arrived',
  in_trip: 'guestInTrip',
  completed: 'guestCompleted',
  cancelled: 'guestCancelled',
};

let trip = null;
// The request body of the last press. A repeated `raisedAt` is a retry, which updates the position.
let sosRequest = null;
/** @type {'sending' | 'failed' | null} */
let deliveryState = null;
let positionWatchId = null;
let lastPositionMs = 0;
let answeredCheckId = null;

export function getGuestTitleKey({ status, isReplacingDriver }) {
  return isReplacingDriver ? 'guestReplacingDriver' : TITLE_KEYS[status];
}

function getSosTextKey() {
  if (deliveryState) {
    return deliveryState === 'failed' ? 'guestSosFailed' : 'guestSosSending';
  }
  if (!trip.guest.sos) {
    return null;
  }
  return trip.guest.sos.status === 'acknowledged' ? 'guestSosTaken' : 'guestSosSent';
}

function showSosStatus() {
  const { sos, bookerName } = trip.guest;
  const key = getSosTextKey();
  const values = {
    number: trip.emergencyNumber,
    booker: bookerName,
    time: sos && formatClockTime(sos.raisedAt),
  };
  const isBookerTexted = !deliveryState && sos?.contactAlertStatus === 'sent';
  getElement('guest-sos').hidden = !key;
  setText('guest-sos-title', key && formatText(`${key}Title`, values));
  setText('guest-sos-text', key && formatText(`${key}Message`, values));
  setText('guest-sos-booker', isBookerTexted && formatText('guestSosBookerTexted', values));
}

function showCheck() {
  const { check } = trip.guest;
  const isOpen = Boolean(check) && check.id !== answeredCheckId;
  getElement('check').hidden = !isOpen;
  if (!isOpen) {
    setText('check-error', null);
    return;
  }
  const isPickupCheck = check.trigger === 'left_pickup';
  const key = isPickupCheck ? 'pickupCheck' : 'okayCheck';
  setText('check-title', formatText(`${key}Title`, { plate: spacePlate(check.plate) }));
  setText('check-text', formatText(`${key}Message`));
  getElement('okay-answers').hidden = isPickupCheck;
  getElement('pickup-answers').hidden = !isPickupCheck;
}

export function showGuest(newTrip) {
  trip = newTrip;
  const { code, canRaiseSos } = trip.guest;
  document.body.classList.add('is-guest');
  getElement('code-card').hidden = !code;
  setText('guest-code', code);
  getElement('guest-actions').hidden = false;
  getElement('sos-button').hidden = !canRaiseSos;
  setText('guest-emergency', formatText('callNumber', { number: trip.emergencyNumber }));
  getElement('guest-emergency').href = `tel:${trip.emergencyNumber}`;
  setText('sos-dialog-text', formatText('sosDialogMessage', { booker: trip.guest.bookerName }));
  showSosStatus();
  showCheck();
}

function stopWatchingPosition() {
  navigator.geolocation?.clearWatch(positionWatchId);
  positionWatchId = null;
}

async function sendPosition({ coords, timestamp }) {
  if (Date.now() - lastPositionMs < POSITION_INTERVAL_MS) {
    return;
  }
  lastPositionMs = Date.now();
  sosRequest.position = { lat: coords.latitude, lng: coords.longitude };
  sosRequest.positionAt = new Date(getServerTimeMs() - (Date.now() - timestamp)).toISOString();
  const sos = await postJson('sos', sosRequest).catch(() => null);
  if (sos?.status === 'resolved') {
    stopWatchingPosition();
  }
}

async function deliverSos() {
  try {
    trip.guest.sos = await postJson('sos', sosRequest);
    deliveryState = null;
  } catch {
    deliveryState = 'failed';
    setTimeout(deliverSos, SOS_RETRY_MS);
  }
  showSosStatus();
}

/** The alert does not wait for the location permission or for a position. */
function raiseSos() {
  getElement('sos-dialog').close();
  sosRequest = { raisedAt: new Date(getServerTimeMs()).toISOString() };
  deliveryState = 'sending';
  showSosStatus();
  scrollTo(0, 0);
  deliverSos();
  positionWatchId ??= navigator.geolocation?.watchPosition(sendPosition, null, {
    enableHighAccuracy: true,
  });
}

async function answerCheck(action, body) {
  const checkId = trip.guest.check.id;
  try {
    await postJson(`safety-checks/${action}`, body);
    answeredCheckId = checkId;
    showCheck();
  } catch {
    setText('check-error', formatText('answerFailed'));
  }
}

const CLICK_HANDLERS = {
  'sos-button': () => getElement('sos-dialog').showModal(),
  'sos-cancel': () => getElement('sos-dialog').close(),
  'sos-confirm': raiseSos,
  'answer-help': raiseSos,
  'answer-okay': () => answerCheck('okay', { checkId: trip.guest.check.id }),
  'answer-in-vehicle': () => answerCheck('in-vehicle', { isInVehicle: true }),
  'answer-not-in-vehicle': () => answerCheck('in-vehicle', { isInVehicle: false }),
};

for (const [id, handleClick] of Object.entries(CLICK_HANDLERS)) {
  getElement(id).addEventListener('click', handleClick);
}
