import { expect } from '@playwright/test';

const REMATCHABLE_STATUSES = ['requested', 'matched', 'arriving'];

/**
 * Calls the dev server directly, to arrange what a test does not do through the screens.
 *
 * @param {import('@playwright/test').APIRequestContext} request
 */
export function createApi(request) {
  const accounts = [];

  function sendRequest(method, path, { account, data, params } = {}) {
    const headers = account && { Authorization: `Bearer ${account.token}` };
    // maxRetries covers only ECONNRESET: the server can close an idle connection as it is reused.
    const options = { method, headers, data, params, maxRetries: 1 };
    return request.fetch(process.env.E2E_SERVER_URL + path, options);
  }

  /** Returns the response body, and throws unless the request succeeds. */
  async function requestJson(method, path, options) {
    const response = await sendRequest(method, path, options);
    const body = await response.text();
    if (!response.ok()) {
      throw new Error(`${method} ${path} returned status=${response.status()}: ${body}`);
    }
    return body ? JSON.parse(body) : null;
  }

  async function createAccount(data) {
    const account = await requestJson('POST', '/dev/accounts', { data });
    accounts.push(account);
    return account;
  }

  async function readServerTime() {
    const response = await sendRequest('GET', '/health');
    return response.headers()['server-time'];
  }

  async function postPing(driver, { lat, lng }) {
    const ping = { lat, lng, heading: 0, at: await readServerTime() };
    await requestJson('POST', '/driver/pings', { account: driver, data: [ping] });
  }

  /** Waits for an SMS to `phone`, and returns the newest. */
  async function waitForSms(phone) {
    const fetchMessages = () => requestJson('GET', '/dev/sms', { params: { phone } });
    await expect.poll(fetchMessages).not.toEqual([]);
    const [newestMessage] = await fetchMessages();
    return newestMessage.text;
  }

  async function cancelScheduledRides(account) {
    const { items } = await requestJson('GET', '/scheduled-rides', { account });
    const seriesIds = new Set(items.filter(({ series }) => series).map(({ series }) => series.id));
    for (const seriesId of seriesIds) {
      await requestJson('DELETE', `/ride-series/${seriesId}`, { account });
    }
    // A dispatched ride is the account's current ride, which cancelCurrentRide() cancels.
    for (const { id } of items.filter(({ series, status }) => !series && status !== 'dispatched')) {
      await requestJson('DELETE', `/scheduled-rides/${id}`, { account });
    }
  }

  async function cancelCurrentRide(account) {
    const ride = await requestJson('GET', '/rides/current', { account });
    if (REMATCHABLE_STATUSES.includes(ride?.status)) {
      const data = { acceptedFee: ride.lateCancellationFee };
      await requestJson('POST', `/rides/${ride.id}/cancel`, { account, data });
    }
  }

  async function advanceClock(seconds) {
    await requestJson('POST', '/dev/clock/advance', { data: { seconds } });
  }

  return {
    requestJson,
    advanceClock,
    waitForSms,
    postPing,

    createPassenger: (options) => createAccount({ role: 'passenger', ...options }),

    createOperator: () => createAccount({ role: 'ops' }),

    createDriver: (options) => createAccount({ role: 'driver', rideType: 'mini', ...options }),

    async goOnline(driver, position) {
      await requestJson('PUT', '/driver/availability', { account: driver, data: { online: true } });
      await postPing(driver, position);
    },

    async bookRide(passenger, { pickup, drop, rideType = 'mini' }) {
      const account = passenger;
      const quote = await requestJson('POST', '/quotes', { account, data: { pickup, drop } });
      return requestJson('POST', '/rides', {
        account,
        data: { quoteId: quote.id, rideType, paymentMethod: 'cash', womanTravellerConfirmed: true },
      });
    },

    async acceptOffer(account, ride) {
      const fetchOffer = () => requestJson('GET', '/driver/offer', { account });
      await expect.poll(fetchOffer).toMatchObject({ rideId: ride.id });
      const data = { rideId: ride.id, accepted: true };
      await requestJson('POST', '/driver/offer/response', { account, data });
    },

    /** @param {'arrive' | 'start' | 'complete' | 'cancel' | 'cash-confirmation' | 'share-links'} action */
    postRideAction: (account, ride, action, data = {}) =>
      requestJson('POST', `/rides/${ride.id}/${action}`, { account, data }),

    /** @param {number} time Epoch milliseconds, later than the server's time. */
    async advanceClockTo(time) {
      await advanceClock(Math.ceil((time - Date.parse(await readServerTime())) / 1000));
    },

    /**
     * Keeps later tests from being matched with these accounts. A scheduled ride is cancelled,
     * because a later clock advance would dispatch it. A matched ride is cancelled too, because it
     * starts a new search once its driver has sent no ping for 3 minutes.
     */
    async releaseAccounts() {
      for (const account of accounts) {
        const isSignedIn = (await sendRequest('GET', '/me', { account })).ok();
        if (isSignedIn && account.user.role === 'passenger') {
          await cancelScheduledRides(account);
          await cancelCurrentRide(account);
        }
        await sendRequest('POST', '/auth/sign-out', { account });
      }
    },
  };
}
