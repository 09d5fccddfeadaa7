import { screen } from '@testing-library/react-native';

import { buildBalance, buildSettlementLine } from '../../support/factories/earnings';
import { buildAssignedRide, buildCompletedRide, buildPage } from '../../support/factories/index';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { renderConsole } from '../../support/operations';

const SETTLEMENT_ROUTE = 'POST /ops/drivers/driver-1/settlements';
const REDUCTION_ROUTE = 'POST /ops/rides/ride-1/fare-reduction';
const OVERPAYMENT_ERROR = new ErrorReply(409, 'wrong_state', { balance: 95 });

function listBodies(server, route) {
  return server.getRequests(route).map(({ body }) => body);
}

async function openBalances(balance, settlementReply = buildBalance(0)) {
  const server = await renderConsole({
    'GET /ops/balances': buildPage([balance]),
    'GET /ops/drivers/driver-1/balance': balance,
    'GET /ops/drivers/driver-1/statement': buildPage(),
    [SETTLEMENT_ROUTE]: settlementReply,
  });
  await pressButton('Manage');
  await pressButton(/Balances/);
  return server;
}

async function openSettlement(balance, reply) {
  const server = await openBalances(buildBalance(balance), reply);
  await pressButton(/Lakshmi Gowda/);
  await pressButton('Record a settlement');
  await enterText('Bank or receipt reference', 'UTR42');
  return server;
}

describe('BalancesScreen', () => {
  it('marks a deleted driver', async () => {
    await openBalances(buildBalance(95, { status: 'deleted' }));

    expect(await screen.findByText('Deleted')).toBeOnTheScreen();
  });

  it('labels a driver whose name is erased', async () => {
    await openBalances(buildBalance(95, { name: '', status: 'deleted' }));

    expect(await screen.findByText('Former driver')).toBeOnTheScreen();
  });
});

describe('SettlementSheet', () => {
  it.each([95, -30])('sends a balance of %d with its sign', async (amount) => {
    const server = await openSettlement(amount);

    await pressButton('Record');

    await screen.findByText('Settlement recorded');
    expect(listBodies(server, SETTLEMENT_ROUTE)).toMatchObject([
      { amount, reference: 'UTR42', allowsOverpayment: false },
    ]);
  });

  it('requires a reference', async () => {
    await openSettlement(95);
    await enterText('Bank or receipt reference', ' ');

    await pressButton('Record');

    expect(await screen.findByText('Enter the reference.')).toBeOnTheScreen();
  });

  it('repeats the requestId on a retry', async () => {
    const server = await openSettlement(95, new ErrorReply(500, 'internal_error'));
    await pressButton('Record');
    await screen.findByRole('alert');
    server.setReply(SETTLEMENT_ROUTE, buildBalance(0));

    await pressButton('Record');

    await screen.findByText('Settlement recorded');
    const [firstBody, secondBody] = listBodies(server, SETTLEMENT_ROUTE);
    expect(secondBody.requestId).toBe(firstBody.requestId);
  });

  it('uses a new requestId when the same balance recurs after a lost response', async () => {
    const server = await openSettlement(95, failConnection);
    server.setReply('GET /ops/drivers/driver-1/statement', buildPage([buildSettlementLine()]));
    await pressButton('Record');
    await screen.findByText('Settlement');
    await pressButton('Cancel');
    await pressButton('Record a settlement');
    await enterText('Bank or receipt reference', 'UTR43');

    await pressButton('Record');

    const [firstBody, secondBody] = listBodies(server, SETTLEMENT_ROUTE);
    expect(secondBody.requestId).not.toBe(firstBody.requestId);
  });

  it('says that the requestId is recorded with another amount', async () => {
    await openSettlement(95, new ErrorReply(422, 'invalid_input'));

    await pressButton('Record');

    expect(await screen.findByText(/^Your earlier amount was recorded/)).toBeOnTheScreen();
  });

  it('allows an overpayment after a confirmation', async () => {
    const server = await openSettlement(95, OVERPAYMENT_ERROR);
    await enterText('Amount (₹)', '950');
    await pressButton('Record');

    await pressButton('Record anyway');

    expect(listBodies(server, SETTLEMENT_ROUTE)[1]).toMatchObject({
      amount: 950,
      allowsOverpayment: true,
    });
  });

  it('withdraws the confirmation when the amount changes', async () => {
    await openSettlement(95, OVERPAYMENT_ERROR);
    await enterText('Amount (₹)', '950');
    await pressButton('Record');
    await screen.findByText('Record anyway');

    await enterText('Amount (₹)', '9500');

    expect(screen.queryByText('Record anyway')).toBeNull();
  });
});

describe('FareReductionAction', () => {
  async function enterReduction(fareText) {
    const server = await renderConsole({
      'GET /ops/rides': buildPage([buildAssignedRide()]),
      'GET /rides/ride-1': buildCompletedRide(),
      [REDUCTION_ROUTE]: null,
    });
    await pressByRole('tab', /Rides/);
    await pressButton('Open ride');
    await pressButton('Lower the fare');
    await enterText('Reason', 'Detour');
    await enterText('New fare (₹)', fareText);
    return server;
  }

  it('sends the fare and the reason', async () => {
    const server = await enterReduction('100');

    await pressButton('Confirm new fare');

    await screen.findByText('Fare lowered');
    expect(listBodies(server, REDUCTION_ROUTE)).toEqual([{ fare: 100, reason: 'Detour' }]);
  });

  it('allows a retry when a lost response has lowered the fare', async () => {
    const server = await enterReduction('100');
    server.setReply(REDUCTION_ROUTE, failConnection);
    server.setReply('GET /rides/ride-1', buildCompletedRide({ finalFare: 100, totalAmount: 100 }));
    await pressButton('Confirm new fare');
    await screen.findAllByText('₹100', { includeHiddenElements: true });
    server.setReply(REDUCTION_ROUTE, null);

    await pressButton('Confirm new fare');

    expect(await screen.findByText('Fare lowered')).toBeOnTheScreen();
  });

  it.each(['125', '0', '99.5'])('rejects a fare of %s', async (fareText) => {
    await enterReduction(fareText);

    expect(screen.getByText('Enter whole rupees, at least ₹1 and below ₹125.')).toBeOnTheScreen();
  });
});
