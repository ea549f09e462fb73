import { all, call } from 'redux-saga/effects'

import { selectAccountStatus, selectSignInState } from '@core/account'
import { backendActions, endpoints, request, selectIsConnected, selectIsOffline } from '@core/backend'

import { startApp, until } from '../../../test/support/app'

const REFRESH = 'POST /auth/refresh'
const answer = (status, body = {}) => new Response(JSON.stringify(body), { status })

let backend, user, app

beforeAll(async () => { backend = await global.startBackend() })
afterAll(() => backend.stop())
beforeEach(async () => {
  user = await backend.addUser()
  app = await startApp({ backend, user })
})

/** Resolves with the body, or with the error. */
const ask = (endpoint, on = app) => on.run(function * () {
  try {
    return yield call(request, endpoint)
  } catch (error) {
    return error
  }
})

/** From now on the access token in use is refused, as an expired one is. */
function expireAccessToken () {
  const { Authorization } = app.network.requests.findLast(({ headers }) => headers.Authorization).headers
  app.network.intercept('GET /me', (send, { headers }) => headers.Authorization === Authorization ? answer(401) : send())
}

test('five requests refused at once share one refresh, and each is replayed once', async () => {
  expireAccessToken()
  const answers = await app.run(function * () {
    return yield all(Array.from({ length: 5 }, () => call(request, endpoints.getMe())))
  })

  expect(answers.map(me => me.id)).toEqual(Array(5).fill(user.id))
  expect(app.network.count(REFRESH)).toBe(1)
  expect(app.network.count('GET /me')).toBe(10)
})

test('cancelling the request that began a refresh does not take it from the others', async () => {
  expireAccessToken()
  let release
  app.network.intercept(REFRESH, send => new Promise(resolve => { release = () => resolve(send()) }))
  const first = app.store.runTask(request, endpoints.getMe())
  await until(() => release)
  const second = ask(endpoints.getMe())
  await until(() => app.network.count('GET /me') === 2)
  first.cancel()
  release()

  expect(await second).toMatchObject({ id: user.id })
  expect(app.network.count(REFRESH)).toBe(1)
})

test.each([
  ['gets 503', () => answer(503)],
  ['is rate limited', () => answer(429)],
  ['gets no answer', () => { throw new TypeError('Network request failed') }],
  ["meets a hotel's sign-in page", () => new Response('<html>')]
])('a refresh that %s leaves the user signed in and offline until it works', async (_, fail) => {
  expireAccessToken()
  const mend = app.network.intercept(REFRESH, fail)

  expect(await ask(endpoints.getMe())).toMatchObject({ status: 0, message: "Can't reach the server" })
  expect(app.select(selectAccountStatus)).toBe('signedIn')
  expect(app.select(selectIsOffline)).toBe(true)

  mend()
  await app.until(state => !selectIsOffline(state))
  expect(app.actions).toContainEqual(backendActions.reconnected())
})

test('a refresh that the backend refuses leads to Sign-in', async () => {
  await backend.request(null, 'POST', '/auth/logout', { refreshToken: app.phone.signIn.refreshToken })

  expect(await ask(endpoints.getMe())).toMatchObject({ status: 401 })
  await app.untilStatus('signedOut')
  expect(app.select(selectSignInState).message).toMatch('Sign in again')
  expect(app.network.count(REFRESH)).toBe(1)
  expect(app.phone.signIn).toBeNull()
})

test('a request refused again after its refresh leads to Sign-in, not to a loop', async () => {
  app.network.intercept('GET /me', () => answer(401))
  await ask(endpoints.getMe())
  await app.untilStatus('signedOut')

  expect(app.network.count(REFRESH)).toBe(1)
})

test('the sign-in survives the loss of a rotated token, with a restart too', async () => {
  expireAccessToken()
  const mend = app.network.intercept(REFRESH, async send => {
    await send()
    throw new TypeError('Network request failed')
  })
  await ask(endpoints.getMe())
  app.stop()
  mend()

  expect(await ask(endpoints.getMe(), await app.restart())).toMatchObject({ id: user.id })
})

test('a rotated token is in the keychain before the request is replayed', async () => {
  expireAccessToken()
  let requestsWhenSaved
  const { save } = app.device.keychain
  app.device.keychain.save = async signIn => {
    await backend.request(null, 'GET', '/health')
    requestsWhenSaved = app.network.count('GET /me')
    await save(signIn)
  }
  await ask(endpoints.getMe())

  expect(requestsWhenSaved).toBe(1)
  expect(app.network.count('GET /me')).toBe(2)
})

test('while the keychain cannot be written, the token in it keeps working', async () => {
  app.device.keychain.save = async () => { throw new Error('The phone is locked') }
  for (let expiry = 0; expiry < 3; expiry++) {
    let isExpired = true
    const stop = app.network.intercept('GET /me', send => {
      if (!isExpired) return send()
      isExpired = false
      return answer(401)
    })
    expect(await ask(endpoints.getMe())).toMatchObject({ id: user.id })
    stop()
  }

  expect(await ask(endpoints.getMe(), await app.restart())).toMatchObject({ id: user.id })
})

test('a request that is never answered times out and is aborted', async () => {
  let signal
  app.device.fetch = (url, init) => new Promise(() => { signal ??= init.signal })

  expect(await ask({ ...endpoints.getMe(), timeoutMs: 1 })).toMatchObject({ status: 0, isUnreachable: true })
  expect(signal.aborted).toBe(true)
})

test("an error keeps the backend's status, code and fields", async () => {
  const [song] = backend.addProject(user).songs
  const error = await ask(endpoints.postComment({ clientId: 'a-client-id-of-some-length', songId: song.id, body: ' ' }))

  expect(error).toMatchObject({ status: 400, isUnreachable: false, fields: { body: expect.any(String) } })
  expect(app.select(selectIsOffline)).toBe(false)
})

test('airplane mode reads as offline at once, and its end as a reconnect', () => {
  app.network.setConnected(false)
  expect([app.select(selectIsConnected), app.select(selectIsOffline)]).toEqual([false, true])

  app.network.setConnected(true)
  expect(app.actions).toContainEqual(backendActions.reconnected())
})

test('an answer that arrives after signing out reaches nobody', async () => {
  let release
  app.network.intercept('GET /me', async send => {
    const response = await send()
    return new Promise(resolve => { release = () => resolve(response) })
  })
  const late = ask(endpoints.getMe())
  await until(() => release)
  await app.signOut()
  await app.signIn(await backend.addUser())
  release()

  expect(await late).toMatchObject({ status: 401 })
  expect(app.select(selectAccountStatus)).toBe('signedIn')
})

test('values cannot change the route that they are put in', () => {
  expect(endpoints.getProject('../me?x').path).toBe('/projects/..%2Fme%3Fx')
  expect(endpoints.getAudio({ versionId: 'v', profile: 'high', segment: 0 }).path).toBe('/versions/v/audio?profile=high&segment=0')
})
