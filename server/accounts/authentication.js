import { randomUUID } from 'node:crypto'
import jwt from '@fastify/jwt'
import fastifyPlugin from 'fastify-plugin'
import { Refusal } from '../http/refusal.js'
import { isSignedIn } from './sign-ins.js'
import { findUser } from './users.js'

const AUDIENCE = 'mix-review:access'
const MS_PER_SECOND = 1000

export const signInEnded = () => new Refusal(401, 'Your sign-in has expired. Sign in again.', { code: 'not_signed_in' })

function createAccessTokens (app) {
  function readClaims (token) {
    try {
      return app.jwt.verify(token)
    } catch {
      return null
    }
  }

  return {
    issue ({ userId, signInId }) {
      const exp = Math.ceil(Date.now() / MS_PER_SECOND) + app.settings.accessTokenSeconds
      return app.jwt.sign({ aud: AUDIENCE, sub: userId, sid: signInId, jti: randomUUID(), exp })
    },

    /** @returns {{ userId: string, signInId: string, expiresAtMs: number } | null} */
    verify (token) {
      const claims = readClaims(token)
      if (claims?.aud !== AUDIENCE || !isSignedIn(app.data, claims.sid)) return null
      return { userId: claims.sub, signInId: claims.sid, expiresAtMs: claims.exp * MS_PER_SECOND }
    }
  }
}

/** What every way of signing in answers with. */
export function tokensFor (app, grant) {
  return {
    accessToken: app.accessTokens.issue(grant),
    refreshToken: grant.refreshToken,
    user: findUser(app.data, grant.userId)
  }
}

/** Every route needs a bearer token, unless it says `config: { public: true }`. */
export const authentication = fastifyPlugin(async app => {
  await app.register(jwt, { secret: app.signingKey, sign: { algorithm: 'HS256' }, verify: { algorithms: ['HS256'] } })
  app.decorate('accessTokens', createAccessTokens(app))
  app.decorateRequest('userId', null)

  app.addHook('onRequest', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.public) return

    const [, token] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? []
    const bearer = token && app.accessTokens.verify(token)
    if (!bearer) {
      reply.header('www-authenticate', 'Bearer')
      throw signInEnded()
    }
    request.userId = bearer.userId
  })
})
