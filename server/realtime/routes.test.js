import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { test } from 'node:test'
import { execaNode } from 'execa'
import { startBackend } from '../../test/support/backend.js'
import { joinProject, openSocket } from '../../test/support/socket.js'
import { resetPassword } from '../accounts/index.js'
import { removeMember, setVerdict, touchProject } from '../catalog/index.js'
import { createComment, deleteComment } from '../comments/index.js'
import { transact } from '../database/index.js'
import { CLOSE } from '../../rules/socket.js'
import { SOCKET_LIMITS } from './protocol.js'

const ABNORMAL_CLOSE = 1006
const MESSAGE_TOO_BIG = 1009

async function setUp (t, settings) {
  const backend = await startBackend(settings)
  t.after(() => backend.stop())
  const [owner, artist] = [await backend.addUser(), await backend.addUser()]
  const project = backend.addProject(owner, { members: [artist] })
  const fields = () => ({ clientId: randomUUID(), songId: project.songs[0].id, body: 'A note' })

  return {
    ...backend,
    owner,
    artist,
    project,
    fields,
    open: () => openSocket(backend.url, project.id),
    join: (user, options) => joinProject(backend.url, user, project.id, options)
  }
}

async function assertOpen (client) {
  client.send({ type: 'ping' })
  assert.deepEqual(await client.next(), { type: 'pong' })
}

test('members get each change once, in order, as the routes gave it', async t => {
  const { request, data, owner, artist, project, fields, join } = await setUp(t)
  const client = await join(artist)

  const draft = fields()
  const { body: created } = await request(owner, 'POST', '/comments', draft)
  await request(owner, 'POST', '/comments', draft)
  const { body: edited } = await request(owner, 'PATCH', `/comments/${created.id}`, { body: 'Changed' })
  const { body: liked } = await request(artist, 'POST', `/comments/${created.id}/reactions`, { emoji: '👍' })
  const deleted = deleteComment(data, created.id)
  setVerdict(data, project.songs[0].versions[0].id, 'approved')

  assert.deepEqual(await client.next(), { type: 'comment.created', comment: created })
  assert.deepEqual(await client.next(), { type: 'comment.updated', comment: edited })
  assert.deepEqual(await client.next(), { type: 'reaction.changed', comment: liked })
  assert.deepEqual(await client.next(), { type: 'comment.deleted', comment: deleted })
  assert.deepEqual(await client.next(), { type: 'project.changed' })
})

test('a socket hears nothing of other projects, of changes that were rolled back, or before it signs in', async t => {
  const { data, owner, project, addProject, fields, join, open } = await setUp(t)
  const [member, anonymous] = [await join(owner), await open()]

  createComment(data, { ...fields(), songId: addProject(owner).songs[0].id, authorId: owner.id })
  assert.throws(() => transact(data, () => {
    createComment(data, { ...fields(), authorId: owner.id })
    throw new Error('undone')
  }), /undone/)
  touchProject(data, project.id)

  assert.deepEqual(await member.next(), { type: 'project.changed' })
  await assertOpen(anonymous)
})

test('a change made by another process reaches the sockets', async t => {
  const { data, owner, fields, join } = await setUp(t)
  const { id } = createComment(data, { ...fields(), authorId: owner.id })
  const client = await join(owner)

  await execaNode(new URL('../cli.js', import.meta.url), ['comment', 'delete', id], { env: { DATA_DIR: data.dataDir } })
  const { type, comment } = await client.next()
  assert.deepEqual([type, comment.id, comment.body], ['comment.deleted', id, ''])
})

test('a removed member is cut off before the next comment, and the others stay', async t => {
  const { data, owner, artist, project, fields, join } = await setUp(t)
  const [staying, leaving] = [await join(owner), await join(artist)]

  removeMember(data, project.id, artist.id)
  createComment(data, { ...fields(), authorId: owner.id })

  assert.equal(await leaving.next(), null)
  assert.equal(await leaving.closed, CLOSE.notAMember)
  assert.deepEqual([(await staying.next()).type, (await staying.next()).type], ['project.changed', 'comment.created'])
  await assert.rejects(join(artist), /4403/)
})

test("signing out closes that device's socket, and a password reset closes all of the user's", async t => {
  const { request, data, owner, join } = await setUp(t)
  const { body: tablet } = await request(null, 'POST', '/auth/login', owner)
  const [onPhone, onTablet] = [await join(owner), await join(tablet)]

  await request(null, 'POST', '/auth/logout', owner)
  assert.equal(await onPhone.closed, CLOSE.notSignedIn)
  await assertOpen(onTablet)

  await resetPassword(data, { email: owner.email, password: 'a new password' })
  assert.equal(await onTablet.closed, CLOSE.notSignedIn)
})

test('a socket closes when its token expires, unless it has sent a newer one', async t => {
  const { app, request, owner, join } = await setUp(t)
  app.settings.accessTokenSeconds = 3
  const { body: brief } = await request(null, 'POST', '/auth/refresh', owner)
  const [renewed, expiring] = [await join(brief), await join(brief)]
  renewed.send({ type: 'auth', accessToken: owner.accessToken })

  assert.equal(await expiring.closed, CLOSE.notSignedIn)
  assert.deepEqual(await renewed.next(), { type: 'ready' })
  await assertOpen(renewed)
})

test('a socket that does not sign in in time is closed', async t => {
  const { open } = await setUp(t, { socketLimits: { authDeadlineMs: 20 } })
  assert.equal(await (await open()).closed, CLOSE.tooSlow)
})

test('heartbeats drop a dead socket and keep a live one', async t => {
  const { owner, join } = await setUp(t, { socketLimits: { heartbeatMs: 1000 } })
  const [live, dead] = [await join(owner), await join(owner, { autoPong: false })]

  assert.equal(await dead.closed, ABNORMAL_CLOSE)
  await once(live.socket, 'ping')
  await assertOpen(live)
})

test('a message that is malformed, too large or one too many closes the socket with the reason', async t => {
  const { open } = await setUp(t)
  const ping = '{"type":"ping"}'

  for (const [messages, code] of [
    [['{"type":"auth","accessToken":"nonsense"}'], CLOSE.notSignedIn],
    [['not JSON'], CLOSE.badMessage],
    [['null'], CLOSE.badMessage],
    [['{"type":"auth"}'], CLOSE.badMessage],
    [[' '.repeat(SOCKET_LIMITS.messageBytes) + ping], MESSAGE_TOO_BIG],
    [Array(SOCKET_LIMITS.messagesPerHeartbeat + 1).fill(ping), CLOSE.tooMany]
  ]) {
    const client = await open()
    messages.forEach(message => client.socket.send(message))
    assert.equal(await client.closed, code)
  }
})

test("one user's sockets are limited in number", async t => {
  const { owner, artist, join } = await setUp(t, { socketLimits: { socketsPerUser: 1 } })
  await join(owner)
  await assert.rejects(join(owner), /4429/)
  await assertOpen(await join(artist))
})
