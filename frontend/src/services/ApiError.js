/** A failed API request. `status` is undefined when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details ?? {};
  }

  /** Whether the same request can succeed later. */
  get isTransient() {
    return this.status === undefined || this.status >= 500;
  }
}
