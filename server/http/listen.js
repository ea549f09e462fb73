import { once } from 'node:events'
import { createServer, isIPv6 } from 'node:net'
import { Refusal } from './refusal.js'

const SHUTDOWN_GRACE_MS = 3000
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']
const EVERY_ADDRESS = ['0.0.0.0', '::']

function explain (error, { host, port }) {
  const reasons = {
    EADDRINUSE: `Port ${port} is already in use. Stop the program that has it, or set PORT to another one.`,
    EACCES: `This user may not listen on port ${port}. Set PORT to one above 1023.`
  }
  return reasons[error.code] ?? `Can't listen on "${host}" (${error.code}). Set HOST to an address of this machine.`
}

/** Refuses an address that cannot be listened on, before any slow first-run work is done. */
export async function checkAddress ({ host, port }) {
  const probe = createServer(socket => socket.destroy())
  try {
    await once(probe.listen({ host, port }), 'listening')
  } catch (error) {
    throw new Refusal(400, explain(error, { host, port }))
  }
  await once(probe.close(), 'close')
}

function localAddress (host, port) {
  if (EVERY_ADDRESS.includes(host)) return `http://localhost:${port}`
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`
}

/**
 * Listens until the process is told to stop. Requests under way then get a moment to finish,
 * and `cleanUp` runs last. Returns the address to open on this machine.
 */
export async function listenUntilStopped (app, cleanUp) {
  const { host, port } = app.settings
  await app.listen({ host, port })

  let isStopping = false
  async function stop () {
    // A terminal and npm both pass on the same Ctrl-C.
    if (isStopping) return
    isStopping = true
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref()
    await app.close()
    cleanUp()
    process.exit()
  }
  SIGNALS.forEach(signal => process.on(signal, stop))
  return localAddress(host, app.server.address().port)
}
