import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import { buildDriverProfile } from '../../support/factories/index';
import { failConnection } from '../../support/fakeServer';
import { pressByRole } from '../../support/interactions';

const SWITCH_NAME = 'Rides with a male companion';

async function optOut(reply) {
  await renderDriverApp({ replies: { 'PUT /driver/preferences': reply } });
  await pressByRole('tab', 'Profile');
  await pressByRole('switch', SWITCH_NAME);
}

describe('male companion preference', () => {
  it('saves the opt-out', async () => {
    await optOut(({ body }) => buildDriverProfile(body));

    expect(await screen.findByText(/You get no requests that say a man/)).toBeOnTheScreen();
  });

  it('stays on when the opt-out is unconfirmed', async () => {
    await optOut(failConnection);

    await screen.findByText(/couldn’t confirm/);
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked();
  });
});
