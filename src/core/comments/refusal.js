const FIRST_SERVER_FAULT = 500
const FIRST_CLIENT_FAULT = 400
const PASSING_CLIENT_FAULTS = [401, 408, 429]

/** The backend said no, and would say it again. */
export const isRefusal = ({ status }) =>
  status >= FIRST_CLIENT_FAULT && status < FIRST_SERVER_FAULT && !PASSING_CLIENT_FAULTS.includes(status)
