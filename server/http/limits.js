import rateLimit, { normalizeIP } from '@fastify/rate-limit'
import fastifyPlugin from 'fastify-plugin'
import { Refusal } from './refusal.js'

/** Holds the longest comment even with every character escaped as a surrogate pair. */
export const BODY_LIMIT_BYTES = 64 * 1024
export const REQUEST_TIMEOUT_MS = 30_000

const MINUTE_MS = 60_000
const IPV6_SUBNET_BITS = 64
const TRACKED_KEYS = 50_000

/** Each is counted per signed-in user, or else per address. */
export const RATES = {
  requests: { max: 12_000, timeWindow: MINUTE_MS },
  writes: { max: 1200, timeWindow: MINUTE_MS },
  signIns: { max: 600, timeWindow: MINUTE_MS }
}

export const addressOf = request => normalizeIP(request.ip ?? '', IPV6_SUBNET_BITS)

function tooMany (what, waitMs) {
  const minutes = Math.ceil(waitMs / MINUTE_MS)
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute'
  return new Refusal(429, `Too many ${what}. Try again in ${wait}.`, { code: 'rate_limited' })
}

export const rateLimits = fastifyPlugin(async app => {
  await app.register(rateLimit, {
    ...RATES.requests,
    cache: TRACKED_KEYS,
    allowList: () => !app.settings.rateLimits,
    keyGenerator: request => request.userId ?? addressOf(request),
    errorResponseBuilder: (request, { ttl }) => tooMany('requests', ttl)
  })
})

/**
 * Limits wrong guesses at a secret. An attempt is counted before it is tried, so that a burst
 * cannot outrun the count, and is given back when it turns out right.
 *
 * @param {{ max: number, timeWindow: number, keyGenerator: Function }[]} limits
 * @returns {(request, reply, attempt: () => Promise) => Promise} gives the attempt's result, falsy for a wrong guess
 */
export function limitGuesses (app, limits) {
  const counters = limits.map(limit => app.createRateLimit(limit))

  return async (request, reply, attempt) => {
    for (const count of counters) {
      const { isExceeded, ttl, ttlInSeconds } = await count(request)
      if (isExceeded) {
        reply.header('retry-after', ttlInSeconds)
        throw tooMany('attempts', ttl)
      }
    }
    const result = await attempt()
    if (result) await Promise.all(counters.map(count => count(request, { refund: true })))
    return result
  }
}
