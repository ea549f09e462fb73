const NO_ANSWER = 0
const GATEWAY_FAILURES = [502, 503, 504]

export const UNAUTHORIZED = 401

/** A request that failed. `message` is fit to show, and `status` is 0 when nothing answered in time. */
export class BackendError extends Error {
  constructor ({ status = NO_ANSWER, message, code = null, fields = null, cause } = {}) {
    const isUnreachable = status === NO_ANSWER || GATEWAY_FAILURES.includes(status)
    super(message ?? (isUnreachable ? "Can't reach the server" : `The server answered with error ${status}`))
    Object.assign(this, { name: 'BackendError', status, code, fields, isUnreachable, cause })
  }
}

export const signedOutError = () => new BackendError({ status: UNAUTHORIZED, message: 'You are signed out' })
