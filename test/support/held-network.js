const SERVICE_UNAVAILABLE = 503
const NO_CLOSE_FRAME = 1006

const unreachable = () => new TypeError('Network request failed')
const answerOf = (status, text) => ({ status, ok: status < 400, json: async () => JSON.parse(text) })

/** Lets promises, streams and the backend's event loop run, without any time passing on the app's clock. */
export const settle = () => new Promise(resolve => setImmediate(resolve))

/**
 * A network on which nothing moves until the test says so, into a real backend in this process.
 * A request's fate is 'answered', 'dropped', 'replyLost', 'replyLate', 'refusedByProxy' or 'arrivesLate'. Only a new
 * comment arrives late, whether or not the app still waits for it: other requests are dropped instead.
 */
export function createHeldNetwork (app) {
  const listeners = new Set()
  const sockets = new Set()
  const requests = []
  const lateRequests = []
  const lateReplies = []
  let isServerUp = true
  let isConnected = true

  class HeldSocket {
    inbox = []
    outbox = []

    constructor (url) {
      this.path = new URL(url).pathname
      sockets.add(this)
    }

    send (text) {
      this.outbox.push(text)
    }

    close () {
      sockets.delete(this)
      this.line?.terminate()
    }

    drop (code = NO_CLOSE_FRAME) {
      this.close()
      this.onclose?.({ code })
    }

    async open () {
      this.line = await app.injectWS(this.path)
      this.line.on('message', data => this.inbox.push(String(data)))
      this.onopen?.()
    }

    /** Returns whether anything moved. */
    async flow () {
      if (!isConnected || !isServerUp) return this.drop()
      if (!this.line) await this.open()
      const [sent, received] = [this.outbox.splice(0), this.inbox.splice(0)]
      sent.forEach(text => this.line.send(text))
      received.forEach(data => this.onmessage?.({ data }))
      return sent.length + received.length > 0
    }
  }

  async function serve (request, fate) {
    const { url, init, resolve, reject } = request
    if (fate === 'arrivesLate' && init.method === 'POST' && url.endsWith('/comments')) return lateRequests.push(request)
    if (fate === 'dropped' || fate === 'arrivesLate' || !isConnected || !isServerUp) return reject(unreachable())
    if (fate === 'refusedByProxy') return resolve(answerOf(SERVICE_UNAVAILABLE, ''))

    const { pathname, search } = new URL(url)
    const response = await app.inject({ method: init.method, url: pathname + search, headers: init.headers, payload: init.body })
    const reply = () => resolve(answerOf(response.statusCode, response.body))
    if (fate === 'replyLost') reject(unreachable())
    else if (fate === 'replyLate') lateReplies.push(reply)
    else reply()
  }

  const dropSockets = () => [...sockets].forEach(socket => socket.drop())

  return {
    WebSocket: HeldSocket,
    fetch: (url, init) => new Promise((resolve, reject) => requests.push({ url, init, resolve, reject })),
    dropSockets,

    onChange (listener) {
      listeners.add(listener)
      listener(isConnected)
      return () => listeners.delete(listener)
    },

    setConnected (value) {
      isConnected = value
      if (!value) dropSockets()
      listeners.forEach(listener => listener(value))
    },

    setServerUp (value) {
      isServerUp = value
      if (!value) dropSockets()
    },

    deliverLate () {
      requests.push(...lateRequests.splice(0))
      lateReplies.splice(0).forEach(reply => reply())
    },

    /** Moves traffic until none is left. Requests meet `fates` in turn, and are answered when those run out. */
    async flow ({ fates = [], holdsSockets = false } = {}) {
      const remaining = [...fates]
      for (let hasMoved = true; hasMoved;) {
        await settle()
        hasMoved = requests.length > 0
        for (const request of requests.splice(0)) await serve(request, remaining.shift())
        for (const socket of holdsSockets ? [] : [...sockets]) hasMoved = await socket.flow() || hasMoved
      }
    }
  }
}
