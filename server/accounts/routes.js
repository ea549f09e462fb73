import { z } from 'zod'
import { credentials } from '../../rules/account.js'
import { addressOf, limitGuesses, RATES } from '../http/limits.js'
import { Refusal } from '../http/refusal.js'
import { noContent } from '../http/schemas.js'
import { signInEnded, tokensFor } from './authentication.js'
import { secret, tokensSchema, userSchema } from './schemas.js'
import { beginSignIn, endSignIn, renewSignIn } from './sign-ins.js'
import { checkCredentials, findUser } from './users.js'

const timeWindow = 15 * 60_000

/** The tightest limit needs both keys, so neither a stranger nor a colleague's typing locks a user out. */
export const WRONG_PASSWORDS = {
  perAddressAndEmail: { max: 10, timeWindow, keyGenerator: request => `${addressOf(request)} ${request.body.email}` },
  perAddress: { max: 200, timeWindow, keyGenerator: addressOf },
  perEmail: { max: 100, timeWindow, keyGenerator: request => request.body.email }
}

const config = { public: true, rateLimit: RATES.signIns }
const refreshBody = z.object({ refreshToken: secret })

export async function accountRoutes (app) {
  const { data } = app
  const guess = limitGuesses(app, Object.values(WRONG_PASSWORDS))

  app.post('/auth/login', {
    config,
    schema: { summary: 'Sign in with a password', body: credentials, response: { 200: tokensSchema } }
  }, async (request, reply) => {
    const user = await guess(request, reply, () => checkCredentials(data, request.body))
    if (!user) throw new Refusal(401, 'Wrong email or password.', { code: 'wrong_credentials' })
    return tokensFor(app, beginSignIn(data, user.id))
  })

  app.post('/auth/refresh', {
    config,
    schema: {
      summary: 'Trade a refresh token for new tokens',
      description: 'The old refresh token works until the new one is first used. After that, using it ends the sign-in.',
      body: refreshBody,
      response: { 200: tokensSchema }
    }
  }, async request => {
    const grant = renewSignIn(data, request.body.refreshToken)
    if (!grant) throw signInEnded()
    return tokensFor(app, grant)
  })

  app.post('/auth/logout', {
    config,
    schema: {
      summary: 'Sign out',
      description: 'Ends the tokens and sockets of this sign-in at once. Repeating it is safe.',
      body: refreshBody,
      response: noContent
    }
  }, async (request, reply) => {
    endSignIn(data, request.body.refreshToken)
    // A browser may still hold audio from release 0.1, which let it be cached.
    return reply.code(204).header('clear-site-data', '"cache"').send()
  })

  app.get('/me', {
    schema: { summary: 'The signed-in user', response: { 200: userSchema } }
  }, async request => findUser(data, request.userId))
}
