import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startBackend } from '../../test/support/backend.js'
import { WRONG_PASSWORDS } from '../accounts/routes.js'
import { BODY_LIMIT_BYTES, RATES } from './limits.js'

const { max: ALLOWED_GUESSES, timeWindow } = WRONG_PASSWORDS.perAddressAndEmail

async function setUp (t, settings) {
  const backend = await startBackend({ rateLimits: true, inMemory: true, ...settings })
  t.after(() => backend.stop())
  const user = await backend.addUser()
  const login = (fields, headers) => backend.request(null, 'POST', '/auth/login', { ...user, ...fields }, headers)
  const guessMany = (count, fields, headers) =>
    Promise.all(Array.from({ length: count }, () => login({ password: 'a wrong guess', ...fields }, headers)))
  const send = (method, url, payload, headers) =>
    backend.app.inject({ method, url, payload, headers: { authorization: `Bearer ${user.accessToken}`, 'content-type': 'application/json', ...headers } })
  return { ...backend, user, login, guessMany, send }
}

const from = address => ({ 'x-forwarded-for': address })
const countStatus = (answers, wanted) => answers.filter(({ status }) => status === wanted).length

test('wrong passwords are limited, even in a burst, and alike for an unknown email', async t => {
  const { guessMany } = await setUp(t)
  for (const fields of [{}, { email: 'nobody@example.com' }]) {
    const answers = await guessMany(ALLOWED_GUESSES + 5, fields)
    assert.deepEqual([countStatus(answers, 401), countStatus(answers, 429)], [ALLOWED_GUESSES, 5])
  }
})

test('the refusal says how long to wait, spares colleagues at the same address, and passes', async t => {
  const { user, login, guessMany, addUser } = await setUp(t)
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  await guessMany(ALLOWED_GUESSES)

  const { body, headers } = await login({ email: ` ${user.email.toUpperCase()}` })
  assert.deepEqual(body, { statusCode: 429, message: 'Too many attempts. Try again in 15 minutes.', code: 'rate_limited' })
  assert.equal(headers.get('retry-after'), '900')
  assert.equal((await login(await addUser())).status, 200)

  t.mock.timers.tick(timeWindow)
  assert.equal((await login()).status, 200)
})

test('right passwords are not counted', async t => {
  const { login } = await setUp(t)
  for (let count = 0; count <= ALLOWED_GUESSES; count++) assert.equal((await login()).status, 200)
})

test('a forwarded address counts only when the proxy is trusted', async t => {
  for (const [trustProxy, status] of [[false, 429], [['loopback'], 200]]) {
    const { login, guessMany } = await setUp(t, { trustProxy })
    await guessMany(ALLOWED_GUESSES, {}, from('192.0.2.1'))
    assert.equal((await login({}, from('192.0.2.2'))).status, status)
  }
})

test('a flood of writes by one user is refused, and does not touch reading or other users', async t => {
  const { request, user, addUser, send } = await setUp(t)
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  for (let count = 0; count < RATES.writes.max; count++) assert.equal((await send('POST', '/comments', {})).statusCode, 400)

  assert.equal((await send('POST', '/comments', {})).json().message, 'Too many requests. Try again in a minute.')
  assert.equal((await request(user, 'GET', '/projects')).status, 200)
  assert.equal((await request(await addUser(), 'POST', '/comments', {})).status, 400)
})

test('the longest comment fits in a request even when every character is escaped', async t => {
  const { user, addProject, send } = await setUp(t)
  const payload = `{"clientId":"long","songId":"${addProject(user).songs[0].id}","body":"${'\\ud83c\\udfa7'.repeat(4000)}"}`
  assert.equal((await send('POST', '/comments', payload)).json().body, '🎧'.repeat(4000))
})

test('a request that is too large, too deep or not JSON gets a clear refusal', async t => {
  const { send } = await setUp(t)
  const nested = `{"clientId":${'['.repeat(30_000)}${']'.repeat(30_000)}}`

  for (const [payload, headers, statusCode, message] of [
    [{ body: 'a'.repeat(BODY_LIMIT_BYTES) }, {}, 413, /at most 64 KiB/],
    [nested, {}, 400, /^clientId: .*expected string/],
    ['{"body":', {}, 400, /not valid JSON/],
    ['null', {}, 400, /^body: .*expected object/],
    ['<comment/>', { 'content-type': 'application/xml' }, 415, /as application\/json/]
  ]) {
    const answer = (await send('POST', '/comments', payload, headers)).json()
    assert.equal(answer.statusCode, statusCode)
    assert.match(answer.message, message)
  }
})
