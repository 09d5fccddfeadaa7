import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import {
  buildCompletedRide,
  buildOffer,
  buildPayment,
  buildTime,
} from '../../support/factories/index';
import { buildFee, buildUpiRide } from '../../support/factories/payments';
import { failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';

const CONFIRMATION_ROUTE = 'POST /rides/ride-1/cash-confirmation';

function renderCollect(reply) {
  return renderDriverApp({ ride: buildCompletedRide(), replies: { [CONFIRMATION_ROUTE]: reply } });
}

describe('collect', () => {
  it('returns to Home after the driver confirms the cash', async () => {
    await renderCollect(
      buildCompletedRide({ version: 6, payment: buildPayment({ status: 'paid' }) }),
    );

    await pressButton('I received ₹125');

    expect(await screen.findByText('You’re online')).toBeOnTheScreen();
  });

  it('keeps the amount on screen when the confirmation fails', async () => {
    await renderCollect(failConnection);

    await pressButton('I received ₹125');

    expect(await screen.findByRole('alert', { name: /We can’t reach Vahini/ })).toBeOnTheScreen();
    expect(screen.getByText('Collect cash from Ananya')).toBeOnTheScreen();
  });
});

describe('a UPI payment', () => {
  it('shows the pending status', async () => {
    await renderDriverApp({ ride: buildUpiRide({ expiresAt: buildTime(300) }) });

    expect(await screen.findByText('Waiting for Ananya’s UPI payment')).toBeOnTheScreen();
  });

  it('is replaced by cash once the driver confirms it', async () => {
    const paidRide = buildCompletedRide({ version: 6, payment: buildPayment({ status: 'paid' }) });
    await renderDriverApp({ ride: buildUpiRide(), replies: { [CONFIRMATION_ROUTE]: paidRide } });
    await pressButton('She paid in cash');

    await pressButton('I received ₹125');

    expect(await screen.findByText('You’re online')).toBeOnTheScreen();
  });

  it('closes the cash confirmation when the UPI payment succeeds', async () => {
    const { server } = await renderDriverApp({ ride: buildUpiRide() });
    await pressButton('She paid in cash');

    await server.updateRide(buildUpiRide({ status: 'paid' }));
    await screen.findByText('Ananya has paid');

    expect(screen.queryByText('Ananya paid in cash?')).toBeNull();
  });

  it('instructs the driver not to collect cash once it is confirmed', async () => {
    const { server } = await renderDriverApp({ ride: buildUpiRide() });

    await server.updateRide(buildUpiRide({ status: 'paid' }));

    expect(await screen.findByText(/Don’t collect cash/)).toBeOnTheScreen();
  });

  it('does not hide a new offer behind its confirmation', async () => {
    const { server } = await renderDriverApp({ ride: buildUpiRide() });
    await server.updateRide(buildUpiRide({ status: 'paid' }));
    await screen.findByText('Ananya has paid');

    await server.emit({ type: 'offer', ...buildOffer({ rideId: 'ride-2' }) });

    expect(await screen.findByText('New request')).toBeOnTheScreen();
  });
});

describe('Not paid', () => {
  async function reportNonPayment(reply) {
    await renderDriverApp({
      ride: buildCompletedRide(),
      replies: { 'POST /rides/ride-1/non-payment': reply },
    });
    await pressButton('Not paid');
    await pressButton('Yes, she hasn’t paid');
  }

  it('returns to Home after confirmation', async () => {
    await reportNonPayment(
      buildCompletedRide({ version: 6, fee: buildFee({ kind: 'unpaid_ride' }) }),
    );

    expect(await screen.findByText('You’re online')).toBeOnTheScreen();
  });

  it('keeps the confirmation open when the request fails', async () => {
    await reportNonPayment(failConnection);

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByText('Ananya hasn’t paid?')).toBeOnTheScreen();
  });
});
