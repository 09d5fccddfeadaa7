import { act, fireEvent, screen } from '@testing-library/react-native';

import { showToast } from '../../src/stores/toastStore';
import { renderApp } from '../support/renderApp';
import { advanceTime } from '../support/timers';

async function renderHomeWithToast(toast) {
  await renderApp();
  await screen.findByRole('button', { name: 'Where to?' });
  act(() => showToast(toast));
}

function touchScreen() {
  fireEvent(screen.getByRole('button', { name: 'Where to?' }), 'touchStart');
}

describe('a toast', () => {
  it('hides after 3 seconds', async () => {
    await renderHomeWithToast({ message: 'Place saved' });

    await advanceTime(3000);

    expect(screen.queryByText('Place saved')).not.toBeOnTheScreen();
  });

  it('hides at the next touch', async () => {
    await renderHomeWithToast({ message: 'Place saved' });

    touchScreen();

    expect(screen.queryByText('Place saved')).not.toBeOnTheScreen();
  });

  it('stays after a touch if it reports an error', async () => {
    await renderHomeWithToast({ message: 'That wasn’t sent', tone: 'error' });

    touchScreen();

    expect(screen.getByText('That wasn’t sent')).toBeOnTheScreen();
  });
});
