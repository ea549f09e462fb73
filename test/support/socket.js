import { on, once } from 'node:events'
import WebSocket from 'ws'

/** Opens a project's socket, or with no project the account's. `next()` gives its messages in order, and `closed` its close code. */
export async function openSocket (url, projectId, options) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/${projectId ? `projects/${projectId}` : 'me'}/socket`, options)
  const messages = on(socket, 'message', { close: ['close'] })
  const closed = new Promise(resolve => socket.on('close', resolve))
  await once(socket, 'open')

  return {
    socket,
    closed,
    send: message => socket.send(JSON.stringify(message)),

    /** The next message, or null once the socket has closed. */
    async next () {
      const { value, done } = await messages.next()
      return done ? null : JSON.parse(value[0])
    }
  }
}

/** Opens a socket as a user, and waits until it is ready. */
export async function joinProject (url, user, projectId, options) {
  const client = await openSocket(url, projectId, options)
  client.send({ type: 'auth', accessToken: user.accessToken })
  if ((await client.next())?.type !== 'ready') throw new Error(`The socket closed with ${await client.closed}.`)
  return client
}
