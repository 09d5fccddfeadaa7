// Unauthorized, Request Timeout and Too Many Requests: the same request can succeed later.
const RETRYABLE_STATUSES = [401, 408, 429];

/**
 * A failed API request. `status` is undefined when no response arrived. `isOutcomeUnknown` is true
 * if the request was meant to change something and the server may have executed it.
 */
export class ApiError extends Error {
  constructor({ status, code, message, details, isOutcomeUnknown = false }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details ?? {};
    this.isOutcomeUnknown = isOutcomeUnknown;
  }

  /** Whether the same request can succeed later. */
  get isTransient() {
    return this.status === undefined || this.status >= 500;
  }

  /** Whether a queued request must be discarded. */
  get isRefusal() {
    return !this.isTransient && !RETRYABLE_STATUSES.includes(this.status);
  }
}
