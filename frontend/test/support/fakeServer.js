import { act, waitFor } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';

import { apiClient } from '../../src/services/api/apiClient';
import { findReplyViolations, findRequestViolations } from '../contract/apiContract';
import { recordViolations } from '../contract/recordedViolations';
import { buildDefaultReplies } from './defaultReplies';
import { FakeSocket } from './FakeSocket';

/** An HTTP error reply, for example `new ErrorReply(409, 'quote_expired')`. */
export class ErrorReply {
  constructor(status, code, details = {}) {
    this.status = status;
    this.body = { code, message: code, details };
  }
}

/** A reply function that fails with ERR_NETWORK. */
export function failConnection() {
  throw Object.assign(new Error('Network Error'), { code: 'ERR_NETWORK' });
}

/** A reply function that fails with ETIMEDOUT. */
export function timeOut() {
  throw Object.assign(new Error('timeout exceeded'), { code: 'ETIMEDOUT' });
}

function parseBody(data) {
  return data instanceof FormData ? Object.fromEntries(data.entries()) : data && JSON.parse(data);
}

function isCurrentRide({ status, payment }) {
  return status !== 'cancelled' && payment?.status !== 'paid';
}

/**
 * Answers the app's HTTP requests with scripted replies and replays events over its socket.
 * Traffic in either direction that differs from backend/openapi.json fails the test.
 */
export function createFakeServer() {
  const replies = buildDefaultReplies();
  const requests = [];
  const sockets = [];

  new MockAdapter(apiClient).onAny().reply(async ({ method, url, params, data, headers }) => {
    const route = `${method.toUpperCase()} ${url}`;
    const request = { route, params, headers, body: parseBody(data) };
    requests.push(request);
    recordViolations(findRequestViolations({ ...request, isMultipart: data instanceof FormData }));
    if (!server.isReachable) {
      failConnection();
    }
    const reply = route in replies ? replies[route] : new ErrorReply(404, 'not_found');
    const result = typeof reply === 'function' ? await reply(request) : reply;
    if (result instanceof ErrorReply) {
      return [result.status, result.body];
    }
    recordViolations(findReplyViolations(route, result));
    return [200, result];
  });

  async function waitForSocket() {
    await waitFor(() => expect(sockets.at(-1)?.isOpen).toBe(true));
    return sockets.at(-1);
  }

  const server = {
    sockets,
    waitForSocket,
    acceptsSockets: true,
    /** While false, every request and every new socket fails. */
    isReachable: true,

    createSocket(url, token) {
      const isAccepted = server.isReachable && server.acceptsSockets;
      sockets.push(new FakeSocket({ url, token, isAccepted }));
      return sockets.at(-1);
    },

    /**
     * @param {string} route Method and path, such as `POST /rides/ride-1/cancel`.
     * @param reply A body, an ErrorReply, or a function of `{body, params}` that returns either.
     */
    setReply(route, reply) {
      replies[route] = reply;
    },

    setDefaultReply(route, reply) {
      replies[route] ??= reply;
    },

    /** Stores `ride` without sending a ride.update event. */
    setRide(ride) {
      server.setReply(`GET /rides/${ride.id}`, ride);
      server.setReply('GET /rides/current', isCurrentRide(ride) ? ride : null);
    },

    /** Stores `ride` and sends its ride.update event. */
    updateRide(ride) {
      const { id: rideId, status, version } = ride;
      server.setRide(ride);
      return server.emit({ type: 'ride.update', rideId, status, version });
    },

    /** Sends `events` in order, once the app's socket is open. */
    async emit(...events) {
      const socket = await waitForSocket();
      await act(async () => events.forEach((event) => socket.receive(event)));
    },

    async closeSocket(code = 1006, reason = '') {
      const socket = await waitForSocket();
      await act(async () => socket.close(code, reason));
    },

    getRequests(route) {
      return requests.filter((request) => request.route === route);
    },

    getSocketMessages(type) {
      return sockets
        .flatMap(({ sentMessages }) => sentMessages)
        .filter((message) => message.type === type);
    },
  };
  return server;
}
