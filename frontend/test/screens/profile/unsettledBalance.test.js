import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import { buildBalance } from '../../support/factories/earnings';
import { pressButton, pressByRole } from '../../support/interactions';

async function openDeletion(balance) {
  await renderDriverApp({ replies: { 'GET /driver/balance': buildBalance(balance) } });
  await pressByRole('tab', 'Profile');
  await pressButton('Delete account');
}

describe('a driver’s balance on Delete account', () => {
  it.each([
    [690, /^Vahini owes you ₹690\. Deleting your account doesn’t settle this/],
    [-16, /^You owe Vahini ₹16\./],
  ])('warns of a balance of %d', async (balance, message) => {
    await openDeletion(balance);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('omits a balance of 0', async () => {
    await openDeletion(0);

    await screen.findByRole('button', { name: 'Delete my account', busy: false });
    expect(screen.queryByText('See statement')).toBeNull();
  });
});
