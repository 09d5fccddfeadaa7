import { KAVYA, LANDLINE_CONTACT, MEERA, RAVI } from '../../../test/support/factories/contacts';
import { buildBalance } from '../../../test/support/factories/earnings';
import {
  buildCompletedRide,
  buildConfig,
  buildDriverProfile,
  buildPayment,
  buildSafetyState,
  buildSentCode,
  buildTime,
  buildUser,
  DROP,
} from '../../../test/support/factories/index';
import { DRIVER, LONG_NAME, LONG_PLACE, PASSENGER, SAVED_PLACES } from '../samples';
import {
  disconnectServer,
  pressControl,
  scrollToText,
  selectTab,
  typeText,
  waitForText,
} from '../steps';
import { PENDING, ErrorReply, SERVER_ERROR } from '../stubServer';

const OPERATOR = buildUser({ name: 'Kavya Shetty', role: 'ops' });
const UNREACHABLE_CONTACT = { emergencyContacts: [LANDLINE_CONTACT] };
const THREE_CONTACTS = { emergencyContacts: [{ ...MEERA, sharesNightTrips: true }, KAVYA, RAVI] };
const NOT_MOBILE_NUMBER = new ErrorReply(422, 'not_mobile_number');
const REQUEST_CODE = [typeText('Mobile number', '9000000001'), pressControl('Send code')];
const ENTER_CODE = typeText('6-digit code', '482916');
const NEW_SESSION = { token: 'gallery-token', user: null };
const EDIT_CONTACT = pressControl('Change');
const ADD_PLACE = pressControl('Add a place');
const CHOOSE_ADDRESS = [ADD_PLACE, typeText('Address', 'for'), pressControl(DROP.label)];
const OPEN_DELETION = pressControl('Delete account');

function buildSignInState(steps, replies) {
  const sentCode = buildSentCode({ phone: PASSENGER.phone, resendAt: buildTime(30) });
  return {
    replies: { 'POST /auth/otp/request': sentCode, ...replies },
    steps: [...REQUEST_CODE, ...steps],
  };
}

function buildCodeState(verifyReply) {
  return buildSignInState([ENTER_CODE], { 'POST /auth/otp/verify': verifyReply });
}

function buildRegistrationState(steps) {
  return buildSignInState([ENTER_CODE, ...steps], {
    'POST /auth/otp/verify': NEW_SESSION,
    'POST /me': SERVER_ERROR,
  });
}

function buildSuspendedState(suspensionReason) {
  return { user: buildUser({ status: 'suspended', suspensionReason, suspendedAt: buildTime() }) };
}

function buildProfileState({ user = PASSENGER, steps = [], replies } = {}) {
  return {
    user,
    replies: {
      'GET /me/saved-places': SAVED_PLACES,
      'GET /places': [
        { ...DROP, distanceM: 5200 },
        { ...LONG_PLACE, distanceM: 8400 },
      ],
      ...replies,
    },
    steps: [selectTab('Profile'), ...steps],
  };
}

function buildSavedPlacesState(reply) {
  return buildProfileState({
    replies: { 'GET /me/saved-places': reply },
    steps: [scrollToText('Saved places')],
  });
}

const SIGN_IN_STATES = {
  welcome: () => ({}),
  'welcome-invalid-number': () => ({
    steps: [typeText('Mobile number', '123'), pressControl('Send code')],
  }),
  'welcome-landline': () => ({
    replies: { 'POST /auth/otp/request': NOT_MOBILE_NUMBER },
    steps: [typeText('Mobile number', '080 2222 1111'), pressControl('Send code')],
  }),
  'welcome-loading': () => buildSignInState([], { 'POST /auth/otp/request': PENDING }),
  'welcome-offline': () => ({ steps: [disconnectServer(), ...REQUEST_CODE] }),
  language: () => ({ steps: [pressControl('Language')] }),
  country: () => ({ steps: [pressControl('Country code')] }),
  'country-empty': () => ({
    steps: [pressControl('Country code'), typeText('Search by country', 'zzz')],
  }),
  privacy: () => ({ steps: [pressControl('Privacy notice')] }),
  'sign-in-code': () => buildSignInState([typeText('6-digit code', '4829')]),
  'sign-in-code-not-sent': () =>
    buildSignInState([typeText('6-digit code', '48')], {
      'POST /auth/otp/request': new ErrorReply(429, 'resend_too_soon', { retryAt: buildTime(20) }),
    }),
  'sign-in-code-loading': () => buildCodeState(PENDING),
  'sign-in-code-wrong': () =>
    buildCodeState(new ErrorReply(422, 'wrong_sign_in_code', { attemptsLeft: 4 })),
  'sign-in-code-locked': () =>
    buildCodeState(new ErrorReply(429, 'sign_in_locked', { retryAt: buildTime(900) })),
  registration: () => buildRegistrationState([typeText('Full name', PASSENGER.name)]),
  'registration-invalid-name': () =>
    buildRegistrationState([pressControl('I want to drive'), pressControl('Continue')]),
  'registration-error': () =>
    buildRegistrationState([typeText('Full name', LONG_NAME), pressControl('Continue')]),
  'registration-exit': () => buildRegistrationState([waitForText('Tell us'), pressControl('Back')]),
  'launch-loading': () => ({ user: PASSENGER, replies: { 'GET /me': PENDING } }),
  'launch-error': () => ({ user: PASSENGER, replies: { 'GET /me': SERVER_ERROR } }),
  suspended: () => buildSuspendedState('Abusive language towards a driver'),
  'suspended-long-text': () =>
    buildSuspendedState(
      'Two drivers reported abusive language after rides from Domlur to HSR Layout on 8 and 9 January. Our team reviewed both reports and the chat of each ride.',
    ),
};

const PROFILE_STATES = {
  profile: () => buildProfileState(),
  'profile-end': () => buildProfileState({ steps: [scrollToText('Delete account')] }),
  'profile-empty': () =>
    buildProfileState({ user: buildUser(), replies: { 'GET /me/saved-places': [] } }),
  'profile-long-text': () =>
    buildProfileState({
      user: { ...PASSENGER, name: LONG_NAME, emergencyContacts: [{ ...MEERA, name: LONG_NAME }] },
    }),
  'profile-offline': () =>
    buildProfileState({ steps: [waitForText('Add a place'), disconnectServer()] }),
  'profile-places-loading': () => buildSavedPlacesState(PENDING),
  'profile-places-error': () => buildSavedPlacesState(SERVER_ERROR),
  'profile-driver': () => buildProfileState({ user: DRIVER }),
  'profile-driver-end': () =>
    buildProfileState({ user: DRIVER, steps: [scrollToText('Your vehicle')] }),
  'profile-operations': () => ({
    user: OPERATOR,
    steps: [pressControl('Manage'), pressControl('Profile')],
  }),
  'profile-name': () => buildProfileState({ steps: [pressControl('Edit name')] }),
  'profile-name-error': () =>
    buildProfileState({
      replies: { 'PATCH /me': SERVER_ERROR },
      steps: [pressControl('Edit name'), pressControl('Save')],
    }),
  'profile-name-link': () =>
    buildProfileState({
      replies: { 'PATCH /me': new ErrorReply(422, 'link_in_name') },
      steps: [
        pressControl('Edit name'),
        typeText('Full name', ' example.com '),
        pressControl('Save'),
      ],
    }),
  'profile-contacts': () => buildProfileState({ user: { ...PASSENGER, ...THREE_CONTACTS } }),
  'profile-night-sharing': () =>
    buildProfileState({
      user: { ...PASSENGER, ...THREE_CONTACTS },
      steps: [scrollToText('Share with Ravi')],
    }),
  'profile-contact': () => buildProfileState({ steps: [EDIT_CONTACT] }),
  'profile-contact-invalid': () =>
    buildProfileState({
      user: buildUser(),
      replies: { 'GET /me/saved-places': PENDING },
      steps: [pressControl('Add a contact'), pressControl('Save')],
    }),
  'profile-contact-unreachable': () =>
    buildProfileState({ user: { ...PASSENGER, ...UNREACHABLE_CONTACT } }),
  'profile-contact-landline': () =>
    buildProfileState({
      user: { ...PASSENGER, ...UNREACHABLE_CONTACT },
      replies: { 'PUT /me/emergency-contacts': NOT_MOBILE_NUMBER },
      steps: [EDIT_CONTACT, pressControl('Save')],
    }),
  'home-unreachable-contact': () => ({ user: { ...PASSENGER, ...UNREACHABLE_CONTACT } }),
  'home-unreachable-contact-driver': () => ({ user: { ...DRIVER, ...UNREACHABLE_CONTACT } }),
  'profile-sign-out': () => buildProfileState({ steps: [pressControl('Sign out')] }),
  'saved-place-empty': () => buildProfileState({ steps: [ADD_PLACE] }),
  'saved-place-search': () => buildProfileState({ steps: [ADD_PLACE, typeText('Address', 'for')] }),
  'saved-place-pin': () => buildProfileState({ steps: [ADD_PLACE, pressControl('Choose on map')] }),
  'saved-place': () => buildProfileState({ steps: [...CHOOSE_ADDRESS, typeText('Name', 'Gym')] }),
  'saved-place-discard': () =>
    buildProfileState({
      steps: [...CHOOSE_ADDRESS, typeText('Name', 'Gym'), pressControl('Back')],
    }),
  'saved-place-error': () =>
    buildProfileState({
      replies: { 'PUT /me/saved-places/place-2': SERVER_ERROR },
      steps: [pressControl('Jayadeva'), pressControl('Save place')],
    }),
  'saved-place-removal': () =>
    buildProfileState({ steps: [pressControl('Jayadeva'), pressControl('Remove place')] }),
  'delete-account': () => buildProfileState({ steps: [OPEN_DELETION] }),
  'delete-account-blocked': () =>
    buildProfileState({
      replies: { 'GET /me/deletion-blockers': { blockers: ['open_fee', 'unpaid_ride'] } },
      steps: [OPEN_DELETION],
    }),
  'delete-account-balance': () =>
    buildProfileState({
      user: DRIVER,
      replies: { 'GET /driver/balance': buildBalance(6674) },
      steps: [OPEN_DELETION],
    }),
  'delete-account-confirmation': () =>
    buildProfileState({ steps: [OPEN_DELETION, pressControl('Delete my account')] }),
};

function buildUpdateState(user, replies) {
  return { user, replies: { 'GET /config': buildConfig({ minAppVersion: '99.0.0' }), ...replies } };
}

const UPDATE_STATES = {
  update: () => buildUpdateState(PASSENGER),
  'update-driver': () =>
    buildUpdateState(DRIVER, { 'GET /driver/profile': buildDriverProfile({ online: false }) }),
  'update-after-ride': () =>
    buildUpdateState(PASSENGER, {
      'GET /rides': {
        items: [buildCompletedRide({ payment: buildPayment({ method: 'digital' }) })],
        nextCursor: null,
      },
      'GET /safety': buildSafetyState({ sosRideId: 'ride-1', sosAvailableUntil: buildTime(600) }),
    }),
};

export const ACCOUNT_STATES = { ...SIGN_IN_STATES, ...PROFILE_STATES, ...UPDATE_STATES };
