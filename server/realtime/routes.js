import { CLOSE } from '../../rules/socket.js'
import { idParams } from '../http/schemas.js'
import { Audience } from './audience.js'
import { attend } from './connection.js'
import { deliver } from './deliver.js'
import { followEvents } from './events.js'
import { SOCKET_LIMITS } from './protocol.js'

const CLOSE_TIMEOUT_MS = 2000

export const websocketOptions = {
  options: { maxPayload: SOCKET_LIMITS.messageBytes, closeTimeout: CLOSE_TIMEOUT_MS },
  // ws has already begun to close the socket, with a code that names the client's mistake.
  errorHandler: (error, socket, request) => request.log.info({ err: error }, 'socket refused'),
  async preClose () {
    this.websocketServer.clients.forEach(socket => socket.close(CLOSE.goingAway, 'The server is stopping.'))
    this.websocketServer.close()
  }
}

export async function socketRoutes (app) {
  const { data, accessTokens } = app
  const limits = { ...SOCKET_LIMITS, ...app.settings.socketLimits }
  const audience = new Audience(data, limits)

  const stopFollowing = followEvents(data, {
    onEvent: (projectId, event) => deliver(data, audience, projectId, event),
    onError: error => app.log.error({ err: error }, 'reading the outbox failed')
  })
  app.addHook('onClose', async () => stopFollowing())

  // The token comes as the first message, because an address would end up in logs.
  const options = { websocket: true, config: { public: true } }
  const serve = (socket, { params, log }) => attend(socket, { projectId: params.id ?? null, audience, accessTokens, limits, log })
  app.get('/projects/:id/socket', { ...options, schema: { params: idParams } }, serve)
  app.get('/me/socket', options, serve)
}
