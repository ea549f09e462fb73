import { CLOSE } from '../../rules/socket.js'
import { readMessage } from './protocol.js'

/** Drops a socket that misses a ping, and closes one that sends too much between two pings. */
function keepWatch (socket, limits) {
  let hasAnswered = true
  let messageCount = 0

  function count () {
    messageCount += 1
    if (messageCount > limits.messagesPerHeartbeat) socket.close(CLOSE.tooMany, 'Too many messages.')
  }

  const heartbeat = setInterval(() => {
    if (!hasAnswered) return socket.terminate()
    hasAnswered = false
    messageCount = 0
    socket.ping()
  }, limits.heartbeatMs)

  socket.on('pong', () => { hasAnswered = true })
  for (const kind of ['message', 'ping', 'pong']) socket.on(kind, count)
  socket.on('close', () => clearInterval(heartbeat))
}

/** Speaks the protocol with one client, from its first message to its close. */
export function attend (socket, { projectId, audience, accessTokens, limits, log }) {
  const send = type => socket.send(JSON.stringify({ type }))
  let deadline

  function closeIn (delayMs, code, reason) {
    clearTimeout(deadline)
    deadline = setTimeout(() => socket.close(code, reason), delayMs)
  }

  function authenticate (accessToken) {
    const bearer = accessTokens.verify(accessToken)
    if (!bearer) return socket.close(CLOSE.notSignedIn, 'The access token is not valid.')
    if (!audience.admit(socket, { projectId, ...bearer })) return

    closeIn(bearer.expiresAtMs - Date.now(), CLOSE.notSignedIn, 'The access token has expired.')
    send('ready')
  }

  function answer (message) {
    if (!message) socket.close(CLOSE.badMessage, 'Send an auth or a ping message, as JSON.')
    else if (message.type === 'auth') authenticate(message.accessToken)
    else send('pong')
  }

  keepWatch(socket, limits)
  closeIn(limits.authDeadlineMs, CLOSE.tooSlow, 'No auth message came in time.')

  socket.on('message', data => {
    if (socket.readyState !== socket.OPEN) return
    try {
      answer(readMessage(data))
    } catch (error) {
      log.error({ err: error }, 'socket failed')
      socket.terminate()
    }
  })
  socket.on('close', () => {
    clearTimeout(deadline)
    audience.remove(socket)
  })
}
