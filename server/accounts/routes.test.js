import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { after, test } from 'node:test'
import { startBackend } from '../../test/support/backend.js'
import { leaveNoRoom } from '../../test/support/no-room.js'
import { addUser, findUser, resetPassword } from './index.js'
import { REFRESH_TOKEN_DAYS } from './sign-ins.js'
import { refreshTokens } from './tables.js'

const DAY_MS = 24 * 60 * 60 * 1000

const backend = await startBackend()
after(() => backend.stop())
const { request, data } = backend

const login = ({ email, password }) => request(null, 'POST', '/auth/login', { email, password })
const refresh = ({ refreshToken }) => request(null, 'POST', '/auth/refresh', { refreshToken })
const statusOfMe = async tokens => (await request(tokens, 'GET', '/me')).status

test('signing in gives tokens and the user, and nothing else about them', async () => {
  const user = await backend.addUser({ name: 'Producer' })
  const { body, headers } = await login(user)

  const profile = { id: user.id, email: user.email, displayName: 'Producer', avatarUrl: null }
  assert.deepEqual(body.user, profile)
  assert.deepEqual((await request(body, 'GET', '/me')).body, profile)
  assert.equal(headers.get('cache-control'), 'no-store')
})

test('an email signs in whatever its case and the spaces around it', async () => {
  const { password } = await backend.addUser({ email: 'owner@example.com' })
  const { body } = await login({ email: ' Owner@Example.com ', password })
  assert.equal(body.user.email, 'owner@example.com')
})

test('a password matches however its accents were composed, but not with added spaces', async () => {
  const { email } = await backend.addUser({ password: 'caf\u00e9 au lait' })
  assert.equal((await login({ email, password: 'cafe\u0301 au lait' })).status, 200)
  assert.equal((await login({ email, password: 'caf\u00e9 au lait ' })).status, 401)
})

test('an unknown email and a wrong password get the same answer', async () => {
  const { email } = await backend.addUser()
  const wrong = await login({ email, password: 'not the password' })
  const unknown = await login({ email: 'nobody@example.com', password: 'not the password' })

  assert.deepEqual(wrong.body, { statusCode: 401, message: 'Wrong email or password.', code: 'wrong_credentials' })
  assert.deepEqual([unknown.status, unknown.body], [wrong.status, wrong.body])
})

test('missing credentials are named field by field', async () => {
  const { status, body } = await login({ email: ' ' })
  assert.equal(status, 400)
  assert.deepEqual(body.fields, { email: 'Enter your email.', password: 'Enter your password.' })
})

test('a second user with the same email, or with a short password, is refused', async () => {
  const user = await backend.addUser()
  await assert.rejects(addUser(data, { ...user, email: user.email.toUpperCase() }), /already exists/)
  await assert.rejects(addUser(data, { ...user, email: 'new@example.com', password: 'short' }), /at least 8 characters/)
})

test('passwords and refresh tokens are stored only as hashes, in files that others cannot read', async () => {
  const user = await backend.addUser()
  assert.match(findUser(data, user.id).passwordHash, /^\$argon2id\$/)
  assert.ok(!JSON.stringify(data.db.select().from(refreshTokens).all()).includes(user.refreshToken))

  for (const file of ['signing.key', 'mix-review.sqlite', 'mix-review.sqlite-wal']) {
    assert.equal(statSync(path.join(data.dataDir, file)).mode & 0o777, 0o600, file)
  }
})

test('each data folder has its own signing key', async t => {
  const other = await startBackend()
  t.after(() => other.stop())
  const keyOf = ({ dataDir }) => readFileSync(path.join(dataDir, 'signing.key'), 'utf8')
  assert.notEqual(keyOf(other.data), keyOf(data))
})

test('an access token that was altered, unsigned or made for another purpose is refused', async () => {
  const [user, other] = [await backend.addUser(), await backend.addUser()]
  const [header, claims, signature] = user.accessToken.split('.')
  const noAlgorithm = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url')

  for (const accessToken of [
    `${header}.${other.accessToken.split('.')[1]}.${signature}`,
    `${noAlgorithm}.${claims}.`,
    backend.app.jwt.sign({ ...backend.app.jwt.decode(user.accessToken), aud: 'something else' }),
    user.refreshToken
  ]) assert.equal(await statusOfMe({ accessToken }), 401)
  assert.equal((await request(null, 'GET', `/me?access_token=${user.accessToken}`)).status, 401)
})

test('an access token lasts 15 minutes, and an unused refresh token 90 days', async t => {
  const user = await backend.addUser()
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })

  t.mock.timers.tick(16 * 60_000)
  assert.equal(await statusOfMe(user), 401)
  const { body: renewed } = await refresh(user)
  assert.equal(await statusOfMe(renewed), 200)

  t.mock.timers.tick((REFRESH_TOKEN_DAYS + 1) * DAY_MS)
  assert.equal((await refresh(renewed)).status, 401)
})

test('a refresh token whose reply was lost works until a new one is used; after that it ends the sign-in', async () => {
  const first = await backend.addUser()
  const { body: otherDevice } = await login(first)
  await refresh(first)
  await refresh(first)
  const { body: second } = await refresh(first)
  assert.notEqual(second.refreshToken, first.refreshToken)
  const { body: third } = await refresh(second)
  assert.equal(await statusOfMe(third), 200)

  assert.equal((await refresh(first)).status, 401)
  assert.equal((await refresh(third)).status, 401)
  assert.equal(await statusOfMe(third), 401)
  assert.equal(await statusOfMe(otherDevice), 200)
})

test('of two tokens issued for the same one, either may go on, but not both', async () => {
  const user = await backend.addUser()
  const { body: earlier } = await refresh(user)
  const { body: later } = await refresh(user)

  const { body: next } = await refresh(earlier)
  assert.equal(await statusOfMe(next), 200)
  assert.equal((await refresh(later)).status, 401)
  assert.equal(await statusOfMe(next), 401)
})

test('on a full disk the current refresh token stays in use, a spent one stays refused, and a sign-in names the cause', async t => {
  const spent = await backend.addUser()
  const { body: current } = await refresh((await refresh(spent)).body)
  const fullDisk = leaveNoRoom(t, data)

  const { body: renewed } = await refresh(current)
  assert.deepEqual([renewed.refreshToken, await statusOfMe(renewed)], [current.refreshToken, 200])
  assert.equal((await refresh(spent)).status, 401)
  assert.match((await login(spent)).body.message, /disk is full/)

  fullDisk.restore()
  const { status, body } = await refresh(renewed)
  assert.deepEqual([status, body.refreshToken === current.refreshToken], [200, false])
})

test('signing out ends the tokens of that device at once, and may be repeated', async () => {
  const user = await backend.addUser()
  const { body: otherDevice } = await login(user)
  const logout = () => request(null, 'POST', '/auth/logout', { refreshToken: user.refreshToken })

  assert.deepEqual([(await logout()).status, (await logout()).status], [204, 204])
  assert.equal((await logout()).headers.get('clear-site-data'), '"cache"')
  assert.equal(await statusOfMe(user), 401)
  assert.equal((await refresh(user)).status, 401)
  assert.equal(await statusOfMe(otherDevice), 200)
})

test('resetting a password signs the user out everywhere', async () => {
  const user = await backend.addUser()
  await resetPassword(data, { email: user.email, password: 'a new password' })

  assert.equal(await statusOfMe(user), 401)
  assert.equal((await refresh(user)).status, 401)
  assert.equal((await login(user)).status, 401)
  assert.equal((await login({ ...user, password: 'a new password' })).status, 200)
})
