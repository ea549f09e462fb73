import { call, delay, getContext, race, take } from 'redux-saga/effects'
import { backendActions, watchSource } from '@core/backend'

const QUIET_MS = 20_000
const ANSWER_WITHIN_MS = 10_000
const SILENCE = { type: 'closed', code: null }

/** What cannot be read may have been a comment, so it ends the connection, and catching up repairs the gap. */
function parse (data) {
  try {
    return JSON.parse(data) ?? SILENCE
  } catch {
    return SILENCE
  }
}

/** Opens a socket. The token goes in the first message, never in the address. */
export function * connect (path, accessToken) {
  const { backendUrl, WebSocket } = yield getContext('device')
  const socket = new WebSocket(backendUrl.replace(/^http/, 'ws') + path)
  const send = message => socket.send(JSON.stringify(message))

  const messages = watchSource(report => {
    socket.onopen = () => send({ type: 'auth', accessToken })
    socket.onmessage = event => report(parse(event.data))
    socket.onclose = event => report({ type: 'closed', code: event.code })
    // Every error is followed by a close.
    socket.onerror = () => {}
    return () => {
      socket.onopen = socket.onmessage = socket.onclose = null
      socket.close()
    }
  })
  return { messages, send, close: messages.close }
}

/** The message that is due now, or `{ type: 'closed' }` if none comes in time. */
export function * awaitAnswer ({ messages }) {
  const [message] = yield race([take(messages), delay(ANSWER_WITHIN_MS)])
  return message ?? SILENCE
}

/** The next message. A socket can die without closing, so it is asked for one when quiet and when the app returns. */
function * nextMessage (connection) {
  const [message] = yield race([take(connection.messages), delay(QUIET_MS), take(backendActions.foregrounded.type)])
  if (message) return message
  connection.send({ type: 'ping' })
  return yield call(awaitAnswer, connection)
}

/** Runs the saga `onEvent` for each event until the connection ends, and returns its close code. */
export function * readUntilClosed (connection, onEvent) {
  while (true) {
    const message = yield call(nextMessage, connection)
    if (message.type === 'closed') return message.code
    if (message.type !== 'pong') yield call(onEvent, message)
  }
}
