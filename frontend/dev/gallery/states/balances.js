import {
  buildBalance,
  buildSettlementLine,
  buildStatementLine,
} from '../../../test/support/factories/earnings';
import {
  buildAssignedRide,
  buildCompletedRide,
  buildOffer,
  buildPage,
  buildTime,
} from '../../../test/support/factories/index';
import { buildListStates, LONG_NAME } from '../samples';
import { pressControl, selectTab, typeText, waitForControl } from '../steps';
import { ErrorReply } from '../stubServer';
import { buildDriverState } from './driverSamples';
import { buildConsoleState, OPERATOR } from './operationsSamples';

const OPEN_BALANCES = [pressControl('Manage'), pressControl('Balances')];
const BALANCES = [
  buildBalance(95),
  buildBalance(-1240.5, { id: 'driver-2', name: LONG_NAME }),
  buildBalance(460, { id: 'driver-3', name: 'Farah Khan', status: 'deleted' }),
];

export const STATEMENT = buildPage([
  buildStatementLine({ id: 'line-1', kind: 'commission', amount: -16, balance: 95 }),
  buildStatementLine({
    id: 'line-2',
    kind: 'cash_fare',
    amount: 160,
    balanceChange: 0,
    balance: 111,
  }),
  buildStatementLine({ id: 'line-3', amount: 111, balance: 111 }),
  buildSettlementLine({ amount: -2480 }),
]);

function buildStatementState(steps = [], statement = STATEMENT) {
  const replies = {
    'GET /ops/balances': buildPage(BALANCES),
    'GET /ops/drivers/driver-1/balance': BALANCES[0],
    'GET /ops/drivers/driver-1/statement': statement,
    'POST /ops/drivers/driver-1/settlements': new ErrorReply(409, 'wrong_state', { balance: 95 }),
  };
  return buildConsoleState(replies, [...OPEN_BALANCES, pressControl('Lakshmi Gowda'), ...steps]);
}

export const BALANCE_STATES = {
  ...buildListStates('operations-balances', {
    user: OPERATOR,
    steps: OPEN_BALANCES,
    route: 'GET /ops/balances',
    buildItems: () => BALANCES,
  }),
  'operations-statement': () => buildStatementState(),
  'operations-statement-empty': () => buildStatementState([], buildPage()),
  'operations-settlement': () => buildStatementState([pressControl('Record a settlement')]),
  'operations-settlement-overpayment': () =>
    buildStatementState([
      pressControl('Record a settlement'),
      pressControl('She paid us'),
      typeText('reference', 'UTR402918837465'),
      waitForControl('Cancel'),
      pressControl('Record'),
      waitForControl('Record anyway'),
    ]),
  'operations-fare-reduction': () =>
    buildConsoleState(
      {
        'GET /ops/rides': buildPage([buildAssignedRide()]),
        'GET /rides/ride-1': buildCompletedRide(),
      },
      [
        selectTab('Rides'),
        pressControl('Open ride'),
        pressControl('Lower the fare'),
        typeText('Reason', 'The driver took a longer route.'),
        typeText('New fare', '100'),
      ],
    ),
  'driver-offer-commission': () => {
    const offer = buildOffer({
      offeredAt: buildTime(-4),
      expiresAt: buildTime(16),
      driverEarning: 112.5,
    });
    return buildDriverState({ replies: { 'GET /driver/offer': offer } });
  },
};
