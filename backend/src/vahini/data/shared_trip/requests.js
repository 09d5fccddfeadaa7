const REQUEST_TIMEOUT_MS = 10_000;

const { token } = document.body.dataset;

// The client clock can be wrong, so ages use server time.
let clockOffsetMs = 0;

export function getServerTimeMs() {
  return Date.now() + clockOffsetMs;
}

function sendRequest(path, options) {
  const signal = AbortSignal.timeout?.(REQUEST_TIMEOUT_MS);
  return fetch(`trip/${token}/${path}`, { ...options, signal });
}

async function readJson(response) {
  if (!response.ok) {
    throw new Error(`the trip request returned status=${response.status}`);
  }
  clockOffsetMs = Date.parse(response.headers.get('Server-Time')) - Date.now();
  return response.status === 204 ? null : response.json();
}

/** Resolves to null when the link is revoked or expired. */
export async function fetchTrip() {
  const response = await sendRequest('data');
  return response.status === 404 ? null : readJson(response);
}

/** `keepalive` lets the request finish while the dialler covers the page. */
export async function postJson(path, body) {
  const response = await sendRequest(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    keepalive: true,
  });
  return readJson(response);
}
