const REQUEST_TIMEOUT_MS = 30_000;
const POLYLINE_UNITS_PER_DEGREE = 1e5;
const POLYLINE_CHARACTER_OFFSET = 63;
// Characters from "_" upwards continue a number; a lower one ends it.
const POLYLINE_NUMBER_PATTERN = /[_-~]*[?-^]/g;

let streetLayers = [];
let requestedAreaKey = null;

/** Each character holds 5 bits, least significant first. The number's lowest bit is its sign. */
function decodeNumber(characters) {
  const value = [...characters]
    .map((character) => (character.charCodeAt(0) - POLYLINE_CHARACTER_OFFSET) & 0b11111)
    .reduceRight((total, bits) => (total << 5) | bits, 0);
  return value & 1 ? ~(value >> 1) : value >> 1;
}

/** Decodes Google's polyline format: pairs of latitude and longitude deltas. */
export function decodePolyline(encoded) {
  const deltas = encoded.match(POLYLINE_NUMBER_PATTERN).map(decodeNumber);
  const points = [];
  let [lat, lng] = [0, 0];
  for (let index = 0; index < deltas.length; index += 2) {
    lat += deltas[index] / POLYLINE_UNITS_PER_DEGREE;
    lng += deltas[index + 1] / POLYLINE_UNITS_PER_DEGREE;
    points.push({ lat, lng });
  }
  return points;
}

async function fetchStreetLayers(token) {
  const signal = AbortSignal.timeout?.(REQUEST_TIMEOUT_MS);
  const response = await fetch(`trip/${token}/streets`, { signal });
  if (!response.ok) {
    throw new Error(`the streets request returned status=${response.status}`);
  }
  return (await response.json()).map(({ streetClass, polylines }) => ({
    streetClass,
    lines: polylines.map(decodePolyline),
  }));
}

export function getStreetLayers() {
  return streetLayers;
}

/** Fetches the streets once per `area` and then calls `onChange`. */
export async function refreshStreetLayers(token, area, onChange) {
  const areaKey = JSON.stringify(area);
  if (!area || areaKey === requestedAreaKey) {
    return;
  }
  requestedAreaKey = areaKey;
  try {
    streetLayers = await fetchStreetLayers(token);
  } catch {
    // The trip is readable without streets, and the next poll retries.
    requestedAreaKey = null;
    return;
  }
  onChange();
}
