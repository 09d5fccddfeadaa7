import { screen } from '@testing-library/react-native';

import { createBookingServer } from '../../support/booking';
import { buildSavedPlace } from '../../support/factories/index';
import { ErrorReply } from '../../support/fakeServer';
import { enterText, pressButton } from '../../support/interactions';
import { openProfile } from '../../support/profile';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'place-1' }));

const SAVE_ROUTE = 'PUT /me/saved-places/place-1';

let server;

beforeEach(() => {
  server = createBookingServer();
});

async function searchAddress() {
  await enterText('Address', 'forum');
  await pressButton(/Forum Mall/);
}

async function enterPlaceName(name) {
  await openProfile({ server });
  await pressButton(/Add a place/);
  await searchAddress();
  await enterText('Name', name);
}

describe('saved places', () => {
  beforeEach(() => {
    server.setReply(SAVE_ROUTE, ({ body }) => {
      const savedPlace = buildSavedPlace({
        ...body,
        place: { ...body.place, area: 'Indiranagar' },
      });
      server.setReply('GET /me/saved-places', [savedPlace]);
      return savedPlace;
    });
  });

  it('lists a place that was saved from a search result', async () => {
    await enterPlaceName('Gym');

    await pressButton('Save place');

    expect(await screen.findByRole('button', { name: /Gym/ })).toHaveTextContent(/Forum Mall/);
  });

  it('saves the point under the pin', async () => {
    await openProfile({ server });

    await pressButton(/Add work/);
    await pressButton(/Choose on map/);
    await pressButton('Use this spot');
    await pressButton('Save place');

    await screen.findByText('Place saved');
    expect(server.getRequests(SAVE_ROUTE)[0].body).toMatchObject({
      kind: 'work',
      place: { label: '12th Main Road' },
    });
  });

  it('asks for the name of a place that is not home or work', async () => {
    await openProfile({ server });

    await pressButton(/Add a place/);
    await searchAddress();
    await pressButton('Save place');

    expect(screen.getByText('Give this place a name.')).toBeOnTheScreen();
  });

  it('shows the limit when the saved place count exceeds it', async () => {
    server.setReply(SAVE_ROUTE, new ErrorReply(409, 'limit_reached', { limit: 20 }));
    await openProfile({ server });

    await pressButton(/Add home/);
    await searchAddress();
    await pressButton('Save place');

    expect(await screen.findByText(/You can save up to 20 places/)).toBeOnTheScreen();
  });

  it('removes a place after confirmation', async () => {
    server.setReply('GET /me/saved-places', [buildSavedPlace()]);
    server.setReply('DELETE /me/saved-places/place-1', () =>
      server.setReply('GET /me/saved-places', []),
    );
    await openProfile({ server });

    await pressButton(/Forum Mall/);
    await pressButton('Remove place');
    await pressButton('Yes, remove it');

    expect(await screen.findByRole('button', { name: /Add home/ })).toBeOnTheScreen();
  });

  it('requires confirmation before Back discards a typed name', async () => {
    await enterPlaceName('Gym');

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('requires confirmation before Back discards a changed address', async () => {
    const place = { lat: 12.9763, lng: 77.5929, label: 'Cubbon Park', area: 'Kasturba Road' };
    server.setReply('GET /me/saved-places', [buildSavedPlace({ place })]);
    await openProfile({ server });
    await pressButton(/Cubbon Park/);
    await pressButton('Change');
    await searchAddress();

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('requires confirmation before Back discards the address of a new place', async () => {
    await openProfile({ server });
    await pressButton(/Add home/);
    await searchAddress();

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('closes an unchanged place without confirmation', async () => {
    server.setReply('GET /me/saved-places', [buildSavedPlace()]);
    await openProfile({ server });
    await pressButton(/Forum Mall/);

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Saved places' })).toBeOnTheScreen();
  });

  it('returns to Profile after the discard confirmation', async () => {
    await enterPlaceName('Gym');
    await pressButton('Back');

    await pressButton('Yes, leave');

    expect(await screen.findByRole('heading', { name: 'Saved places' })).toBeOnTheScreen();
  });
});
