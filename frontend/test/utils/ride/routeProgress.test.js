import { calculateRouteProgress } from '../../../src/utils/ride/routeProgress';

const START = { lat: 0, lng: 0 };
const MIDPOINT = { lat: 0, lng: 0.02 };
const END = { lat: 0, lng: 0.04 };
const ROUTE = { points: [START, MIDPOINT, END], distanceM: 6000, durationS: 1200 };

describe('calculateRouteProgress', () => {
  it('splits the route at the vehicle', () => {
    const position = { lat: 0, lng: 0.01 };

    expect(calculateRouteProgress(ROUTE, position)).toMatchObject({
      travelledRoute: [START, position],
      remainingRoute: [position, MIDPOINT, END],
    });
  });

  it('scales the road distance and duration by the remaining share', () => {
    expect(calculateRouteProgress(ROUTE, { lat: 0, lng: 0.03 })).toMatchObject({
      remainingDistanceM: 1500,
      remainingDurationS: 300,
      completedFraction: expect.closeTo(0.75),
    });
  });

  it('keeps the whole route without a position', () => {
    expect(calculateRouteProgress(ROUTE, null)).toMatchObject({
      remainingRoute: [START, MIDPOINT, END],
      remainingDistanceM: 6000,
    });
  });

  it('counts the offset of a vehicle that is level with the end but off the route', () => {
    expect(calculateRouteProgress(ROUTE, { lat: 0.01, lng: 0.04 }).remainingDistanceM).toBe(1500);
  });

  it('skips nearby route points when the vehicle is off the route', () => {
    const position = { lat: 0.005, lng: 0.019 };

    expect(calculateRouteProgress(ROUTE, position).remainingRoute).toEqual([position, END]);
  });

  it('exceeds the route distance for a vehicle behind the start', () => {
    expect(calculateRouteProgress(ROUTE, { lat: 0, lng: -0.03 })).toMatchObject({
      remainingDistanceM: 7500,
      completedFraction: 0,
    });
  });

  it('accepts a route of zero length', () => {
    const route = { points: [START, START], distanceM: 0, durationS: 0 };

    expect(calculateRouteProgress(route, END).remainingDurationS).toBe(0);
  });
});
