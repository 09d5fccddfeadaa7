import { screen } from '@testing-library/react-native';

import * as textModule from '../../../../src/components/ui/Text';
import {
  buildAssignedRide,
  buildStartedRide,
  buildTime,
  PICKUP,
} from '../../../support/factories/index';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

const textSpy = jest.spyOn(textModule, 'Text');

function listRenderedTexts() {
  return textSpy.mock.calls.map(([props]) => props.children);
}

async function renderRide(ride) {
  const MapView = jest.fn(() => null);
  const { server } = await renderApp({ ride, device: { MapView } });
  await screen.findByText('Lakshmi Devi');
  await advanceTime(1000);
  textSpy.mockClear();
  return { server, MapView };
}

function emitPing(server, point) {
  return server.emit({
    type: 'driver.ping',
    rideId: 'ride-1',
    heading: 180,
    at: buildTime(1),
    ...point,
  });
}

describe('a driver ping', () => {
  it('moves the vehicle on the map', async () => {
    const { server, MapView } = await renderRide(buildAssignedRide());

    await emitPing(server, { lat: 12.9809, lng: 77.6412 });

    const [{ markers }] = MapView.mock.lastCall;
    expect(markers.at(-1)).toMatchObject({ id: 'vehicle', point: { lat: 12.9809 } });
  });

  it('renders no text but the arrival time before the pickup', async () => {
    const { server } = await renderRide(buildAssignedRide());

    await emitPing(server, { lat: 12.9809, lng: 77.6412 });

    expect(listRenderedTexts()).toEqual(['Lakshmi is 3\u00A0min away']);
  });

  it('renders no text but the progress during the trip', async () => {
    const { server } = await renderRide(buildStartedRide());

    await emitPing(server, { lat: 12.9495, lng: 77.62326 });

    expect(listRenderedTexts()).toEqual([
      '6 min',
      expect.stringMatching(/^\d+:\d\d/),
      'to Forum Mall',
      '2.0 km left',
    ]);
  });

  it('does not refit the camera for GPS jitter at the pickup', async () => {
    const driverPosition = { lat: PICKUP.lat, lng: PICKUP.lng, heading: 0, at: buildTime() };
    const { server, MapView } = await renderRide(
      buildAssignedRide({ status: 'arrived', driverPosition }),
    );
    const [{ viewport }] = MapView.mock.lastCall;

    await emitPing(server, { lat: PICKUP.lat + 0.0002, lng: PICKUP.lng });

    expect(MapView.mock.lastCall[0].viewport).toBe(viewport);
  });
});
