import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { advanceTime } from '../support/timers';

describe('after a button has closed a sheet', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Pickup time: Now');
    await pressButton('Set pickup time');
  });

  it('covers the controls below for 299 ms', async () => {
    await advanceTime(299);

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  it('uncovers them after 300 ms', async () => {
    await advanceTime(300);

    expect(screen.queryByTestId('double-tap-guard')).toBeNull();
  });
});
