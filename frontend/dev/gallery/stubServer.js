import MockAdapter from 'axios-mock-adapter';

import { apiClient } from '../../src/services/api/apiClient';
import { buildDefaultReplies } from '../../test/support/defaultReplies';

/** A reply that never arrives. */
export const PENDING = Symbol('pending');
/** A reply with status 500. */
export const SERVER_ERROR = Symbol('serverError');

/** An error response, such as `new ErrorReply(409, 'quote_expired')`. */
export class ErrorReply {
  constructor(status, code, details = {}) {
    this.status = status;
    this.body = { code, details };
  }
}

const mockAdapter = new MockAdapter(apiClient);

/**
 * Answers requests from `replies`, by method and path, and then from the default replies.
 * A function receives the axios request and returns the reply.
 */
export function setReplies(replies) {
  const repliesByRoute = { ...buildDefaultReplies(), ...replies };
  mockAdapter.reset();
  mockAdapter.onAny().reply((request) => {
    const routeReply = repliesByRoute[`${request.method.toUpperCase()} ${request.url}`];
    const reply = typeof routeReply === 'function' ? routeReply(request) : routeReply;
    if (reply instanceof ErrorReply) {
      return [reply.status, reply.body];
    }
    switch (reply) {
      case undefined:
        return [404, { code: 'not_found' }];
      case SERVER_ERROR:
        return [500, { code: 'internal_error' }];
      case PENDING:
        return new Promise(() => {});
      default:
        return [200, reply];
    }
  });
}

export function failAllRequests() {
  mockAdapter.reset();
  mockAdapter.onAny().networkError();
}

/** A socket that opens and then only answers heartbeats. */
export function createIdleSocket() {
  const socket = {
    send() {
      const heartbeat = { type: 'heartbeat', serverTime: new Date().toISOString() };
      socket.onmessage?.({ data: JSON.stringify(heartbeat) });
    },
    close() {},
  };
  queueMicrotask(() => socket.onopen?.());
  return socket;
}
