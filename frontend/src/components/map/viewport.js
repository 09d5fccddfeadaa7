/**
 * @typedef {import('../../utils/geo').Point} Point
 *
 * @typedef {object} Viewport
 * @property {Point} southWest
 * @property {Point} northEast
 * @property {{top: number, right: number, bottom: number, left: number}} padding
 */

const BENGALURU_CENTER = { lat: 12.9716, lng: 77.5946 };
const CITY_SPAN_DEGREES = 0.12;
const NEIGHBOURHOOD_SPAN_DEGREES = 0.012;
const STREET_SPAN_DEGREES = 0.004;

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const THUMBNAIL_PADDING = { top: 28, right: 28, bottom: 28, left: 28 };
// The right side also clears a button in the corner.
const LABELLED_THUMBNAIL_PADDING = { top: 72, right: 148, bottom: 72, left: 104 };
// Room for a marker's label, which is drawn above it.
const MARKER_PADDING = { top: 72, right: 88, bottom: 36, left: 88 };
// Keeps a label below a floating Back button, on a map of at least TALL_MAP_MIN_HEIGHT.
const TALL_MAP_TOP_PADDING = 108;
const LOWER_LABEL_BOTTOM_PADDING = 60;
const OUTER_LABEL_PADDING = { right: 112, bottom: 76, left: 112 };
const TALL_MAP_MIN_HEIGHT = 280;
// A map cannot fit its points when the padding takes its whole height.
const MIN_FIT_HEIGHT = 16;

export function isTallMap({ topInset, visibleHeight }) {
  return visibleHeight - topInset >= TALL_MAP_MIN_HEIGHT;
}

function getLabelPadding({ hasLowerLabel, hasOuterLabels }) {
  if (hasOuterLabels) {
    return OUTER_LABEL_PADDING;
  }
  return hasLowerLabel ? { ...MARKER_PADDING, bottom: LOWER_LABEL_BOTTOM_PADDING } : MARKER_PADDING;
}

function getThumbnailPadding({ hasOuterLabels }) {
  return hasOuterLabels ? LABELLED_THUMBNAIL_PADDING : THUMBNAIL_PADDING;
}

function calculateMarkerPadding({ topInset, visibleHeight, ...labels }) {
  const isTall = isTallMap({ topInset, visibleHeight });
  const top = topInset + (isTall ? TALL_MAP_TOP_PADDING : MARKER_PADDING.top);
  const padding = getLabelPadding(labels);
  const maxTop = Math.max(0, visibleHeight - padding.bottom - MIN_FIT_HEIGHT);
  return { ...padding, top: Math.min(top, maxTop) };
}

function calculateRange(values, minimumSpan) {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const margin = Math.max(0, minimumSpan - (highest - lowest)) / 2;
  return [lowest - margin, highest + margin];
}

function calculateBounds(points, minimumSpan) {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const [south, north] = calculateRange(latitudes, minimumSpan);
  const [west, east] = calculateRange(longitudes, minimumSpan);
  return { southWest: { lat: south, lng: west }, northEast: { lat: north, lng: east } };
}

/**
 * A single point is centred exactly, so that an overlay can mark it. No point shows the city.
 *
 * @param {Point[]} points
 * @param {object} options
 * @param {number} options.topInset
 * @param {number} options.visibleHeight
 * @param {boolean} options.hasLowerLabel Whether a label can be drawn below its marker.
 * @param {boolean} [options.hasOuterLabels] Whether labels face away from each other, towards the
 *   top and bottom edges.
 * @param {boolean} options.isCloseUp
 * @param {boolean} options.isInteractive A map of several points that is not interactive is a
 *   thumbnail, with no status bar.
 * @returns {Viewport}
 */
export function calculateViewport(points, { isCloseUp, isInteractive, ...layout }) {
  if (points.length === 0) {
    return { ...calculateBounds([BENGALURU_CENTER], CITY_SPAN_DEGREES), padding: NO_PADDING };
  }
  if (points.length === 1) {
    const span = isCloseUp ? STREET_SPAN_DEGREES : NEIGHBOURHOOD_SPAN_DEGREES;
    return { ...calculateBounds(points, span), padding: NO_PADDING };
  }
  return {
    ...calculateBounds(points, STREET_SPAN_DEGREES),
    padding: isInteractive ? calculateMarkerPadding(layout) : getThumbnailPadding(layout),
  };
}
