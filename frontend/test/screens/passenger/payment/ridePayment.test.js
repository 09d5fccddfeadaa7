import { screen, waitFor } from '@testing-library/react-native';

import { offerUpi } from '../../../support/booking';
import { buildCompletedRide, buildPage, buildTime } from '../../../support/factories/index';
import {
  buildCheckout,
  buildFee,
  buildUpiRide,
  CHECKOUT_URL,
} from '../../../support/factories/payments';
import { failConnection } from '../../../support/fakeServer';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const METHOD_ROUTE = 'PUT /rides/ride-1/payment-method';

async function renderPayment(ride, device) {
  const server = offerUpi();
  server.setReply('POST /payments', buildCheckout());
  const app = await renderApp({ server, ride, device });
  await screen.findByText('You’ve arrived');
  return app;
}

describe('paying for a ride', () => {
  it('opens the checkout link in a UPI app', async () => {
    const { device } = await renderPayment(buildUpiRide());

    await pressButton('Pay ₹125 by UPI');

    await waitFor(() => expect(device.openCheckout).toHaveBeenCalledWith(CHECKOUT_URL));
  });

  it('shows an error when no UPI app is installed', async () => {
    await renderPayment(buildUpiRide(), { openCheckout: jest.fn().mockRejectedValue(new Error()) });

    await pressButton('Pay ₹125 by UPI');

    expect(await screen.findByRole('alert', { name: /couldn’t open a UPI app/ })).toBeOnTheScreen();
  });

  it('does not suggest that money moved when the checkout gets no response', async () => {
    const { server } = await renderPayment(buildUpiRide());
    server.setReply('POST /payments', failConnection);

    await pressButton('Pay ₹125 by UPI');

    expect(await screen.findByRole('alert', { name: /reach Vahini\. Check/ })).toBeOnTheScreen();
  });

  it('hides the error of a switch to cash whose response was lost', async () => {
    const { server } = await renderPayment(buildUpiRide());
    server.setReply(METHOD_ROUTE, failConnection);
    await pressButton('Pay in cash');
    await screen.findByText(/couldn’t confirm/);

    await server.updateRide(buildCompletedRide({ version: 9 }));

    await screen.findByRole('button', { name: 'Pay driver ₹125' });
    expect(screen.queryByText(/couldn’t confirm/)).toBeNull();
  });

  it('shows the confirmation that the server sends', async () => {
    const { server } = await renderPayment(buildUpiRide({ expiresAt: buildTime(300) }));

    await server.updateRide(buildUpiRide({ status: 'paid' }));

    expect(await screen.findByText('Payment received. Thank you.')).toBeOnTheScreen();
  });

  it('allows leaving the screen while the confirmation is pending', async () => {
    await renderPayment(buildUpiRide({ expiresAt: buildTime(300) }));

    await pressButton('Don’t wait');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('navigates from Home back to Pay when a pending payment fails', async () => {
    const { server } = await renderPayment(buildUpiRide({ expiresAt: buildTime(300) }));
    await pressButton('Don’t wait');
    const failedRide = buildUpiRide({ status: 'failed' });
    server.setReply('GET /rides', buildPage([failedRide]));
    await server.updateRide(failedRide);

    await pressButton('Pay now');

    expect(await screen.findByRole('button', { name: 'Try UPI again' })).toBeOnTheScreen();
  });

  it('shows the reduced total when a carried fee is waived', async () => {
    const carriedFee = { carriedFee: 30, carriedFeeSince: buildTime(), totalAmount: 155 };
    const { server } = await renderPayment(buildCompletedRide(carriedFee));

    await server.updateRide(buildCompletedRide({ version: 6 }));

    expect(await screen.findByText('The total fell from ₹155 to ₹125.')).toBeOnTheScreen();
  });

  it('starts another checkout when a failed payment is retried', async () => {
    const { server } = await renderPayment(buildUpiRide({ status: 'failed' }));

    await pressButton('Try UPI again');

    await waitFor(() => expect(server.getRequests('POST /payments')).toHaveLength(1));
  });

  it('switches from cash to UPI', async () => {
    const { server } = await renderPayment(buildCompletedRide());
    server.setReply(METHOD_ROUTE, buildUpiRide());

    await pressButton('Pay by UPI');
    await screen.findByRole('button', { name: 'Pay ₹125 by UPI' });

    expect(server.getRequests(METHOD_ROUTE)[0].body).toEqual({ paymentMethod: 'digital' });
  });

  it('offers no UPI when the server accepts only cash', async () => {
    await renderApp({ ride: buildCompletedRide() });
    await screen.findByText('You’ve arrived');

    expect(screen.queryByRole('button', { name: 'Pay by UPI' })).toBeNull();
  });

  it('explains that an unpaid total has become a fee', async () => {
    await renderPayment(
      buildCompletedRide({ fee: buildFee({ kind: 'unpaid_ride', amount: 125 }) }),
    );

    expect(screen.getByRole('alert', { name: /₹125 is now an open fee/ })).toBeOnTheScreen();
  });

  it('lists a carried fee as its own line', async () => {
    await renderPayment(
      buildCompletedRide({ carriedFee: 30, carriedFeeSince: '2027-01-08T10:00:00Z' }),
    );

    expect(screen.getByText('Fee carried from 8 Jan')).toBeOnTheScreen();
  });
});
