import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, beforeEach, test } from 'node:test'
import { eq } from 'drizzle-orm'
import { commentChecksum, REACTIONS } from '../../rules/comment.js'
import { startBackend } from '../../test/support/backend.js'
import { versions } from '../catalog/tables.js'
import { now } from '../database/columns.js'
import { MAX_REACTIONS_PER_USER } from './changes.js'
import { createComment, deleteComment } from './index.js'

const TEN_MINUTES_MS = 600_000

const backend = await startBackend()
after(() => backend.stop())
const { request, data } = backend
const engineer = await backend.addUser()
const artist = await backend.addUser({ name: 'Artist' })
let project, song, otherSong

beforeEach(() => {
  project = backend.addProject(engineer, { songCount: 2, members: [artist] });
  [song, otherSong] = project.songs
})

const send = (fields, user = artist) => request(user, 'POST', '/comments', { clientId: randomUUID(), songId: song.id, body: 'A note', ...fields })
const post = async (fields, user) => (await send(fields, user)).body
const edit = ({ id }, body, user = artist) => request(user, 'PATCH', `/comments/${id}`, { body })
const react = ({ id }, emoji, user = engineer) => request(user, 'POST', `/comments/${id}/reactions`, { emoji })
const unreact = ({ id }, emoji) => request(engineer, 'DELETE', `/comments/${id}/reactions/${encodeURIComponent(emoji)}`)
const markSeen = async lastSeenAt => (await request(engineer, 'PUT', '/read-markers', { songId: song.id, lastSeenAt })).body
const newCount = async () => (await request(engineer, 'GET', `/projects/${project.id}`)).body.newCommentCount

async function list (since) {
  const query = since ? `?${new URLSearchParams({ since })}` : ''
  return (await request(engineer, 'GET', `/songs/${song.id}/comments${query}`)).body
}

test('a comment keeps its stamp, and one at 0:00 differs from one with none', async () => {
  const stamped = await post({ versionId: song.versions[1].id, timestampMs: 0 })
  const general = await post({})

  assert.deepEqual([stamped.versionLabel, stamped.timestampMs, stamped.authorName], ['B', 0, 'Artist'])
  assert.deepEqual([general.versionId, general.timestampMs], [null, null])
  assert.deepEqual(await list(), [stamped, general])
})

test("a comment's author and times are the server's to set", async () => {
  const comment = await post({ authorId: engineer.id, guestName: 'Label', createdAt: '2000-01-01T00:00:00.000Z' })
  assert.deepEqual([comment.authorId, comment.guestName], [artist.id, null])
  assert.ok(comment.createdAt >= project.updatedAt)
})

test('a post that is repeated, even five times at once, makes one comment', async () => {
  const clientId = randomUUID()
  const answers = await Promise.all(Array.from({ length: 5 }, () => post({ clientId })))

  assert.deepEqual(await list(), [answers[0]])
  answers.forEach(answer => assert.deepEqual(answer, answers[0]))
  assert.equal((await send({ clientId }, engineer)).body.code, 'client_id_taken')
})

test("a reply to a reply joins the thread's first comment", async () => {
  const root = await post({})
  const reply = await post({ parentId: root.id })
  assert.equal((await post({ parentId: reply.id })).parentId, root.id)
})

test('a comment written offline is taken although its version and its parent have gone since', async () => {
  const [version] = song.versions
  const parent = deleteComment(data, (await post({})).id)
  data.db.update(versions).set({ deletedAt: now() }).where(eq(versions.id, version.id)).run()

  const comment = await post({ versionId: version.id, timestampMs: version.durationMs + 1000, parentId: parent.id })
  assert.deepEqual([comment.versionLabel, comment.parentId], ['A', parent.id])
})

test('a bad comment is refused with the field at fault, and nothing is saved', async () => {
  const elsewhere = await post({ songId: otherSong.id })
  for (const fields of [
    { body: '   ' }, { body: 'a'.repeat(4001) }, { body: 7 }, { clientId: undefined },
    { timestampMs: -1 }, { timestampMs: 1.5 }, { timestampMs: '45000' }, { timestampMs: 1e15 },
    { versionId: otherSong.versions[0].id }, { parentId: elsewhere.id }, { parentId: 'missing' }
  ]) {
    const { status, body } = await send(fields)
    assert.deepEqual([status, Object.keys(body.fields)], [400, Object.keys(fields)])
  }
  assert.deepEqual(await list(), [])
})

test('the longest comments, and text that looks like code, come back as they were written', async () => {
  const bodies = ['a'.repeat(4000), '🎧'.repeat(4000), 'השירה חזקה מדי', '<script>alert(1)</script>', "'); drop table comments; --", 'a\u0000b']
  for (const body of bodies) await post({ body })
  assert.deepEqual((await list()).map(comment => comment.body), bodies)
})

test('only the author edits, and an edit that changes nothing leaves no mark', async () => {
  const comment = await post({})
  assert.deepEqual((await edit(comment, comment.body)).body, comment)
  assert.equal((await edit(comment, 'Mine now', engineer)).body.code, 'not_the_author')

  const { body: edited } = await edit(comment, 'A better note')
  assert.deepEqual([edited.body, edited.revision, edited.createdAt], ['A better note', 2, comment.createdAt])
  assert.ok(edited.editedAt > comment.createdAt)
})

test("a deleted comment's text leaves every answer, and its replies stay", async () => {
  const comment = await post({ body: 'Regretted' })
  const reply = await post({ parentId: comment.id, body: 'Agreed' })
  await react(comment, '👍')
  deleteComment(data, comment.id)

  const [removed, kept] = await list()
  assert.deepEqual([removed.deleted, removed.body, removed.reactions], [true, '', []])
  assert.deepEqual(kept, reply)
  assert.deepEqual(await post({ clientId: comment.clientId, body: 'Regretted' }), removed)
  assert.equal((await edit(comment, 'Back again')).body.code, 'comment_removed')
  assert.equal((await react(comment, '👍')).body.code, 'comment_removed')
})

test('a reaction is set to the wanted state, however often it is sent', async () => {
  const comment = await post({})
  await react(comment, '❤️', artist)
  const { body: added } = await react(comment, '❤️')
  assert.equal(added.reactions.length, 2)
  assert.deepEqual((await react(comment, '❤️')).body, added)

  const { body: removed } = await unreact(comment, '❤️')
  assert.deepEqual(removed.reactions, [{ userId: artist.id, emoji: '❤️' }])
  assert.deepEqual([removed.revision, removed.editedAt], [added.revision + 1, null])
  assert.deepEqual((await unreact(comment, '❤️')).body, removed)
})

test('a reaction is one emoji, and a user adds only so many to a comment', async () => {
  const comment = await post({})
  for (const emoji of ['', 'ok', '1', '👍👍', '<b>']) assert.equal((await react(comment, emoji)).status, 400)

  const animals = Array.from({ length: MAX_REACTIONS_PER_USER }, (_, index) => String.fromCodePoint(0x1f400 + index))
  const emojis = [...REACTIONS, ...animals]
  for (const emoji of emojis.slice(0, MAX_REACTIONS_PER_USER)) assert.equal((await react(comment, emoji)).status, 200)
  assert.match((await react(comment, emojis.at(-1))).body.message, /at most 20 reactions/)
})

for (const [clock, stepMs] of [['stands still', 0], ['is set back', -TEN_MINUTES_MS]]) {
  test(`since gives every edit, deletion, reaction and new comment while the server's clock ${clock}`, async t => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
    const old = []
    for (const body of ['untouched', 'to edit', 'to delete', 'to like', 'last']) old.push(await post({ body }))
    t.mock.timers.setTime(Date.now() + stepMs)

    await edit(old[1], 'edited')
    deleteComment(data, old[2].id)
    await react(old[3], '🔥')
    await post({ body: 'new' })

    const changes = await list(old.at(-1).createdAt)
    assert.deepEqual(changes.map(({ body, revision }) => [body, revision]), [['edited', 2], ['', 2], ['to like', 2], ['last', 1], ['new', 1]])
  })
}

test('since may be in any time zone, but must be a time', async () => {
  const comment = await post({})
  const inBerlin = new Date(Date.parse(comment.createdAt) + 3_600_000).toISOString().replace('Z', '+01:00')
  assert.deepEqual(await list(inBerlin), [comment])
  assert.match((await list('yesterday')).fields.since, /ISO 8601/)
})

test('the checksum covers exactly the comments that a list with since leaves out', async () => {
  const [first, second, third] = [await post({}), await post({}), await post({})]
  const checksum = async () => (await request(engineer, 'GET', `/songs/${song.id}/comment-checksum?before=${third.updatedAt}`)).body.checksum

  assert.equal(await checksum(), commentChecksum([first, second]))
  await react(first, '👍')
  assert.equal(await checksum(), Date.parse(second.updatedAt))
})

test("new comments are other people's, a guest's too, that are not deleted and not yet seen", async () => {
  const seen = await post({})
  await markSeen(seen.createdAt)
  await edit(seen, 'Edited since')
  await post({}, engineer)
  deleteComment(data, (await post({})).id)
  assert.equal(await newCount(), 0)

  await post({})
  createComment(data, { clientId: randomUUID(), songId: otherSong.id, guestName: 'Label', body: 'From a link' })
  assert.equal(await newCount(), 2)
})

test("a phone whose clock is fast cannot mark tomorrow's comments as seen", async t => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  await post({})
  await markSeen(new Date(Date.now() + TEN_MINUTES_MS).toISOString())
  assert.equal(await newCount(), 0)

  await post({})
  assert.equal(await newCount(), 1)
})

test('a read marker only moves forward, and only its user sees it', async () => {
  const [first, second] = [await post({}), await post({})]
  await markSeen(second.createdAt)

  const marker = { userId: engineer.id, songId: song.id, lastSeenAt: second.createdAt }
  assert.deepEqual(await markSeen(first.createdAt), marker)
  assert.deepEqual((await request(engineer, 'GET', `/projects/${project.id}/read-markers`)).body, [marker])
  assert.deepEqual((await request(artist, 'GET', `/projects/${project.id}/read-markers`)).body, [])
})
