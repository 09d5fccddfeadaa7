import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildBalance, buildWeekEarnings } from '../../support/factories/earnings';
import {
  buildCancelledRide,
  buildCompletedRide,
  buildPage,
  buildStartedRide,
  buildTime,
  buildUser,
  buildWorkload,
} from '../../support/factories/index';
import {
  buildAccount,
  buildReportDetail,
  summarizeAccount,
} from '../../support/factories/operations';
import { buildFee, buildFeeDetail } from '../../support/factories/payments';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { renderConsole } from '../../support/operations';
import { advancePastPressGuard } from '../../support/timers';

async function openAccount(account, replies) {
  const server = await renderConsole({
    'GET /ops/users': buildPage([summarizeAccount(account)]),
    'GET /ops/users/user-1': account,
    'GET /ops/users/user-1/rides': buildPage(),
    ...replies,
  });
  await pressByRole('tab', 'Support');
  await pressByRole('radio', 'Accounts');
  await pressButton(/Ananya Rao/);
  return server;
}

describe('AccountSearchScreen', () => {
  it('lists the accounts that match the trimmed query', async () => {
    const pages = {
      '': buildPage(),
      'KA 01': buildPage([summarizeAccount(buildAccount({ name: 'Shobha Naik' }))]),
    };
    await renderConsole({ 'GET /ops/users': ({ params }) => pages[params.q] });
    await pressByRole('tab', 'Support');
    await pressByRole('radio', 'Accounts');

    await enterText('Search by name, phone or plate', ' KA 01 ');

    expect(await screen.findByText('Shobha Naik')).toBeOnTheScreen();
  });

  it.each([
    ['To review', 'awaiting_review'],
    ['Suspended', 'suspended'],
  ])('lists the accounts of the filter %s', async (label, filter) => {
    const pages = { all: buildPage(), [filter]: buildPage([summarizeAccount(buildAccount())]) };
    await renderConsole({ 'GET /ops/users': ({ params }) => pages[params.filter] });
    await pressByRole('tab', 'Support');
    await pressByRole('radio', 'Accounts');

    await pressButton(label);

    expect(await screen.findByText('Ananya Rao')).toBeOnTheScreen();
  });

  it('counts the suspensions to review on the tab', async () => {
    await renderConsole({ 'GET /ops/workload': buildWorkload({ suspensionReviewCount: 3 }) });

    expect(await screen.findByRole('tab', { name: /Support.*3/ })).toBeOnTheScreen();
  });

  it('lists a driver with the verified name', async () => {
    const account = summarizeAccount(buildAccount({ verifiedName: 'Shobha Naik' }));
    await renderConsole({ 'GET /ops/users': buildPage([account]) });

    await pressByRole('tab', 'Support');
    await pressByRole('radio', 'Accounts');

    expect(await screen.findByText(/Verified as Shobha Naik/)).toBeOnTheScreen();
  });
});

describe('AccountScreen', () => {
  it('lists the account’s rides', async () => {
    await openAccount(buildAccount(), {
      'GET /ops/users/user-1/rides': buildPage([buildCompletedRide()]),
    });

    expect(await screen.findByText('Forum Mall')).toBeOnTheScreen();
  });

  it('shows the status of the account’s active ride', async () => {
    await openAccount(buildAccount(), {
      'GET /ops/users/user-1/rides': buildPage([buildStartedRide()]),
    });

    expect(await screen.findByText('In trip · Mini')).toBeOnTheScreen();
  });

  it('dials the account’s phone number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openAccount(buildAccount());

    await pressButton(/Tap to call/);

    expect(openUrl).toHaveBeenCalledWith('tel:+919000000001');
  });

  it('lists the reports by or about the account', async () => {
    const pages = { 'user-1': buildPage([buildReportDetail()]) };
    await openAccount(buildAccount(), { 'GET /ops/reports': ({ params }) => pages[params.userId] });

    await pressButton('Reports');

    expect(await screen.findByText('She shouted at me.')).toBeOnTheScreen();
  });

  it('lists the account’s no-woman-traveller cancellations', async () => {
    const pages = { no_woman_traveller: buildPage([buildCancelledRide()]) };
    await openAccount(buildAccount({ noWomanTravellerCount: 1 }), {
      'GET /ops/users/user-1/rides': ({ params }) => pages[params.cancelCause] ?? buildPage(),
    });

    await pressButton('No woman traveller · 1');

    expect(await screen.findByText('Forum Mall')).toBeOnTheScreen();
  });

  it('waives an open fee after confirmation', async () => {
    await openAccount(buildAccount(), {
      'GET /ops/users/user-1/fees': buildPage([buildFeeDetail()]),
      'POST /ops/fees/fee-1/waiver': buildFee({ status: 'waived' }),
    });
    await pressButton('Fees');
    await pressButton('Waive fee');

    await pressButton('Waive ₹30');

    expect(await screen.findByText('Fee waived.')).toBeOnTheScreen();
  });

  it('records the payment of an open fee with its reference', async () => {
    const route = 'POST /ops/fees/fee-1/payment';
    const server = await openAccount(buildAccount(), {
      'GET /ops/users/user-1/fees': buildPage([buildFeeDetail()]),
      [route]: buildFee({ status: 'settled' }),
    });
    await pressButton('Fees');
    await pressButton('Record payment');
    await enterText('Bank reference or receipt number', 'UTR555');

    await pressButton('Record ₹30 as paid');

    await screen.findByText('Payment recorded.');
    expect(server.getRequests(route)).toMatchObject([{ body: { reference: 'UTR555' } }]);
  });

  it.each([{ status: 'settled' }, { reservedByRideId: 'ride-2' }])(
    'offers only the waiver of a fee with %j',
    async (overrides) => {
      await openAccount(buildAccount(), {
        'GET /ops/users/user-1/fees': buildPage([buildFeeDetail(overrides)]),
      });

      await pressButton('Fees');

      await screen.findByRole('button', { name: 'Waive fee' });
      expect(screen.queryByRole('button', { name: /Record payment|Uphold/ })).not.toBeOnTheScreen();
    },
  );

  it('upholds a held fee after confirmation', async () => {
    await openAccount(buildAccount(), {
      'GET /ops/users/user-1/fees': buildPage([buildFeeDetail({ isHeld: true })]),
      'POST /ops/fees/fee-1/upholding': buildFee(),
    });
    await pressButton('Fees');
    await pressButton('Uphold fee');

    await pressButton('Uphold ₹30');

    expect(await screen.findByText('Fee upheld.')).toBeOnTheScreen();
  });

  it('does not confirm upholding a fee that is already waived', async () => {
    await openAccount(buildAccount(), {
      'GET /ops/users/user-1/fees': buildPage([buildFeeDetail({ isHeld: true })]),
      'POST /ops/fees/fee-1/upholding': buildFee({ status: 'waived' }),
    });
    await pressButton('Fees');
    await pressButton('Uphold fee');

    await pressButton('Uphold ₹30');

    expect(await screen.findByText('This fee was already waived.')).toBeOnTheScreen();
  });

  it('warns that waiving a paid fee creates a refund', async () => {
    await openAccount(buildAccount(), {
      'GET /ops/users/user-1/fees': buildPage([buildFeeDetail({ status: 'settled' })]),
    });
    await pressButton('Fees');

    await pressButton('Waive fee');

    expect(await screen.findByText(/listed as a refund due/)).toBeOnTheScreen();
  });

  it('shows a driver’s running balance', async () => {
    const driver = buildAccount({ role: 'driver', verification: 'approved', plate: 'KA01AB1234' });
    await openAccount(driver, {
      'GET /ops/drivers/user-1/earnings': buildWeekEarnings(),
      'GET /ops/drivers/user-1/balance': buildBalance(95),
    });

    await pressButton('Earnings and balance');

    expect(await screen.findByRole('button', { name: 'Vahini owes her, ₹95' })).toBeOnTheScreen();
  });

  it('disables Suspend while the reason is blank', async () => {
    await openAccount(buildAccount());
    await pressButton('Suspend account');

    await enterText('Reason', '  ');
    await advancePastPressGuard();

    expect(screen.getByRole('button', { name: 'Suspend' })).toBeDisabled();
  });

  it('unsuspends the account with a reason', async () => {
    const route = 'DELETE /ops/users/user-1/suspension';
    const server = await openAccount(buildAccount({ status: 'suspended' }), {
      [route]: buildUser(),
    });
    await pressButton('Lift suspension');
    await enterText('Reason', 'Appeal accepted.');

    await pressButton('Restore account');

    await screen.findByText('Ananya Rao can use Vahini again.');
    expect(server.getRequests(route)[0].body).toEqual({ reason: 'Appeal accepted.' });
  });

  it('offers no suspension for an operator', async () => {
    await openAccount(buildAccount({ role: 'ops' }));

    await screen.findByText('No rides yet');

    expect(screen.queryByRole('button', { name: 'Suspend account' })).not.toBeOnTheScreen();
  });

  it('offers suspension for a deleted account', async () => {
    await openAccount(buildAccount({ status: 'deleted' }));

    await pressButton('Suspend account');

    expect(await screen.findByText(/also suspends any account/)).toBeOnTheScreen();
  });

  it('opens the account that registered the number again', async () => {
    const successor = buildAccount({
      id: 'user-2',
      name: 'Anu R',
      suspendedAt: buildTime(-60),
      suspensionReason: 'Abuse',
    });
    await openAccount(
      buildAccount({ status: 'deleted', linkedAccounts: [summarizeAccount(successor)] }),
      {
        'GET /ops/users/user-2': successor,
        'GET /ops/users/user-2/rides': buildPage(),
      },
    );

    await pressButton(/Registered again with this number/);

    expect(await screen.findByText('Abuse')).toBeOnTheScreen();
  });

  it('shows a verified name that differs from the current name', async () => {
    await openAccount(buildAccount({ verifiedName: 'Shobha Naik' }));

    expect(await screen.findByText('Shobha Naik')).toBeOnTheScreen();
  });

  it('upholds an automatic suspension with a reason', async () => {
    const route = 'POST /ops/users/user-1/suspension';
    const account = buildAccount({
      status: 'suspended',
      suspendedAt: buildTime(-60),
      awaitsSuspensionReview: true,
    });
    const server = await openAccount(account, { [route]: buildUser() });
    await pressButton('Keep suspended');
    await enterText('Reason', 'Booked for a man twice.');

    await pressButton('Confirm suspension');

    await screen.findByText('Ananya Rao stays suspended.');
    expect(server.getRequests(route)[0].body).toEqual({ reason: 'Booked for a man twice.' });
  });

  it('clears the account’s sign-in lock', async () => {
    const route = 'POST /ops/sign-in-unlocks';
    const server = await openAccount(buildAccount({ signInLockedUntil: buildTime(600) }), {
      [route]: null,
    });

    await pressButton('Unlock');

    await screen.findByText('She can sign in again.');
    expect(server.getRequests(route)[0].body).toEqual({ phone: '+919000000001' });
  });
});
