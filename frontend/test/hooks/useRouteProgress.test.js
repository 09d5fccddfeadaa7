import polyline from '@mapbox/polyline';
import { renderHook } from '@testing-library/react-native';

import { useRouteProgress } from '../../src/hooks/ride/useRouteProgress';
import { DROP, PICKUP } from '../support/factories/index';

const RIDE = { status: 'in_trip', routePolyline: '_p~iF~ps|U_ulLnnqC', distanceM: 1, durationS: 1 };

describe('useRouteProgress', () => {
  it('does not decode the route again for a new position', () => {
    const decode = jest.spyOn(polyline, 'decode');
    const { rerender } = renderHook((position) => useRouteProgress(RIDE, position), {
      initialProps: PICKUP,
    });

    rerender(DROP);

    expect(decode).toHaveBeenCalledTimes(1);
  });
});
