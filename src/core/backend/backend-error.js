const NO_ANSWER = 0
const GATEWAY_FAILURES = [502, 503, 504]
const FIRST_CLIENT_FAULT = 400
const FIRST_SERVER_FAULT = 500
const PASSING_CLIENT_FAULTS = [401, 408, 429]

export const UNAUTHORIZED = 401

/**
 * A request that failed. `message` is fit to show, and `status` is 0 when nothing answered in time. With `isRefusal`,
 * the backend said no and would say it again.
 */
export class BackendError extends Error {
  constructor ({ status = NO_ANSWER, message, code = null, fields = null, cause } = {}) {
    const isUnreachable = status === NO_ANSWER || GATEWAY_FAILURES.includes(status)
    const isRefusal = status >= FIRST_CLIENT_FAULT && status < FIRST_SERVER_FAULT && !PASSING_CLIENT_FAULTS.includes(status)
    super(message ?? (isUnreachable ? "Can't reach the server" : `The server answered with error ${status}`))
    Object.assign(this, { name: 'BackendError', status, code, fields, isUnreachable, isRefusal, cause })
  }
}

export const signedOutError = () => new BackendError({ status: UNAUTHORIZED, message: 'You are signed out' })
