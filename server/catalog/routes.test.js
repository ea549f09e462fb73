import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { eq } from 'drizzle-orm'
import { startBackend } from '../../test/support/backend.js'
import { now } from '../database/columns.js'
import { addMember, removeMember, setVerdict } from './index.js'
import { versions } from './tables.js'

const backend = await startBackend()
after(() => backend.stop())
const { data } = backend

const get = async (user, route) => (await backend.request(user, 'GET', route)).body
const markDeleted = ({ id }) => data.db.update(versions).set({ deletedAt: now() }).where(eq(versions.id, id)).run()

test('a fresh account has no projects', async () => {
  backend.addProject(await backend.addUser())
  assert.deepEqual(await get(await backend.addUser(), '/projects'), [])
})

test("a project's counts go by each song's latest version that is not deleted", async () => {
  const owner = await backend.addUser()
  const { id, songs: [first, second, third, fourth] } = backend.addProject(owner, { songCount: 4 })
  setVerdict(data, first.versions[0].id, 'approved')
  setVerdict(data, second.versions[0].id, 'approved')
  markDeleted(second.versions[1])
  setVerdict(data, third.versions[1].id, 'changes_requested')
  fourth.versions.forEach(markDeleted)

  const { songs, ...summary } = await get(owner, `/projects/${id}`)
  assert.deepEqual([summary.songCount, summary.approvedCount, summary.openCount, summary.changesRequestedCount], [4, 1, 1, 1])
  assert.deepEqual(songs.map(song => song.versions.map(version => version.label).join('')), ['AB', 'A', 'AB', ''])
  assert.deepEqual(await get(owner, '/projects'), [summary])
})

test('a version shows nothing about how it is stored', async () => {
  const owner = await backend.addUser()
  const { songs: [song] } = await get(owner, `/projects/${backend.addProject(owner).id}`)
  assert.deepEqual(Object.keys(song.versions[0]).sort(), [
    'createdAt', 'durationMs', 'editFromMs', 'frames', 'id', 'label', 'name', 'offsetFrames', 'sampleRate', 'songId',
    'verdict', 'verdictAt', 'waveformPeaks'
  ])
})

test('a version has its name, offset and edit, and a deleted one keeps its offset', async () => {
  const owner = await backend.addUser()
  const { id, songs: [{ versions: [a, b] }] } = backend.addProject(owner, {
    labels: ['A', 'B', 'C'], offsets: { B: 72_000, C: -21_600 }, names: { C: 'Radio edit.wav' }, edits: { C: 68_000 }
  })
  data.db.update(versions).set({ offsetFrames: null }).where(eq(versions.id, a.id)).run()
  markDeleted(b)

  const { songs: [song] } = await get(owner, `/projects/${id}`)
  assert.deepEqual(song.versions.map(({ name, offsetFrames, editFromMs }) => [name, offsetFrames, editFromMs]),
    [['A.wav', 0, null], ['Radio edit.wav', -21_600, 68_000]])
  assert.deepEqual(song.deletedVersions, [{ id: b.id, label: 'B', offsetFrames: 72_000 }])
})

test('new comments are counted for each song and each member apart', async () => {
  const [owner, artist] = [await backend.addUser(), await backend.addUser()]
  const { id, songs } = backend.addProject(owner, { songCount: 3, members: [artist] })
  backend.addComments(songs[0], artist, 2)
  backend.addComments(songs[2], artist, 3)
  backend.addComments(songs[2], owner, 1)

  assert.deepEqual((await get(owner, `/projects/${id}`)).songs.map(song => song.newCommentCount), [2, 0, 3])
  assert.equal((await get(owner, '/projects'))[0].newCommentCount, 5)
  assert.equal((await get(artist, '/projects'))[0].newCommentCount, 1)
})

test('a verdict has a time while it stands, and moves its project to the top', async t => {
  const owner = await backend.addUser()
  const older = backend.addProject(owner)
  backend.addProject(owner)
  const [version] = older.songs[0].versions
  const readBack = async () => (await get(owner, `/projects/${older.id}`)).songs[0].versions[0]
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 1000 })

  setVerdict(data, version.id, 'approved')
  assert.deepEqual(await readBack(), { ...version, verdict: 'approved', verdictAt: now() })
  assert.equal((await get(owner, '/projects'))[0].id, older.id)

  setVerdict(data, version.id, 'open')
  assert.deepEqual(await readBack(), version)
  assert.throws(() => setVerdict(data, version.id, 'great'), /one of open, approved, changes_requested/)
})

test('a removed member loses the project, and is refused as for one that does not exist', async () => {
  const [owner, artist] = [await backend.addUser(), await backend.addUser()]
  const { id } = backend.addProject(owner)
  addMember(data, id, artist.id)
  assert.equal((await get(artist, `/projects/${id}`)).role, 'collaborator')

  removeMember(data, id, artist.id)
  assert.deepEqual(await get(artist, '/projects'), [])
  assert.equal((await get(artist, `/projects/${id}`)).code, 'not_a_member')
  assert.deepEqual(await get(artist, '/projects/missing'), await get(artist, `/projects/${id}`))
})

test('the owner can be neither removed nor made a collaborator', async () => {
  const owner = await backend.addUser()
  const { id } = backend.addProject(owner)

  assert.throws(() => removeMember(data, id, owner.id), /owner cannot be removed/)
  addMember(data, id, owner.id)
  assert.equal((await get(owner, `/projects/${id}`)).role, 'owner')
})
