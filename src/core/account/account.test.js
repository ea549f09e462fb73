import { createHash } from 'node:crypto'

import { accountActions, selectAccountStatus, selectSignInState, selectUser } from '@core/account'
import { endpoints, request, selectIsOffline } from '@core/backend'
import { selectProjects } from '@core/projects'

import { startApp, until } from '../../../test/support/app'

let backend, user

beforeAll(async () => { backend = await global.startBackend() })
afterAll(() => backend.stop())
beforeEach(async () => { user = await backend.addUser() })

const selectMessage = state => selectSignInState(state).message

describe('signing in with a password', () => {
  test('spaces and capitals in the email do not matter', async () => {
    const owner = await backend.addUser({ email: 'owner@example.com' })
    const app = await startApp({ backend, user: { ...owner, email: ' Owner@Example.com ' } })

    expect(app.select(selectUser)).toMatchObject({ id: owner.id, email: 'owner@example.com' })
  })

  test("a wrong password shows the backend's message and never refreshes", async () => {
    const app = await startApp({ backend })
    const wrong = { email: user.email, password: 'not the password' }
    const { body } = await backend.request(null, 'POST', '/auth/login', wrong)

    await expect(app.signIn(wrong)).rejects.toThrow(body.message)
    expect(app.select(selectAccountStatus)).toBe('signedOut')
    expect(app.network.count('/auth/refresh')).toBe(0)
  })

  test('an unreachable server says so, and the next try can work', async () => {
    const app = await startApp({ backend })
    app.network.setServerUp(false)
    await expect(app.signIn(user)).rejects.toThrow("Can't reach the server")

    app.network.setServerUp(true)
    await app.signIn(user)
    expect(app.select(selectIsOffline)).toBe(false)
  })

  test('the refresh token is in the keychain and nowhere else, and no token is in a URL', async () => {
    const app = await startApp({ backend, user })
    const accessToken = app.network.requests.at(-1).headers.Authorization.replace('Bearer ', '')
    const elsewhere = JSON.stringify([[...app.phone.stored], app.store.getState(), app.network.requests.map(({ route }) => route)])

    expect(app.phone.signIn).toEqual({ userId: user.id, refreshToken: expect.any(String) })
    for (const secret of [app.phone.signIn.refreshToken, accessToken, user.password]) expect(elsewhere).not.toContain(secret)
  })
})

describe('a cold start', () => {
  test('goes on with the sign-in without a network, and catches up later', async () => {
    const first = await startApp({ backend, user })
    first.network.setConnected(false)
    const app = await first.restart()
    expect(app.select(selectUser)).toMatchObject({ id: user.id, email: user.email })

    backend.addProject(user)
    app.network.setConnected(true)
    await app.until(state => selectProjects(state).length === 1)
  })

  test("fetches the user's details again if the cache was cleared", async () => {
    const first = await startApp({ backend, user })
    first.phone.stored.clear()
    const app = await first.restart()

    expect(await app.until(state => selectUser(state).email)).toBe(user.email)
  })

  test('with biometrics shows and fetches nothing until unlocked', async () => {
    const first = await startApp({ backend, user, hasBiometrics: true })
    const requestsBefore = first.network.requests.length
    const app = await first.restart()
    expect([app.select(selectAccountStatus), app.select(selectUser), app.phone.prompts]).toEqual(['locked', null, 0])
    expect(app.network.requests).toHaveLength(requestsBefore)

    app.dispatch(accountActions.unlockRequested())
    await app.untilStatus('signedIn')
    expect(app.phone.prompts).toBe(1)
  })

  test('a failed unlock leaves the password as a way in', async () => {
    const app = await (await startApp({ backend, user, hasBiometrics: true })).restart()
    app.phone.isRecognised = false
    app.dispatch(accountActions.unlockRequested())
    expect(await app.until(selectMessage)).toMatch('password')
    expect(app.select(selectAccountStatus)).toBe('locked')

    await app.signIn(user)
    expect(app.select(selectUser).id).toBe(user.id)
  })
})

test('a token that expires on a locked phone is refreshed with no biometric prompt', async () => {
  const app = await startApp({ backend, user, hasBiometrics: true })
  app.phone.setActive(false)
  const undo = app.network.intercept('GET /me', () => {
    undo()
    return new Response(null, { status: 401 })
  })

  expect(await app.run(request, endpoints.getMe())).toMatchObject({ id: user.id })
  expect([app.network.count('/auth/refresh'), app.phone.prompts]).toEqual([1, 0])
})

describe('signing out', () => {
  test('revokes the sign-in at the backend', async () => {
    const app = await startApp({ backend, user })
    const signedIn = { accessToken: app.network.requests.at(-1).headers.Authorization.replace('Bearer ', '') }
    const { refreshToken } = app.phone.signIn
    await app.signOut()

    await until(async () => (await backend.request(signedIn, 'GET', '/me')).status === 401)
    expect((await backend.request(null, 'POST', '/auth/refresh', { refreshToken })).status).toBe(401)
  })

  test('during a refresh, and offline, still leaves the keychain empty', async () => {
    const first = await startApp({ backend, user })
    let release
    first.network.intercept('/auth/refresh', async send => {
      const response = await send()
      return new Promise(resolve => { release = () => resolve(response) })
    })
    const app = await first.restart()
    await until(() => release)
    app.network.setConnected(false)
    app.dispatch(accountActions.signOutRequested())
    release()
    await app.untilStatus('signedOut')

    expect(app.phone.signIn).toBeNull()
    expect((await app.restart()).select(selectAccountStatus)).toBe('signedOut')
  })
})

describe('provider login', () => {
  test('the code is exchanged with the verifier behind the challenge, even if the app was closed meanwhile', async () => {
    const first = await startApp({ backend })
    first.dispatch(accountActions.providerLoginRequested())
    const { searchParams } = new URL(await until(() => first.phone.opened[0]))
    const app = await first.restart()
    app.phone.openLink('mixreview://sign-in?code=made-up')

    expect(await app.until(selectMessage)).toBeTruthy()
    const { code, verifier } = app.network.requests.find(({ route }) => route.includes('/exchange')).body
    expect(code).toBe('made-up')
    expect(createHash('sha256').update(verifier).digest('base64url')).toBe(searchParams.get('challenge'))
    expect(app.phone.stored.size).toBe(0)
  })

  test("the provider's refusal is shown", async () => {
    const app = await startApp({ backend })
    app.dispatch(accountActions.providerLoginRequested())
    await until(() => app.phone.opened[0])
    app.phone.openLink('mixreview://sign-in?error=No+account+has+that+email.')

    expect(await app.until(selectMessage)).toBe('No account has that email.')
  })

  test('a return link that this device did not ask for is not exchanged', async () => {
    const app = await startApp({ backend })
    app.phone.openLink('mixreview://sign-in?code=from-elsewhere')

    expect(await app.until(selectMessage)).toMatch('not started here')
    expect(app.network.count('/exchange')).toBe(0)
  })

  test('a return link opened while signed in is not kept for later', async () => {
    const app = await startApp({ backend, user })
    app.phone.openLink('mixreview://sign-in?code=late')
    await app.signOut()
    await app.signIn(user)

    expect(app.actions.some(accountActions.providerReturned.match)).toBe(false)
  })
})
