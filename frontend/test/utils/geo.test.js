import {
  calculateDistanceM,
  calculatePathLengthM,
  decodePolyline,
  projectOntoSegment,
} from '../../src/utils/geo';

const ORIGIN = { lat: 0, lng: 0 };

describe('calculateDistanceM', () => {
  it('measures 0.01 degrees of latitude as 1,113 m', () => {
    expect(calculateDistanceM(ORIGIN, { lat: 0.01, lng: 0 })).toBeCloseTo(1113, 0);
  });
});

describe('calculatePathLengthM', () => {
  it('sums the segments', () => {
    const points = [ORIGIN, { lat: 0.01, lng: 0 }, { lat: 0.01, lng: 0.01 }];

    expect(calculatePathLengthM(points)).toBeCloseTo(2226, 0);
  });
});

describe('projectOntoSegment', () => {
  it.each([
    ['beside the segment', { lat: 1, lng: 1 }, { lat: 0, lng: 1 }],
    ['before the start', { lat: 1, lng: -1 }, { lat: 0, lng: 0 }],
    ['past the end', { lat: 1, lng: 3 }, { lat: 0, lng: 2 }],
  ])('projects a point %s', (_description, point, expectedPoint) => {
    expect(projectOntoSegment(point, ORIGIN, { lat: 0, lng: 2 })).toEqual(expectedPoint);
  });

  it('returns the start of a zero-length segment', () => {
    expect(projectOntoSegment({ lat: 1, lng: 1 }, ORIGIN, ORIGIN)).toEqual({ lat: 0, lng: 0 });
  });
});

describe('decodePolyline', () => {
  it('decodes latitude and longitude pairs', () => {
    expect(decodePolyline('_p~iF~ps|U_ulLnnqC')).toEqual([
      { lat: 38.5, lng: -120.2 },
      { lat: 40.7, lng: -120.95 },
    ]);
  });

  it('returns no points for null', () => {
    expect(decodePolyline(null)).toEqual([]);
  });
});
