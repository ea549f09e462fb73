/**
 * The network between a test device and the real backend. Sockets and requests are real; a test can cut them off,
 * or put itself in the way of a request with `intercept`.
 */
export function createTestNetwork (RealWebSocket) {
  const listeners = new Set()
  const interceptors = new Set()
  const sockets = new Set()
  const requests = []
  let isConnected = true
  let isServerUp = true

  const isOpen = () => isConnected && isServerUp
  const dropSockets = () => sockets.forEach(socket => socket.terminate())

  async function pass (url, init) {
    const response = isOpen() && await fetch(url, init)
    if (!isOpen()) throw new TypeError('Network request failed')
    return response
  }

  class TestWebSocket extends RealWebSocket {
    constructor (url) {
      super(url)
      sockets.add(this)
      this.on('close', () => sockets.delete(this))
      this.on('error', () => {})
      if (!isOpen()) this.terminate()
    }
  }

  return {
    /** Every request that the app tried, as `{ route: 'POST /comments', body, headers }`. */
    requests,
    sockets,
    dropSockets,
    count: pattern => requests.filter(({ route }) => route.match(pattern)).length,

    /** Airplane mode: the device knows that it has no network. */
    setConnected (value) {
      isConnected = value
      if (!value) dropSockets()
      listeners.forEach(listener => listener(value))
    },

    /** An outage: the device has a network, and nothing answers. */
    setServerUp (value) {
      isServerUp = value
      if (!value) dropSockets()
    },

    /**
     * `handler(send, request)` answers the routes that match, until the returned function is called. It may return
     * `send()`, wait first, return a Response of its own, or throw (after `send()`, to lose the reply).
     */
    intercept (pattern, handler) {
      const interceptor = { pattern, handler }
      interceptors.add(interceptor)
      return () => interceptors.delete(interceptor)
    },

    WebSocket: TestWebSocket,

    async fetch (url, init) {
      const { pathname, search } = new URL(url)
      const request = { route: `${init.method} ${pathname}${search}`, body: init.body && JSON.parse(init.body), headers: init.headers }
      requests.push(request)
      const send = () => pass(url, init)
      const interceptor = [...interceptors].find(({ pattern }) => request.route.match(pattern))
      return interceptor ? interceptor.handler(send, request) : send()
    },

    onChange (listener) {
      listeners.add(listener)
      listener(isConnected)
      return () => listeners.delete(listener)
    }
  }
}

/** A handler for `intercept`: the request is carried out, and its reply is lost. */
export async function loseReply (send) {
  await send()
  throw new TypeError('Network request failed')
}

/** A handler for `intercept`. */
export const failWith500 = () => Response.json({ message: 'The database is busy.' }, { status: 500 })

/** A `device` for `startApp` whose sockets never open, so that nothing announces a change. */
export const WITHOUT_SOCKETS = { WebSocket: class { close () {} } }
