import assert from 'node:assert/strict'
import { after, beforeEach, test } from 'node:test'
import { startBackend } from '../../test/support/backend.js'
import { actAs } from '../../test/support/conversation.js'

const backend = await startBackend()
after(() => backend.stop())
const [engineer, artist] = [await backend.addUser(), await backend.addUser({ name: 'Artist' })]
const asArtist = actAs(backend, artist)
let song

beforeEach(() => {
  [song] = backend.addProject(engineer, { members: [artist] }).songs
})

const withdraw = (fields, user = artist) => backend.request(user, 'POST', '/comments/withdraw', { songId: song.id, ...fields })
const edit = ({ id }, fields) => backend.request(artist, 'PATCH', `/comments/${id}`, fields)
const texts = async () => (await asArtist.list(song)).map(({ body }) => body)

test('a post that comes after its withdrawal is refused, and leaves no trace', async () => {
  assert.equal((await withdraw({ clientId: 'late' })).status, 204)

  await assert.rejects(asArtist.post(song, 'Rude', { clientId: 'late' }), /409: This text has been withdrawn/)
  assert.deepEqual(await texts(), [])
})

test('a post that had arrived is removed, however often it is withdrawn', async () => {
  const { id } = await asArtist.post(song, 'Rude', { clientId: 'early' })
  const [first, second] = [await withdraw({ clientId: 'early' }), await withdraw({ clientId: 'early' })]

  assert.deepEqual([first.body.id, first.body.deleted, first.body.body], [id, true, ''])
  assert.deepEqual(second.body, first.body)
})

test("nobody withdraws another's post or edit, before or after it comes", async () => {
  await withdraw({ clientId: 'post' }, engineer)
  await withdraw({ clientId: 'edit' }, engineer)
  await edit(await asArtist.post(song, 'Vocal up', { clientId: 'post' }), { clientId: 'edit', body: 'Vocal down' })
  for (const clientId of ['post', 'edit']) await withdraw({ clientId, earlierBody: 'Put in their mouth' }, engineer)

  assert.deepEqual(await texts(), ['Vocal down'])
})

test('a withdrawn edit is undone if it had arrived, and refused when it comes again', async () => {
  const comment = await asArtist.post(song, 'Vocal up')
  await edit(comment, { clientId: 'edit', body: 'Rude' })

  assert.equal((await withdraw({ clientId: 'edit', earlierBody: 'Vocal up' })).body.body, 'Vocal up')
  assert.equal((await edit(comment, { clientId: 'edit', body: 'Rude' })).body.code, 'withdrawn')
  assert.deepEqual(await texts(), ['Vocal up'])
})

test('withdrawing an edit leaves a later one alone', async () => {
  const comment = await asArtist.post(song, 'Vocal up')
  await edit(comment, { clientId: 'edit', body: 'From the phone' })
  await asArtist.edit(comment, 'From the desk')
  await withdraw({ clientId: 'edit', earlierBody: 'Vocal up' })

  assert.deepEqual(await texts(), ['From the desk'])
})
