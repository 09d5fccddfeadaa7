import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  buildQuote,
  createBookingServer,
  openPlaceSearch,
  openRideOptions,
} from '../../../support/booking';
import { failConnection } from '../../../support/fakeServer';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const DRAGGED_POINT = { lat: 12.961, lng: 77.6387 };
const NEAREST_PLACE = { ...DRAGGED_POINT, label: 'Domlur Club', area: 'Domlur' };

let server;

beforeEach(async () => {
  server = createBookingServer();
  await renderApp({ server });
});

async function dragPin() {
  await screen.findByText('Drag to adjust');
  const region = { latitude: DRAGGED_POINT.lat, longitude: DRAGGED_POINT.lng };
  await fireEventAsync(screen.getByTestId('phone-map'), 'regionChangeComplete', {
    nativeEvent: { region, isGesture: true },
  });
}

async function waitForQuoteRequest() {
  await screen.findByRole('radio', { name: /^Mini/ });
  return server.getRequests('POST /quotes').at(-1).body;
}

it('shows the address of the dragged pin', async () => {
  await pressButton(/12th Main Road/);
  server.setReply('GET /places/nearest', NEAREST_PLACE);

  await dragPin();

  expect(await screen.findByText('Domlur Club')).toBeOnTheScreen();
});

it('asks for the destination after the pickup is confirmed', async () => {
  await pressButton(/12th Main Road/);

  await pressButton('Confirm pickup');

  expect(await screen.findByLabelText('Destination')).toHaveDisplayValue('');
});

it('keeps a pickup confirmed from Home after Back to Home', async () => {
  await pressButton(/12th Main Road/);
  server.setReply('GET /places/nearest', NEAREST_PLACE);
  await dragPin();
  await screen.findByText('Domlur Club');
  await pressButton('Confirm pickup');
  await screen.findByLabelText('Destination');
  await pressButton('Back');

  await pressButton(/^Where to/);

  expect(await screen.findByLabelText('Pickup')).toHaveDisplayValue('Domlur Club');
});

it('quotes again from a pickup that is adjusted after routing failed', async () => {
  server.setReply('POST /quotes', failConnection);
  await openRideOptions();
  await pressButton('Adjust pickup');
  server.setReply('POST /quotes', buildQuote());
  server.setReply('GET /places/nearest', NEAREST_PLACE);
  await dragPin();

  await pressButton('Confirm pickup');

  expect((await waitForQuoteRequest()).pickup).toEqual({ ...DRAGGED_POINT, label: 'Domlur Club' });
});

it('quotes the dragged point when its address cannot be loaded', async () => {
  await openPlaceSearch();
  server.setReply('GET /places/nearest', failConnection);
  await pressButton('Choose on map');
  await dragPin();

  await pressButton('Confirm destination');

  expect((await waitForQuoteRequest()).drop).toEqual({
    ...DRAGGED_POINT,
    label: 'Pinned location',
  });
});
