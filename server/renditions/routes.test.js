import assert from 'node:assert/strict'
import { readdir, readFile, rename } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import { makeDelivery, tone } from '../../test/support/audio-files.js'
import { startBackend } from '../../test/support/backend.js'
import { holdEncoders } from '../../test/support/encoders.js'
import { askFor, getSegment, prepared } from '../../test/support/renditions.js'
import { addMember, getVersion } from '../catalog/index.js'
import { deleteVersion } from '../importer/index.js'
import { originalPath } from '../storage/paths.js'
import { setStorageLimit } from '../storage/usage.js'
import { estimateBytes, layoutFor } from './formats.js'

const backend = await startBackend({ logLevel: 'silent' })
after(() => backend.stop())
const { request, data } = backend
const folder = await makeDelivery('Song', { 'a.wav': tone(3), 'b.wav': tone(3, { hertz: 660 }) })

async function setUp () {
  const owner = await backend.addUser()
  const project = await backend.importFolder(folder, owner)
  const [a, b] = project.songs[0].versions
  const usedBytes = async (user = owner) => (await request(user, 'GET', '/account/storage')).body.usedBytes
  return { owner, project, a, b, usedBytes, originalBytes: await usedBytes(), estimate: estimateBytes(a, layoutFor(a, 'high')) }
}

test('only the profile asked for is prepared, and its segments are never cached', async () => {
  const { owner, a, usedBytes, originalBytes } = await setUp()
  const { bytes: expectedBytes, ...preparing } = await askFor(backend, owner, a, 'standard')
  const { state, progress, url, bytes, segments } = await prepared(backend, owner, a, 'standard')
  assert.deepEqual([state, progress, segments], ['ready', 1, { count: 2, frames: 96000, marginFrames: 4096 }])
  assert.deepEqual(preparing, { versionId: a.id, profile: 'standard', state: 'preparing', message: null, url, progress: 0, segments })
  const kilobits = expectedBytes * 8 / a.durationMs
  assert.ok(kilobits > 250 && kilobits < 350, `${kilobits} kbit/s expected`)

  const answers = await Promise.all([0, 1].map(index => request(owner, 'GET', `${url}&segment=${index}`)))
  assert.equal(answers[0].headers.get('cache-control'), 'no-store')
  assert.equal(answers[0].headers.get('content-type'), 'audio/ogg')
  assert.equal(answers[0].body.length + answers[1].body.length, bytes)
  assert.equal(await usedBytes(), originalBytes + bytes)

  const refusals = { 'profile=high&segment=0': 409, 'profile=standard&segment=2': 404, 'profile=standard&segment=-1': 400, 'profile=best': 400, 'segment=0': 400, 'profile=standard&segment=0&urgency=4': 400 }
  for (const [query, expected] of Object.entries(refusals)) {
    const { status, headers } = await request(owner, 'GET', `/versions/${a.id}/audio?${query}`)
    assert.deepEqual([query, status, headers.get('cache-control')], [query, expected, 'no-store'])
  }
})

test('without a segment the file comes as delivered, whole or by range', async () => {
  const { owner, a } = await setUp()
  const delivered = await readFile(path.join(folder, 'a.wav'))
  assert.deepEqual((await request(owner, 'GET', `/versions/${a.id}/audio`)).body, delivered)
  const { status, body } = await request(owner, 'GET', `/versions/${a.id}/audio`, undefined, { range: 'bytes=100-199' })
  assert.deepEqual([status, body], [206, delivered.subarray(100, 200)])
})

test('with room for one of two renditions asked for at once, one prepares, charged once and to the owner', async t => {
  const { owner, project, a, b, usedBytes, originalBytes, estimate } = await setUp()
  const artist = await backend.addUser({ name: 'Artist' })
  addMember(data, project.id, artist.id)
  setStorageLimit(data, owner.id, originalBytes + estimate)
  const release = holdEncoders(t)

  const answers = await Promise.all([a, b, a, b].map(version => askFor(backend, artist, version, 'high')))
  assert.deepEqual(answers.map(({ state }) => state).sort(), ['failed_quota', 'failed_quota', 'preparing', 'preparing'])
  assert.deepEqual([await usedBytes(), await usedBytes(artist)], [originalBytes + estimate, 0])

  release()
  const refused = answers.find(({ state }) => state === 'failed_quota')
  assert.equal(refused.profile, 'high')
  setStorageLimit(data, owner.id, originalBytes + 2 * estimate)
  assert.equal((await prepared(backend, artist, { id: refused.versionId }, 'high')).state, 'ready')
})

test("a song's High is reserved whole or not at all, and fits once the limit is raised", async t => {
  const { owner, a, b, usedBytes, originalBytes, estimate } = await setUp()
  const askForSong = async version => (await askFor(backend, owner, version, 'high', { wholeSong: true })).state
  holdEncoders(t)

  setStorageLimit(data, owner.id, originalBytes + 2 * estimate - 1)
  assert.deepEqual([await askForSong(a), await askForSong(b), await usedBytes()], ['failed_quota', 'failed_quota', originalBytes])

  setStorageLimit(data, owner.id, originalBytes + 2 * estimate)
  assert.deepEqual([await askForSong(a), await usedBytes()], ['preparing', originalBytes + 2 * estimate])
  assert.deepEqual([await askForSong(b), await askForSong(a), await usedBytes()], ['preparing', 'preparing', originalBytes + 2 * estimate])
})

test('a whole song needs no room for the versions that have the profile, or are deleted', async () => {
  for (const settle of [(owner, a) => prepared(backend, owner, a, 'high'), (owner, a) => deleteVersion(data, a.id)]) {
    const { owner, a, b, usedBytes, estimate } = await setUp()
    await settle(owner, a)
    setStorageLimit(data, owner.id, await usedBytes() + estimate)
    assert.equal((await askFor(backend, owner, b, 'high', { wholeSong: true })).state, 'preparing')
  }
})

test('a full account still gets the renditions that it has', async () => {
  const { owner, a, usedBytes } = await setUp()
  await prepared(backend, owner, a, 'standard')
  setStorageLimit(data, owner.id, await usedBytes())
  assert.equal((await askFor(backend, owner, a, 'high')).state, 'failed_quota')
  assert.equal((await askFor(backend, owner, a, 'standard')).state, 'ready')
})

test('a failure is reported to a poll and releases its space, and the next request tries again', async () => {
  const { owner, a, usedBytes, originalBytes } = await setUp()
  const original = originalPath(data, getVersion(data, a.id))
  await rename(original, `${original}.away`)
  const { state, message } = await prepared(backend, owner, a, 'high')
  assert.deepEqual([state, message], ['failed', 'The file of version A is missing or damaged on the server. Importing it again restores it.'])
  const { status, body } = await getSegment(backend, owner, a, 'high', 0)
  assert.deepEqual([status, body.code, body.message], [409, 'preparing_failed', message])
  assert.equal(await usedBytes(), originalBytes)

  await rename(`${original}.away`, original)
  assert.deepEqual(await readdir(path.dirname(original)), ['original.wav'])
  assert.equal((await prepared(backend, owner, a, 'high')).state, 'ready')
})

test('a version deleted while it is being prepared leaves nothing behind, and the queue goes on', async t => {
  const { owner, a, b, usedBytes, originalBytes } = await setUp()
  const release = holdEncoders(t)
  await askFor(backend, owner, a, 'high')
  await deleteVersion(data, a.id)
  release()

  const { bytes } = await prepared(backend, owner, b, 'high')
  assert.equal(await usedBytes(), originalBytes / 2 + bytes)
  assert.ok(!(await readdir(path.join(data.dataDir, 'versions'))).includes(a.id))
  assert.equal((await request(owner, 'GET', `/versions/${a.id}/audio`)).status, 404)
})
