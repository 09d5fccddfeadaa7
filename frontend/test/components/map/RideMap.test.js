import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView, { MapMarker } from 'react-native-maps';

import { MapProvider } from '../../../src/components/map/MapContext';
import { RideMap } from '../../../src/components/map/RideMap';
import { PhoneMap } from '../../../src/device/PhoneMap';
import { DROP, PICKUP } from '../../support/factories';

const REGION = { latitude: 12.95, longitude: 77.62 };

const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates').mockReturnValue();
const animateMarker = jest
  .spyOn(MapMarker.prototype, 'animateMarkerToCoordinate')
  .mockReturnValue();

function PhoneMapProvider({ children }) {
  return <MapProvider value={PhoneMap}>{children}</MapProvider>;
}

function fireMapEvent(name, ...eventData) {
  fireEvent(screen.getByTestId('phone-map'), name, ...eventData);
}

function renderReadyMap(element) {
  render(element, { wrapper: PhoneMapProvider });
  fireMapEvent('mapReady', { nativeEvent: {} });
}

function completeRegionChange() {
  fireMapEvent('regionChangeComplete', { nativeEvent: { region: REGION } });
}

describe('RideMap on the phone', () => {
  it('fits the camera to the bounds of its points', () => {
    renderReadyMap(<RideMap fitTo={[PICKUP, DROP]} />);

    expect(fitToCoordinates.mock.lastCall[0]).toEqual([
      { latitude: 12.9346, longitude: 77.6113 },
      { latitude: 12.9719, longitude: 77.6412 },
    ]);
  });

  it('leaves the camera alone when it renders again with equal points', () => {
    renderReadyMap(<RideMap fitTo={[PICKUP]} />);

    screen.rerender(<RideMap fitTo={[{ ...PICKUP }]} />);

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('fits the camera again on recenter()', () => {
    const ref = createRef();
    renderReadyMap(<RideMap ref={ref} fitTo={[PICKUP]} />);

    act(() => ref.current.recenter());

    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  it('glides the vehicle to its next position over 5 s', () => {
    renderReadyMap(<RideMap vehicle={{ lat: PICKUP.lat, lng: PICKUP.lng }} />);

    screen.rerender(<RideMap vehicle={{ lat: DROP.lat, lng: DROP.lng }} />);

    expect(animateMarker).toHaveBeenLastCalledWith({ latitude: 12.9346, longitude: 77.6113 }, 5000);
  });

  it('reports the centre after a drag', () => {
    const onCenterChange = jest.fn();
    renderReadyMap(<RideMap onCenterChange={onCenterChange} />);

    fireMapEvent('panDrag', { nativeEvent: {} });
    completeRegionChange();

    expect(onCenterChange).toHaveBeenCalledWith({ lat: 12.95, lng: 77.62 });
  });

  it('does not report a move that the app made', () => {
    const onCenterChange = jest.fn();
    renderReadyMap(<RideMap onCenterChange={onCenterChange} />);

    completeRegionChange();

    expect(onCenterChange).not.toHaveBeenCalled();
  });
});
