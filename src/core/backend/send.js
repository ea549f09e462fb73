import { call, delay, getContext, race } from 'redux-saga/effects'

import { BackendError } from './backend-error'

const TIMEOUT_MS = 15_000
const NO_CONTENT = 204

/** How long the backend kept the request waiting for its audio, which says nothing of the network's speed. */
const readWaitedMs = ({ headers }) => Number(headers.get('Prepared-In-Ms'))

async function readAnswer (response, as, device) {
  if (!response.ok) {
    const { message, code, fields } = await response.json().catch(() => null) ?? {}
    throw new BackendError({ status: response.status, message, code, fields })
  }
  if (response.status === NO_CONTENT) return null
  return as === 'audio' ? { encoded: await device.readAudio(response), waitedMs: readWaitedMs(response) } : response.json()
}

async function exchange (device, { method, path, body, as }, accessToken, signal) {
  try {
    const response = await device.fetch(device.backendUrl + path, {
      method,
      signal,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` })
      }
    })
    return { body: await readAnswer(response, as, device) }
  } catch (error) {
    // An answer that breaks off, or a hotel's sign-in page in place of JSON, is no answer either.
    throw error instanceof BackendError ? error : new BackendError({ cause: error })
  }
}

/** One HTTP exchange with a time-out. Cancelling the saga aborts it. */
export function * send (endpoint, accessToken) {
  const device = yield getContext('device')
  const controller = new AbortController()
  try {
    const [answer] = yield race([
      call(exchange, device, endpoint, accessToken, controller.signal),
      delay(endpoint.timeoutMs ?? TIMEOUT_MS)
    ])
    if (!answer) throw new BackendError()
    return answer.body
  } finally {
    controller.abort()
  }
}
