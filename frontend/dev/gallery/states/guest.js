import { GUEST } from '../../../test/support/factories/guest';
import {
  buildCompletedRide,
  buildConfig,
  buildPayment,
  DROP,
  PICKUP,
} from '../../../test/support/factories/index';
import { buildSampleQuote, PASSENGER } from '../samples';
import { pressControl, scrollToText, typeText, waitForText } from '../steps';
import { buildDetailState } from './afterRide';

const SELECT_GUEST = pressControl('Another woman');
const ENTER_GUEST = [
  SELECT_GUEST,
  typeText('Her name', GUEST.name),
  typeText('Her mobile number', '98450 12345'),
];
const SUBMIT_GUEST = pressControl('Continue');

function buildPickerState(steps) {
  return {
    user: PASSENGER,
    replies: {
      'GET /config': buildConfig({ paymentMethods: ['cash', 'digital'] }),
      'GET /me/recent-places': [DROP],
      'POST /quotes': buildSampleQuote(),
    },
    steps: [
      waitForText(PICKUP.label),
      pressControl(DROP.label),
      pressControl('Who is riding?'),
      ...steps,
    ],
  };
}

export const GUEST_STATES = {
  'guest-picker': () => buildPickerState([]),
  'guest-picker-filled': () => buildPickerState(ENTER_GUEST),
  'guest-picker-invalid': () => buildPickerState([SELECT_GUEST, SUBMIT_GUEST]),
  'guest-ride-options': () => buildPickerState([...ENTER_GUEST, SUBMIT_GUEST]),
  'guest-ride-detail': () =>
    buildDetailState(
      buildCompletedRide({ guest: GUEST, payment: buildPayment({ status: 'paid' }) }),
      undefined,
      [scrollToText('Ride for Kamala')],
    ),
};
