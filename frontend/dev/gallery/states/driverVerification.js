import { endReplacedSession } from '../../../src/stores/sessionStore';
import { enqueueSosAlert } from '../../../src/stores/sosStore';
import { buildDocument, buildRenewal } from '../../../test/support/factories/documents';
import { buildSos } from '../../../test/support/factories/index';
import { DRIVER } from '../samples';
import { pressControl, scrollToText, selectTab, waitForText } from '../steps';
import { ErrorReply, PENDING, SERVER_ERROR } from '../stubServer';
import { buildDriverState } from './driverSamples';

const EXPIRING = { status: 'expiring', validUntil: '2027-01-28' };
const EXPIRED = { status: 'expired', validUntil: '2027-01-04' };
const REJECTED_RENEWAL = buildRenewal({ status: 'rejected', reason: 'The date is blurred.' });
const RENEW_STEP = pressControl('Renew now');
const SELFIE_STEP = pressControl('Take selfie');

function buildCheckInState({ steps = [], reply, ...state } = {}) {
  return buildDriverState({
    profile: { online: false, isSelfieRequired: true },
    replies: {
      'PUT /driver/availability': new ErrorReply(403, 'selfie_required'),
      'POST /driver/check-ins': reply,
    },
    steps: [pressControl('Online'), waitForText('Today’s selfie'), ...steps],
    ...state,
  });
}

function buildLicenceState(licence, steps) {
  const documents = [
    buildDocument(licence),
    buildDocument({ document: 'insurance' }),
    buildDocument({ document: 'police_check', status: 'not_recorded', validUntil: null }),
  ];
  return buildDriverState({ profile: { documents, online: licence.status !== 'expired' }, steps });
}

function buildReplacedSosState(reply) {
  const alert = { userId: DRIVER.id, rideId: null, position: null, contacts: [], vehicle: null };
  return buildDriverState({
    replies: { 'POST /driver/sos': reply },
    steps: [waitForText('SOS'), () => enqueueSosAlert(alert), endReplacedSession],
  });
}

export const DRIVER_VERIFICATION_STATES = {
  'driver-check-in': () => buildCheckInState(),
  'driver-check-in-due': () => buildDriverState({ profile: { isSelfieRequired: true } }),
  'driver-check-in-uploading': () =>
    buildCheckInState({ reply: PENDING, steps: [SELFIE_STEP, waitForText('Sending')] }),
  'driver-check-in-error': () =>
    buildCheckInState({
      reply: new ErrorReply(429, 'rate_limited', { retryAt: new Date().toISOString() }),
      steps: [SELFIE_STEP, waitForText('is saved on this phone')],
    }),
  'driver-renewal-reminder': () => buildLicenceState(EXPIRING),
  'driver-renewal-expired': () => buildLicenceState(EXPIRED),
  'driver-renewal-pending': () => buildLicenceState({ ...EXPIRED, renewal: buildRenewal() }),
  'driver-renewal-rejected': () =>
    buildLicenceState({ ...EXPIRING, renewal: REJECTED_RENEWAL }, [RENEW_STEP]),
  'driver-renewal-photo': () =>
    buildLicenceState(EXPIRING, [RENEW_STEP, pressControl('Take photo'), waitForText('Retake')]),
  'driver-renewal-profile': () =>
    buildLicenceState(EXPIRING, [selectTab('Profile'), scrollToText('Document validity')]),
  'driver-vehicle-colour': () =>
    buildDriverState({ steps: [selectTab('Profile'), pressControl('Colour')] }),
  'driver-signed-in-elsewhere': () =>
    buildDriverState({
      replies: { 'GET /me': new ErrorReply(401, 'signed_in_elsewhere') },
      steps: [waitForText('You’re signed out on this phone')],
    }),
  'driver-signed-in-elsewhere-sos-unsent': () => buildReplacedSosState(SERVER_ERROR),
  'driver-signed-in-elsewhere-sos-sent': () => buildReplacedSosState(buildSos({ rideId: null })),
};
