import { z } from 'zod'

export const SOCKET_LIMITS = {
  messageBytes: 4096,
  messagesPerHeartbeat: 100,
  socketsPerUser: 1000,
  unsentBytes: 16 * 1024 * 1024,
  authDeadlineMs: 10_000,
  heartbeatMs: 25_000
}

const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), accessToken: z.string() }),
  z.object({ type: z.literal('ping') })
])

/** The message that a client sent, or null if it is not one of the protocol's. */
export function readMessage (data) {
  try {
    return clientMessage.parse(JSON.parse(data))
  } catch {
    return null
  }
}
