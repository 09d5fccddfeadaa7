import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { MapProvider } from '../../../src/components/map/MapContext';
import { RideMap } from '../../../src/components/map/RideMap';
import { PhoneMap } from '../../../src/device/PhoneMap';
import { setAppState } from '../../support/appState';
import { fitToCoordinates, redrawMarker } from './androidMapModel';

jest.mock('react-native-maps', () => {
  const { MapView, Marker, Polyline } = require('./androidMapModel');
  return { __esModule: true, default: MapView, Marker, Polyline };
});

const START = { lat: 1, lng: 77 };
const FIRST_END = { lat: 2, lng: 77 };
const SECOND_END = { lat: 3, lng: 77 };
const SAFE_AREA = { top: 59, right: 0, bottom: 34, left: 0 };
const DRAGGED_REGION = { latitude: 13, longitude: 78, latitudeDelta: 2, longitudeDelta: 4 };

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={SAFE_AREA}>
      <MapProvider value={PhoneMap}>{children}</MapProvider>
    </SafeAreaInsetsContext>
  );
}

const getMap = () => screen.getByTestId('phone-map');
const getNativeMap = () => getMap().props.nativeMap;
const listDrawnFeatures = () => getNativeMap().listDrawnFeatures();

function renderReadyMap(element) {
  render(element, { wrapper: Providers });
  fireEvent(getMap(), 'mapReady');
}

function reattachMap() {
  getNativeMap().attach();
  fireEvent(getMap(), 'mapReady');
}

function dragMap() {
  fireEvent(getMap(), 'regionChangeComplete', DRAGGED_REGION, { isGesture: true });
}

async function changeAppState(appState) {
  getNativeMap().isPaused = appState === 'background';
  await act(() => setAppState(appState));
}

function mockPlatform(platformName) {
  let replacement;
  beforeEach(() => {
    replacement = jest.replaceProperty(Platform, 'OS', platformName);
  });
  afterEach(() => replacement.restore());
}

describe('the Android map’s children', () => {
  mockPlatform('android');

  it('retain a marker when a route is inserted before it', () => {
    renderReadyMap(<RideMap pickup={START} />);

    screen.rerender(<RideMap pickup={START} route={[START, FIRST_END]} />);

    expect(getNativeMap().features.map(({ description }) => description)).toEqual([
      'line to 2',
      'line to 2',
      'marker at 1',
    ]);
  });

  it('omit a route that was removed while the map was detached', () => {
    renderReadyMap(<RideMap pickup={START} route={[START, FIRST_END]} />);
    getNativeMap().detach();
    screen.rerender(<RideMap pickup={START} />);

    reattachMap();

    expect(listDrawnFeatures()).toEqual(['marker at 1']);
  });

  it('show the current route, not the first, after the map is attached again', () => {
    renderReadyMap(<RideMap route={[START, FIRST_END]} />);
    screen.rerender(<RideMap route={[START, SECOND_END]} />);
    getNativeMap().detach();

    reattachMap();

    expect(listDrawnFeatures()).toEqual(['line to 3', 'line to 3']);
  });

  it('allow removal of a marker that was added in the background', async () => {
    renderReadyMap(<RideMap />);
    await changeAppState('background');
    screen.rerender(<RideMap pickup={START} />);
    await changeAppState('active');

    screen.rerender(<RideMap drop={FIRST_END} />);

    expect(listDrawnFeatures()).toEqual(['marker at 2']);
  });
});

describe('a dragged camera', () => {
  const DRAGGED_CORNERS = [
    { latitude: 12, longitude: 76 },
    { latitude: 14, longitude: 80 },
  ];
  mockPlatform('android');

  it('is restored on the map that replaces a reattached one', () => {
    renderReadyMap(<RideMap fitTo={[START]} />);
    dragMap();
    reattachMap();

    fireEvent(getMap(), 'mapReady');

    expect(fitToCoordinates.mock.lastCall[0]).toEqual(DRAGGED_CORNERS);
  });

  it('is kept when the sheet changes height', () => {
    renderReadyMap(<RideMap fitTo={[START]} bottomInset={300} />);
    dragMap();

    screen.rerender(<RideMap fitTo={[START]} bottomInset={320} />);

    expect(fitToCoordinates.mock.lastCall[0]).toEqual(DRAGGED_CORNERS);
  });
});

describe('a marker’s bitmap', () => {
  const VEHICLE = { ...START, heading: 90 };

  it('is not redrawn for a ping that only moves the vehicle', () => {
    renderReadyMap(<RideMap drop={SECOND_END} vehicle={VEHICLE} />);
    redrawMarker.mockClear();

    screen.rerender(<RideMap drop={SECOND_END} vehicle={{ ...VEHICLE, lng: 77.001 }} />);

    expect(redrawMarker).not.toHaveBeenCalled();
  });

  it('is redrawn when the heading changes', () => {
    renderReadyMap(<RideMap drop={SECOND_END} vehicle={VEHICLE} />);
    redrawMarker.mockClear();

    screen.rerender(<RideMap drop={SECOND_END} vehicle={{ ...VEHICLE, heading: 180 }} />);

    expect(redrawMarker).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['ios', 325],
  ['android', 300],
])('the pin’s map on %s', (platformName, expectedPadding) => {
  mockPlatform(platformName);

  it(`has ${expectedPadding} points of bottom padding above a sheet of 300`, () => {
    renderReadyMap(<RideMap bottomInset={300} onCenterChange={jest.fn()} />);

    expect(getMap().props.mapPadding.bottom).toBe(expectedPadding);
  });

  it('reports the centre after a double tap zooms it', () => {
    const onCenterChange = jest.fn();
    renderReadyMap(<RideMap onCenterChange={onCenterChange} />);

    fireEvent(getMap(), 'doublePress');
    fireEvent(getMap(), 'regionChangeComplete', DRAGGED_REGION, { isGesture: false });

    expect(onCenterChange).toHaveBeenCalledWith({ lat: 13, lng: 78 });
  });
});
