import { z } from 'zod'
import { privateCookie } from '../http/cookies.js'
import { RATES } from '../http/limits.js'
import { publicOrigin } from '../http/origin.js'
import { notFound, Refusal } from '../http/refusal.js'
import { DISK_FULL, isDiskFull } from '../storage/full-disk.js'
import { tokensFor } from './authentication.js'
import { createProvider } from './provider.js'
import { secret, tokensSchema } from './schemas.js'
import { randomSecret } from './secrets.js'
import { issueCode, redeemCode } from './sign-in-codes.js'
import { beginSignIn } from './sign-ins.js'
import { findUserByEmail } from './users.js'

const RETURN_ADDRESSES = { app: 'mixreview://sign-in', preview: '/' }
const CALLBACK_PATH = '/auth/provider/callback'
const COOKIE = 'provider_login'
const COOKIE_AUDIENCE = 'mix-review:provider-login'
const LOGIN_SECONDS = 600
const UNFINISHED = 'The sign-in was not completed. Try again.'

const config = { public: true, rateLimit: RATES.signIns }

const startQuery = z.object({
  returnTo: z.enum(Object.keys(RETURN_ADDRESSES)),
  challenge: z.string().regex(/^[\w-]{43}$/).describe('SHA-256 of a random verifier that the app keeps, in base64url')
})

const cookieOptions = request => privateCookie(request, CALLBACK_PATH)

function sendBack (reply, returnTo, name, value) {
  return reply.redirect(`${RETURN_ADDRESSES[returnTo]}?${name}=${encodeURIComponent(value)}`)
}

function explain (error) {
  if (isDiskFull(error)) return DISK_FULL
  return error instanceof Refusal ? error.message : UNFINISHED
}

export async function providerRoutes (app) {
  const { data, settings } = app
  const name = settings.provider?.name ?? null
  const provider = settings.provider && createProvider(settings.provider)

  async function onRequest () {
    if (!provider) throw notFound('This backend has no sign-in provider.')
  }

  async function finishLogin (request) {
    const login = app.jwt.verify(request.cookies[COOKIE])
    if (login.aud !== COOKIE_AUDIENCE) throw new Error('The cookie is not from a provider login.')

    const email = await provider.finish(new URL(request.url, publicOrigin(request)), login.checks)
    if (!email) throw new Refusal(403, `${name} has not verified your email.`)
    const user = findUserByEmail(data, email)
    if (!user) throw new Refusal(403, `No account has the email that you use with ${name}.`)
    return issueCode(data, { userId: user.id, challenge: login.challenge })
  }

  app.get('/auth/provider', {
    config: { public: true },
    schema: { summary: "The sign-in provider's name, or null", response: { 200: z.object({ name: z.string().nullable() }) } }
  }, async () => ({ name }))

  app.get('/auth/provider/start', {
    config,
    onRequest,
    schema: {
      summary: 'Begin a provider login; open this in a browser',
      description: 'It ends with a redirect to `mixreview://sign-in` (app) or `/` (preview), with `?code=` or `?error=`.',
      querystring: startQuery
    }
  }, async (request, reply) => {
    const { returnTo, challenge } = request.query
    try {
      // The state says where to return, so that even a login whose cookie has expired finds its way back.
      const state = `${returnTo}.${randomSecret()}`
      const { url, checks } = await provider.begin({ redirectUri: publicOrigin(request) + CALLBACK_PATH, state })
      const login = app.jwt.sign({ aud: COOKIE_AUDIENCE, challenge, checks }, { expiresIn: `${LOGIN_SECONDS}s` })
      return reply.setCookie(COOKIE, login, { ...cookieOptions(request), maxAge: LOGIN_SECONDS }).redirect(url.href)
    } catch (error) {
      request.log.error({ err: error }, 'the sign-in provider did not answer')
      return sendBack(reply, returnTo, 'error', `Can't reach ${name}. Try again, or use your password.`)
    }
  })

  app.get(CALLBACK_PATH, {
    config,
    onRequest,
    schema: { summary: 'Where the provider sends the browser back', querystring: z.object({ state: secret }) }
  }, async (request, reply) => {
    const returnTo = request.query.state.startsWith('app.') ? 'app' : 'preview'
    reply.clearCookie(COOKIE, cookieOptions(request))
    try {
      return sendBack(reply, returnTo, 'code', await finishLogin(request))
    } catch (error) {
      request.log.warn({ err: error, providerSaid: error.error }, 'a provider login failed')
      return sendBack(reply, returnTo, 'error', explain(error))
    }
  })

  app.post('/auth/provider/exchange', {
    config,
    schema: {
      summary: "Trade a provider login's one-time code for tokens",
      body: z.object({ code: secret, verifier: secret }),
      response: { 200: tokensSchema }
    }
  }, async request => {
    const userId = redeemCode(data, request.body)
    if (!userId) throw new Refusal(401, UNFINISHED, { code: 'wrong_credentials' })
    return tokensFor(app, beginSignIn(data, userId))
  })
}
