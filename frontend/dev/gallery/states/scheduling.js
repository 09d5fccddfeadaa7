import { useBookingStore } from '../../../src/stores/bookingStore';
import { convertToLocalTime, convertToTimestamp } from '../../../src/utils/scheduling/serviceTime';
import {
  buildCancelledRide,
  buildRide,
  buildTime,
  DROP,
  PICKUP,
} from '../../../test/support/factories/index';
import { buildScheduledRide } from '../../../test/support/factories/scheduling';
import { buildSampleQuote, PASSENGER } from '../samples';
import { pressControl, waitForText } from '../steps';
import { ErrorReply, PENDING } from '../stubServer';
import { buildOptionsState } from './passenger';

const user = PASSENGER;
const TIME_ZONE = 'Asia/Kolkata';
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const OPEN_PICKER = [waitForText(PICKUP.label), pressControl('Pickup time')];
const CHOOSE_TOMORROW = [pressControl('Tomorrow'), pressControl('8 am')];
const CONFIRM_TRAVELLER = pressControl('A woman traveller');
const SUBMIT_BOOKING = [CONFIRM_TRAVELLER, pressControl('Schedule Mini')];

/** Tomorrow at 8:30 am. */
function buildPickupAt() {
  const { day } = convertToLocalTime(buildTime(86_400), TIME_ZONE);
  return new Date(convertToTimestamp({ day, minuteOfDay: 510 }, TIME_ZONE)).toISOString();
}

function setSchedule(weekdays = null) {
  return () => useBookingStore.getState().setSchedule({ pickupAt: buildPickupAt(), weekdays });
}

function buildScheduledOptionsState({ weekdays, ...options }) {
  const quote = { ...buildSampleQuote(), pickupAt: buildPickupAt() };
  const state = buildOptionsState({ quote, ...options });
  return { ...state, steps: [setSchedule(weekdays), ...state.steps] };
}

function buildBookingState(bookingReply, expectedText) {
  return buildScheduledOptionsState({
    replies: { 'POST /scheduled-rides': bookingReply },
    steps: [...SUBMIT_BOOKING, waitForText(expectedText)],
  });
}

function buildConfirmationState(overrides) {
  const scheduledRide = buildScheduledRide({ pickupAt: buildPickupAt(), drop: DROP, ...overrides });
  return buildBookingState(scheduledRide, 'View ride');
}

export const SCHEDULING_STATES = {
  'schedule-picker': () => ({ user, steps: OPEN_PICKER }),
  'schedule-picker-weekly': () => ({
    user,
    steps: [...OPEN_PICKER, ...CHOOSE_TOMORROW, pressControl('Repeat weekly')],
  }),
  'schedule-picker-loading': () => ({
    user,
    replies: { 'GET /config': PENDING },
    steps: [pressControl('Pickup time')],
  }),
  'schedule-home': () => ({ user, steps: [waitForText(PICKUP.label), setSchedule()] }),
  'schedule-options': () => buildScheduledOptionsState({ steps: [CONFIRM_TRAVELLER] }),
  'schedule-options-weekly': () => buildScheduledOptionsState({ weekdays: EVERY_DAY }),
  'schedule-options-out-of-range': () =>
    buildScheduledOptionsState({ quote: new ErrorReply(422, 'pickup_time_out_of_range') }),
  'schedule-options-limit': () =>
    buildBookingState(new ErrorReply(409, 'limit_reached'), '20 upcoming rides'),
  'schedule-confirmation': () => buildConfirmationState(),
  'schedule-confirmation-weekly-guest': () =>
    buildConfirmationState({
      series: { id: 'series-1', weekdays: EVERY_DAY },
      guest: { name: 'Kamala', phone: '+919845012345' },
    }),
  'schedule-searching': () => ({
    user,
    ride: buildRide({
      pickupAt: buildTime(900),
      statusTimes: { requested: buildTime(-300) },
      searchExpiresAt: buildTime(1500),
    }),
  }),
  'schedule-no-drivers': () => ({
    user,
    ride: buildCancelledRide({
      cancelledBy: 'system',
      cancelReason: 'no_driver',
      pickupAt: buildTime(-600),
    }),
    replies: { 'POST /quotes': buildSampleQuote() },
  }),
};
