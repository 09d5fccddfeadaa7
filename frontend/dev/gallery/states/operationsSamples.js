import { buildUser } from '../../../test/support/factories/index';
import { PENDING, SERVER_ERROR } from '../stubServer';

/** The operator as an incident names its owner or an event its actor. */
export const OPERATOR_PERSON = {
  id: 'operator-1',
  name: 'Meera Nair',
  role: 'ops',
  status: 'active',
};
export const OPERATOR = buildUser(OPERATOR_PERSON);

export const WORKLOAD = {
  pendingDriverCount: 6,
  pendingCheckInCount: 3,
  pendingRenewalCount: 1,
  unreservedSoonCount: 0,
  suspensionReviewCount: 1,
  openTicketCount: 2,
  openReportCount: 1,
  dueRefundCount: 1,
  unresolvedIncidentCount: 2,
  untakenUrgentIncidentCount: 0,
};

export function buildConsoleState(replies, steps) {
  return { user: OPERATOR, replies: { 'GET /ops/workload': WORKLOAD, ...replies }, steps };
}

/** Returns the loading and error states of a screen. `buildState` takes the screen's reply. */
export function buildUnloadedStates(name, buildState) {
  return {
    [`${name}-loading`]: () => buildState(PENDING),
    [`${name}-error`]: () => buildState(SERVER_ERROR),
  };
}
