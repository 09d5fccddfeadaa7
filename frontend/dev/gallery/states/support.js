import { buildPage, buildTime } from '../../../test/support/factories/index';
import { buildNotice, buildNoticeRide } from '../../../test/support/factories/messages';
import { buildReportDetail } from '../../../test/support/factories/operations';
import {
  buildTicket,
  buildTicketMessage,
  summarizeTicket,
} from '../../../test/support/factories/tickets';
import { buildListStates, buildPastRides, DRIVER, PASSENGER } from '../samples';
import {
  disconnectServer,
  pressControl,
  selectTab,
  typeText,
  waitForControl,
  waitForText,
} from '../steps';
import { PENDING, SERVER_ERROR } from '../stubServer';
import { buildConsoleState } from './operationsSamples';

const DAY_S = 86_400;
const SUPPORT_REPLY =
  'Lakshmi found your bag and has left it at our Indiranagar office. You can collect it between 9 am and 6 pm.';

function buildNotices() {
  const rideFields = { personName: 'Lakshmi Devi', ride: buildNoticeRide() };
  const notices = [
    { kind: 'ticket_replied', ticketId: 'ticket-1', createdAt: buildTime(-60), readAt: null },
    { ...rideFields, kind: 'fee_charged', amount: 30, createdAt: buildTime(-600), readAt: null },
    { ...rideFields, kind: 'ride_completed', amount: 125, createdAt: buildTime(-DAY_S) },
    { ...rideFields, kind: 'driver_arrived', createdAt: buildTime(-DAY_S) },
    { kind: 'report_reviewed', createdAt: buildTime(-3 * DAY_S) },
  ];
  return notices.map((notice, index) =>
    buildNotice({
      id: `notice-${index}`,
      readAt: buildTime(-60),
      ...notice,
    }),
  );
}

function buildVerificationNotices() {
  return [
    { kind: 'selfie_mismatch' },
    { kind: 'renewal_approved', reason: 'licence' },
    { kind: 'renewal_rejected', reason: 'police_check' },
    { kind: 'document_expired', reason: 'insurance' },
    { kind: 'document_expiring', reason: 'licence' },
  ].map((notice) => buildNotice({ id: notice.kind, ...notice }));
}

function buildAnsweredRideTicket(overrides) {
  return buildTicket({
    rideId: 'ride-2',
    isAwaitingSupport: false,
    lastMessagePreview: SUPPORT_REPLY,
    messages: [
      buildTicketMessage({ at: buildTime(-3600) }),
      buildTicketMessage({ id: 'message-2', isFromSupport: true, text: SUPPORT_REPLY }),
    ],
    ...overrides,
  });
}

function buildTickets() {
  return [
    buildAnsweredRideTicket(),
    buildTicket({
      id: 'ticket-2',
      category: 'safety',
      lastMessagePreview: 'The street light at my pickup was out.',
      updatedAt: buildTime(-DAY_S),
    }),
    buildTicket({
      id: 'ticket-3',
      category: 'payment',
      status: 'closed',
      lastMessagePreview: 'We have waived the fee.',
      updatedAt: buildTime(-6 * DAY_S),
    }),
  ].map(summarizeTicket);
}

function buildState(steps, replies) {
  const rides = buildPastRides();
  return {
    user: PASSENGER,
    steps,
    replies: { 'GET /rides': buildPage(rides), 'GET /rides/ride-2': rides[1], ...replies },
  };
}

function buildNewTicketState(steps, replies) {
  return buildState([selectTab('Support'), pressControl('New ticket'), ...steps], replies);
}

function buildTicketState(ticketReply, steps = []) {
  return buildState([selectTab('Support'), pressControl('Trip issue'), ...steps], {
    'GET /tickets': buildPage(buildTickets()),
    'GET /tickets/ticket-1': ticketReply,
  });
}

function buildReportState(steps) {
  return buildState([
    selectTab('Rides'),
    pressControl('Jayadeva'),
    pressControl('Report driver'),
    ...steps,
  ]);
}

function buildDeletedOwnerState(steps) {
  const user = { ...buildTicket().user, name: 'Meera Iyer', status: 'deleted' };
  const ticket = buildTicket({ id: 'ticket-4', category: 'safety', user });
  return buildConsoleState(
    {
      'GET /tickets': buildPage([ticket, buildTicket()].map(summarizeTicket)),
      'GET /tickets/ticket-4': ticket,
    },
    [selectTab('Support'), ...steps],
  );
}

export const SUPPORT_STATES = {
  ...buildListStates('inbox', {
    user: PASSENGER,
    steps: [pressControl('Inbox')],
    route: 'GET /notices',
    buildItems: buildNotices,
  }),
  'inbox-verification': () => ({
    user: DRIVER,
    steps: [selectTab('Support'), pressControl('Inbox')],
    replies: { 'GET /notices': buildPage(buildVerificationNotices()) },
  }),
  ...buildListStates('support', {
    user: PASSENGER,
    steps: [selectTab('Support')],
    route: 'GET /tickets',
    buildItems: buildTickets,
  }),
  'new-ticket': () => buildNewTicketState([]),
  'new-ticket-invalid': () => buildNewTicketState([pressControl('Send to support')]),
  'new-ticket-rides': () => buildNewTicketState([pressControl('Choose a ride')]),
  'new-ticket-rides-empty': () =>
    buildNewTicketState([pressControl('Choose a ride')], { 'GET /rides': buildPage() }),
  'new-ticket-error': () =>
    buildNewTicketState(
      [
        pressControl('Safety'),
        typeText('Tell us what happened', 'The street light at my pickup was out.'),
        pressControl('Choose a ride'),
        pressControl('Jayadeva'),
        pressControl('Send to support'),
      ],
      { 'POST /tickets': SERVER_ERROR },
    ),
  ticket: () => buildTicketState(buildAnsweredRideTicket()),
  'ticket-waiting': () => buildTicketState(buildTicket()),
  'ticket-closed': () => buildTicketState(buildAnsweredRideTicket({ status: 'closed' })),
  'ticket-loading': () => buildTicketState(PENDING),
  'ticket-error': () => buildTicketState(SERVER_ERROR),
  'ticket-offline': () =>
    buildTicketState(buildAnsweredRideTicket(), [
      waitForText('Jayadeva'),
      disconnectServer(),
      typeText('Reply', 'Thank you, I will come tomorrow.'),
      pressControl('Send'),
    ]),
  report: () => buildReportState([pressControl('Harassment')]),
  'operations-tickets-deleted-owner': () => buildDeletedOwnerState([]),
  'operations-ticket-deleted-owner': () => buildDeletedOwnerState([pressControl('Meera Iyer')]),
  'operations-report-dismissal': () =>
    buildConsoleState({ 'GET /ops/reports': buildPage([buildReportDetail()]) }, [
      selectTab('Support'),
      pressControl('Reports'),
      // Until the card's buttons are enabled, 'Dismiss' matches only the 'Dismissed' filter.
      waitForControl('Mark actioned'),
      pressControl('Dismiss'),
    ]),
  'report-invalid': () => buildReportState([pressControl('Send report')]),
};
