import assert from 'node:assert/strict'
import { after, beforeEach, test } from 'node:test'
import { startBackend } from '../../test/support/backend.js'
import { leaveNoRoom } from '../../test/support/no-room.js'
import { startPath, startProviderLogin } from '../../test/support/provider-login.js'
import { findUserByEmail, randomSecret } from './index.js'

const { identity, backend, logIn, exchange, stop } = await startProviderLogin()
after(stop)
const user = await backend.addUser({ email: 'artist@example.com' })

beforeEach(() => { identity.account = { email: 'Artist@Example.com', email_verified: true } })

test('a provider login hands the app a code that gives tokens once', async () => {
  const { url, code, visited } = await logIn()
  assert.equal(url.href, `mixreview://sign-in?code=${code}`)
  assert.equal(visited[1].searchParams.get('code_challenge_method'), 'S256')

  const { body: tokens } = await exchange({ code })
  assert.equal((await backend.request(tokens, 'GET', '/me')).body.id, user.id)
  assert.equal((await exchange({ code })).status, 401)
})

test('the preview gets its code at its own address, and no other return address is taken', async () => {
  const { url, code } = await logIn({ returnTo: 'preview' })
  assert.equal(url.href, `${backend.url}/?code=${code}`)
  assert.equal((await backend.request(null, 'GET', startPath('https://example.com'))).status, 400)
})

test('a code is of no use without the verifier of the app that began the login', async () => {
  const { code } = await logIn()
  assert.equal((await exchange({ code, verifier: randomSecret() })).status, 401)
  assert.equal((await exchange({ code })).status, 401)
})

test('a code expires', async t => {
  const { code } = await logIn()
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 3 * 60_000 })
  assert.equal((await exchange({ code })).status, 401)
})

test('a provider login makes no account', async () => {
  identity.account.email = 'stranger@example.com'
  assert.equal((await logIn()).error, 'No account has the email that you use with Studio ID.')
  assert.equal(findUserByEmail(backend.data, 'stranger@example.com'), null)
})

test('a login that is cancelled, has another state or comes from another browser returns with a message', async () => {
  const otherState = await logIn({ atCallback: url => url.searchParams.set('state', 'app.other') })
  const otherBrowser = await logIn({ atCallback: (url, cookies) => cookies.clear() })
  identity.account = null
  const cancelled = await logIn()

  for (const { url } of [otherState, otherBrowser, cancelled]) {
    assert.equal(decodeURIComponent(url.href), 'mixreview://sign-in?error=The sign-in was not completed. Try again.')
  }
})

test('a login that a full disk stops says so', async t => {
  leaveNoRoom(t, backend.data)
  assert.match((await logIn()).error, /disk is full/)
})

test('a provider that does not answer is named, and passwords still work', async t => {
  const provider = { ...identity.settings, issuer: `${identity.settings.issuer}/missing` }
  const other = await startBackend({ provider, logLevel: 'silent' })
  t.after(() => other.stop())

  const { headers } = await other.request(null, 'GET', startPath('app'))
  assert.match(decodeURIComponent(headers.get('location')), /^mixreview:\/\/sign-in\?error=Can't reach Studio ID/)
  assert.equal((await other.request(null, 'POST', '/auth/login', await other.addUser())).status, 200)
})

test('the provider has a name only when one is set', async t => {
  const plain = await startBackend()
  t.after(() => plain.stop())

  assert.deepEqual((await backend.request(null, 'GET', '/auth/provider')).body, { name: 'Studio ID' })
  assert.deepEqual((await plain.request(null, 'GET', '/auth/provider')).body, { name: null })
  assert.equal((await plain.request(null, 'GET', startPath('app'))).status, 404)
})
