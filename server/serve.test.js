import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import { CLOSE } from '../rules/socket.js'
import { makeTempFolder, removeFolder, startBackend } from '../test/support/backend.js'
import { spawnServer } from '../test/support/serve-process.js'
import { joinProject } from '../test/support/socket.js'
import { projects } from './catalog/tables.js'
import { closeData, openData } from './database/index.js'

/** A new data folder, and a way to serve it; all is stopped and removed after the test. */
async function setUp (t) {
  const dataDir = await makeTempFolder()
  const servers = []
  t.after(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')))
    await removeFolder(dataDir)
  })

  function serve (env) {
    servers.push(spawnServer({ DATA_DIR: dataDir, ...env }))
    return servers.at(-1)
  }
  return { dataDir, serve }
}

async function setUpWithProject (t) {
  const { dataDir, serve } = await setUp(t)
  const backend = await startBackend({ dataDir })
  const user = await backend.addUser()
  const project = backend.addProject(user)
  await backend.stop()
  return { serve, user, project }
}

async function untilAProjectExists (dataDir) {
  const data = openData({ dataDir })
  while (!data.db.select().from(projects).get()) await sleep(20)
  closeData(data)
}

test('an empty data folder gets the demo and its password once, even if the first run is killed', { timeout: 300_000 }, async t => {
  const { dataDir, serve } = await setUp(t)
  const killed = serve()
  await killed.printed(/Making the demo/)
  await untilAProjectExists(dataDir)
  await killed.stop('SIGKILL')

  const first = serve()
  await first.ready()
  const [, email, password] = await first.printed(/Email: (\S+)\s+Password: (\S{16})\n/)
  assert.equal(await first.stop(), 0)

  const later = serve()
  const { url, request } = await later.ready()
  assert.match(url, /^http:\/\/127\.0\.0\.1:\d+$/)
  assert.doesNotMatch(later.output(), /demo|Password/i)

  const { body: tokens } = await request(null, 'POST', '/auth/login', { email, password })
  const { body: list } = await request(tokens, 'GET', '/projects')
  assert.deepEqual(list.map(project => project.type).sort(), ['album', 'single'])
  assert.ok(list.every(project => project.newCommentCount > 0))
})

test('a data folder that has a user gets no demo, and no switches', async t => {
  const { serve, user } = await setUpWithProject(t)
  const server = serve()
  const { request } = await server.ready()

  assert.doesNotMatch(server.output(), /demo/i)
  for (const name of ['fail', 'expire-tokens']) assert.equal((await request(user, 'POST', `/stand-in/${name}`)).status, 404)
})

test('every acknowledged comment, and the sign-in, outlive a kill', async t => {
  const { serve, user, project } = await setUpWithProject(t)
  const songId = project.songs[0].id
  const server = serve()
  const { request } = await server.ready()

  const acknowledged = []
  async function postUntilKilled () {
    while (true) {
      const { body } = await request(user, 'POST', '/comments', { clientId: randomUUID(), songId, body: 'A note' })
      if (acknowledged.push(body) === 30) server.stop('SIGKILL')
    }
  }
  await Promise.allSettled([postUntilKilled(), postUntilKilled(), postUntilKilled()])

  const restarted = await serve().ready()
  const { body: saved } = await restarted.request(user, 'GET', `/songs/${songId}/comments`)
  assert.ok(acknowledged.length >= 30)
  for (const comment of acknowledged) assert.deepEqual(saved.find(({ id }) => id === comment.id), comment)
})

test('stopping tells the sockets and exits cleanly, even with a client that has gone quiet', async t => {
  const { serve, user, project } = await setUpWithProject(t)
  const server = serve()
  const { url } = await server.ready()
  const [client, quiet] = [await joinProject(url, user, project.id), await joinProject(url, user, project.id)]
  quiet.socket.pause()
  t.after(() => quiet.socket.terminate())

  assert.equal(await server.stop('SIGINT'), 0)
  assert.equal(await client.closed, CLOSE.goingAway)
})

test('a bad port, a taken port and a folder that is already served are each named', async t => {
  const { serve } = await setUpWithProject(t)
  const { url, request } = await serve().ready()
  const { port } = new URL(url)

  for (const [env, message] of [
    [{ PORT: 'eighty' }, /PORT must be a number/],
    [{ PORT: port }, new RegExp(`Port ${port} is already in use`)],
    [{}, /Another backend is serving/]
  ]) {
    const refused = serve(env)
    assert.equal(await refused.exited, 1)
    assert.match(refused.output(), message)
    assert.doesNotMatch(refused.output(), /\n\s+at /)
  }
  assert.equal((await request(null, 'GET', '/health')).status, 204)
})
