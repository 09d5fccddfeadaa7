import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/booking';
import { renderDriverApp } from '../../support/driver';
import { buildCompletedRide, buildPayment } from '../../support/factories';
import { failConnection } from '../../support/fakeServer';

const CONFIRMATION_ROUTE = 'POST /rides/ride-1/cash-confirmation';

function renderCollect(reply) {
  return renderDriverApp({ ride: buildCompletedRide(), replies: { [CONFIRMATION_ROUTE]: reply } });
}

describe('collect', () => {
  it('returns to Home once she confirms the cash', async () => {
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
