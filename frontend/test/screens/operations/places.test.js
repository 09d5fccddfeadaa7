import { screen } from '@testing-library/react-native';

import { buildPage, buildTime } from '../../support/factories/index';
import { ErrorReply } from '../../support/fakeServer';
import { enterText, pressButton } from '../../support/interactions';
import { renderConsole } from '../../support/operations';

const ADD_ROUTE = 'POST /ops/places';
const GATE = {
  id: 'place-1',
  name: 'Zinnia Gate',
  area: 'Koramangala',
  lat: 12.9385,
  lng: 77.6305,
  addedAt: buildTime(-600),
};

async function openPlaces(replies) {
  const server = await renderConsole({ 'GET /ops/places': buildPage(), ...replies });
  await pressButton('Manage');
  await pressButton(/Places/);
  return server;
}

async function submitPlace(name) {
  await pressButton('Add a place');
  await pressButton('Use this spot');
  await enterText('Place name', name);
  await pressButton('Save place');
}

describe('added places', () => {
  it('lists a place after it is saved', async () => {
    const server = await openPlaces({ [ADD_ROUTE]: GATE });
    await screen.findByText('No places added yet');
    server.setReply('GET /ops/places', buildPage([GATE]));

    await submitPlace('Zinnia Gate');

    expect(await screen.findByRole('button', { name: 'Remove Zinnia Gate' })).toBeOnTheScreen();
  });

  it('asks for a name when it is blank', async () => {
    await openPlaces();

    await submitPlace(' ');

    expect(await screen.findByText('Enter a name with letters or numbers.')).toBeOnTheScreen();
  });

  it('keeps a name that the server refuses', async () => {
    await openPlaces({ [ADD_ROUTE]: new ErrorReply(422, 'invalid_input') });

    await submitPlace('...');

    await screen.findByText('Enter a name with letters or numbers.');
    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('...');
  });

  it('removes a place after a confirmation', async () => {
    const route = 'DELETE /ops/places/place-1';
    const server = await openPlaces({ 'GET /ops/places': buildPage([GATE]), [route]: null });

    await pressButton('Remove Zinnia Gate');
    await pressButton('Remove place');

    await screen.findByText('Place removed.');
    expect(server.getRequests(route)).toHaveLength(1);
  });
});
