import { screen, waitFor } from '@testing-library/react-native';

import { offerUpi } from '../../../support/booking';
import { buildPage, buildPayment } from '../../../support/factories/index';
import {
  buildCheckout,
  buildFee,
  buildFeeDetail,
  CHECKOUT_URL,
} from '../../../support/factories/payments';
import { failConnection } from '../../../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const DISPUTE_ROUTE = 'POST /fees/fee-1/dispute';

async function openFees(fees) {
  const server = offerUpi();
  server.setReply('GET /fees', buildPage(fees));
  const app = await renderApp({ server });
  await pressByRole('tab', 'Profile');
  await pressButton('Fees');
  return app;
}

async function sendDispute(text) {
  await pressButton('Dispute');
  await enterText('What happened?', text);
  await pressButton('Send dispute');
}

describe('FeesScreen', () => {
  it('shows the empty state without fees', async () => {
    await openFees([]);

    expect(await screen.findByText('No fees')).toBeOnTheScreen();
  });

  it('opens the checkout of an open fee', async () => {
    const { server, device } = await openFees([buildFeeDetail()]);
    server.setReply('POST /fees/fee-1/payment', buildCheckout());

    await pressButton('Pay ₹30 by UPI');

    await waitFor(() => expect(device.openCheckout).toHaveBeenCalledWith(CHECKOUT_URL));
  });

  it('reports no UPI failure for a cash ride that was not paid', async () => {
    await openFees([
      buildFeeDetail({ kind: 'unpaid_ride', payment: buildPayment({ status: 'failed' }) }),
    ]);
    await screen.findByText('Unpaid ride');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows a fee as paid when the server reports the change', async () => {
    const { server } = await openFees([buildFeeDetail()]);
    await screen.findByText('Open');
    server.setReply('GET /fees', buildPage([buildFeeDetail({ status: 'settled' })]));

    await server.emit({ type: 'data.changed', topic: 'fees' });

    expect(await screen.findByText('Settled')).toBeOnTheScreen();
  });

  it('offers no direct payment of a carried fee', async () => {
    await openFees([buildFeeDetail({ reservedByRideId: 'ride-2' })]);

    expect(await screen.findByText(/Included in the total/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pay ₹30 by UPI' })).toBeNull();
  });

  it('confirms a dispute that waives the fee immediately', async () => {
    const { server } = await openFees([buildFeeDetail({ restsOnDistantArrival: true })]);
    server.setReply(DISPUTE_ROUTE, buildFee({ status: 'waived' }));

    await sendDispute('She never came.');

    expect(await screen.findByText('The fee has been waived.')).toBeOnTheScreen();
  });

  it('keeps the text of a dispute that was not sent', async () => {
    const { server } = await openFees([buildFeeDetail()]);
    server.setReply(DISPUTE_ROUTE, failConnection);

    await sendDispute('She never came.');
    await screen.findByRole('alert');

    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('She never came.');
  });
});
