import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildAssignedRide, buildCompletedRide } from '../support/factories/index';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { acceptSos, raiseSos } from '../support/sos';

async function renderCrashedRide() {
  const MapView = jest.fn(() => {
    throw new Error('MapView failed to render');
  });
  const ride = buildAssignedRide({ code: '4821' });
  const { server } = await renderApp({ ride, device: { MapView } });
  await screen.findByText('This screen stopped working');
  return { server, MapView };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

describe('a ride screen that fails to render', () => {
  it('keeps the ride code visible', async () => {
    await renderCrashedRide();

    expect(screen.getByLabelText(/^Ride code 4 8 2 1/)).toBeOnTheScreen();
  });

  it('is reported to the server', async () => {
    const { server } = await renderCrashedRide();

    expect(server.getRequests('POST /client-errors')).toHaveLength(1);
  });

  it('keeps the plate visible', async () => {
    await renderCrashedRide();

    expect(screen.getByText('KA 01 AB 1234')).toBeOnTheScreen();
  });

  it('keeps SOS working', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const { server } = await renderCrashedRide();
    acceptSos(server);

    await raiseSos();

    expect(await screen.findByText('Waiting for someone to see it')).toBeOnTheScreen();
  });

  it('renders again on a retry', async () => {
    const { MapView } = await renderCrashedRide();
    MapView.mockImplementation(() => null);

    await pressButton('Try again');

    expect(await screen.findByText('Lakshmi Devi')).toBeOnTheScreen();
  });

  it('is replaced by the screen of the next status', async () => {
    const { server } = await renderCrashedRide();
    await server.waitForSocket();

    await server.updateRide(buildCompletedRide());

    expect(await screen.findByText('You’ve arrived')).toBeOnTheScreen();
  });
});
