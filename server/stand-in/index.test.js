import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import { makeTempFolder, removeFolder } from '../../test/support/backend.js'
import { spawnServer } from '../../test/support/serve-process.js'
import { joinProject } from '../../test/support/socket.js'
import { CLOSE } from '../../rules/socket.js'

const folder = await makeTempFolder()
const server = spawnServer({ HOST: 'not-read.invalid', DATA_DIR: path.join(folder, 'data'), TMPDIR: folder }, ['server/stand-in/index.js'])
after(() => server.stop('SIGKILL').then(() => removeFolder(folder)))
const { url, request } = await server.ready()

const login = () => request(null, 'POST', '/auth/login', { email: 'owner@example.com', password: 'stand-in' })
const flip = (name, body) => request(null, 'POST', `/stand-in/${name}`, body)
const { body: user } = await login()

test('the stand-in stays on loopback, and its fixed user has the demo', async () => {
  assert.equal(new URL(url).hostname, '127.0.0.1')
  assert.equal((await request(user, 'GET', '/projects')).body.length, 2)
})

test('it fails everything, or chosen routes, until it is told to recover', async () => {
  await flip('fail')
  assert.deepEqual([(await login()).status, (await request(user, 'GET', '/projects')).status], [503, 503])

  await flip('fail', { status: 500, path: '/projects' })
  assert.deepEqual([(await login()).status, (await request(user, 'GET', '/projects')).status], [200, 500])

  await flip('recover')
  assert.equal((await request(user, 'GET', '/projects')).status, 200)
})

test('it expires the access tokens so far, and a refresh gives one that works', async () => {
  const { body: [project] } = await request(user, 'GET', '/projects')
  const client = await joinProject(url, user, project.id)
  await flip('expire-tokens')

  assert.equal(await client.closed, CLOSE.notSignedIn)
  assert.equal((await request(user, 'GET', '/me')).status, 401)
  const { body: renewed } = await request(null, 'POST', '/auth/refresh', user)
  assert.equal((await request(renewed, 'GET', '/me')).status, 200)
})

test('it leaves nothing on the disk', async () => {
  assert.equal(await server.stop(), 0)
  assert.deepEqual(await readdir(folder), [])
})
