import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions } from 'react-native';
import MapView, { MapMarker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { MapProvider } from '../../../src/components/map/MapContext';
import { DropMarker, VehicleMarker } from '../../../src/components/map/markers';
import { RideMap } from '../../../src/components/map/RideMap';
import { PhoneMap } from '../../../src/device/PhoneMap';
import { DROP, PICKUP } from '../../support/factories/index';
import { advanceTime } from '../../support/timers';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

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

  it('does not refit the camera on a render with equal points', () => {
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

describe('the vehicle on the phone’s map', () => {
  const buildMapWithVehicle = (lat) => <RideMap vehicle={{ lat, lng: 77.6 }} />;
  const getMarkerLatitude = () => screen.UNSAFE_getByType(MapMarker).props.coordinate.latitude;

  beforeEach(() => useReducedMotion.mockReturnValue(false));

  it('is not animated to its first position', () => {
    renderReadyMap(buildMapWithVehicle(12.91));

    expect(animateMarker).not.toHaveBeenCalled();
  });

  it('is animated to its next position over 0.8 s', () => {
    renderReadyMap(buildMapWithVehicle(12.91));

    screen.rerender(buildMapWithVehicle(12.92));

    expect(animateMarker).toHaveBeenCalledWith({ latitude: 12.92, longitude: 77.6 }, 800);
    expect(getMarkerLatitude()).toBe(12.91);
  });

  it('has the new coordinate after the animation', async () => {
    renderReadyMap(buildMapWithVehicle(12.91));
    screen.rerender(buildMapWithVehicle(12.92));

    await advanceTime(900);

    expect(getMarkerLatitude()).toBe(12.92);
  });

  it('starts no animation while another is running', () => {
    renderReadyMap(buildMapWithVehicle(12.91));
    screen.rerender(buildMapWithVehicle(12.92));

    screen.rerender(buildMapWithVehicle(12.93));

    expect(animateMarker).toHaveBeenCalledTimes(1);
  });

  it('is animated to a position that arrived during an animation', async () => {
    renderReadyMap(buildMapWithVehicle(12.91));
    screen.rerender(buildMapWithVehicle(12.92));
    screen.rerender(buildMapWithVehicle(12.93));

    await advanceTime(900);

    expect(animateMarker).toHaveBeenLastCalledWith({ latitude: 12.93, longitude: 77.6 }, 800);
  });

  it('moves without animation when reduced motion is enabled', () => {
    useReducedMotion.mockReturnValue(true);
    renderReadyMap(buildMapWithVehicle(12.91));

    screen.rerender(buildMapWithVehicle(12.92));

    expect(animateMarker).not.toHaveBeenCalled();
    expect(getMarkerLatitude()).toBe(12.92);
  });
});

describe('the label of a stop', () => {
  const NORTH_OF_DROP = { lat: 12.95, lng: DROP.lng };
  const SOUTH_OF_DROP = { lat: 12.92, lng: DROP.lng };

  it.each([
    ['below it for a vehicle to the north', NORTH_OF_DROP, true],
    ['above it for a vehicle to the south', SOUTH_OF_DROP, false],
  ])('is drawn %s', (_description, vehicle, isLabelBelow) => {
    renderReadyMap(<RideMap drop={DROP} vehicle={vehicle} />);

    expect(screen.UNSAFE_getByType(DropMarker).props.isLabelBelow).toBe(isLabelBelow);
  });

  it('is drawn below it when the other stop is to the north', () => {
    renderReadyMap(<RideMap pickup={PICKUP} drop={DROP} />);

    expect(screen.UNSAFE_getByType(DropMarker).props.isLabelBelow).toBe(true);
  });

  it('is omitted on a short map with a vehicle', () => {
    const bottomInset = Dimensions.get('window').height - 200;

    renderReadyMap(<RideMap drop={DROP} vehicle={NORTH_OF_DROP} bottomInset={bottomInset} />);

    expect(screen.queryByText('Forum Mall')).not.toBeOnTheScreen();
  });
});

describe('the label of the vehicle', () => {
  it.each([
    ['below it in the upper half of the map', PICKUP, true],
    ['above it in the lower half of the map', DROP, false],
  ])('is drawn %s', (_description, vehicle, isLabelBelow) => {
    renderReadyMap(<RideMap fitTo={[PICKUP, DROP]} vehicle={vehicle} />);

    expect(screen.UNSAFE_getByType(VehicleMarker).props.isLabelBelow).toBe(isLabelBelow);
  });
});
