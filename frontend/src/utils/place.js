// The server refuses a longer query.
export const MAX_QUERY_LENGTH = 100;

/** Returns the area of a place, or undefined when it is unknown or only repeats the label. */
export function getDistinctArea({ label, area }) {
  return area && area !== label ? area : undefined;
}

/** Returns the fields of a place that the server accepts; it looks the area up itself. */
export function convertToPlaceInput({ lat, lng, label }) {
  return { lat, lng, label };
}
