import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { eq, sql } from 'drizzle-orm'
import { makeDelivery, ruler, tone } from '../../test/support/audio-files.js'
import { startBackend } from '../../test/support/backend.js'
import { holdEncoders } from '../../test/support/encoders.js'
import { addLink, visit } from '../../test/support/links.js'
import { LSB } from '../../test/support/recording-samples.js'
import { askFor, getSegment, hear, prepared, until } from '../../test/support/renditions.js'
import { renditions, segments } from './tables.js'

let audioRequests = 0
const countAudioRequests = app => app.addHook('preHandler', async request => { if (request.url.includes('/audio')) audioRequests += 1 })
const backend = await startBackend({ prepare: countAudioRequests })
after(() => backend.stop())
const { data } = backend
const album = await makeDelivery('Album', { '1/a.wav': tone(1), '1/b.wav': tone(1.5), '2/a.wav': tone(1), '2/b.wav': tone(1.5) })
const single = await makeDelivery('Single', { 'a.wav': ruler('A', 16), 'b.wav': ruler('B', 16) })

async function setUp (folder) {
  const owner = await backend.addUser()
  const project = await backend.importFolder(folder, owner)
  return { owner, project, versions: project.songs.flatMap(song => song.versions) }
}

/** The segments of some versions in the order that they were made, each like `1 high 0`: the version's place in the list first. */
function madeSoFar (versions) {
  const ids = versions.map(version => version.id)
  return data.db.select().from(segments).innerJoin(renditions, eq(renditions.id, segments.renditionId)).orderBy(sql`${segments}.rowid`).all()
    .filter(row => ids.includes(row.renditions.versionId))
    .map(row => `${ids.indexOf(row.renditions.versionId)} ${row.renditions.profile} ${row.segments.index}`)
}

/** Sends a request for audio, and resolves once the backend has it. */
async function arrive (send) {
  const before = audioRequests
  const answer = send()
  await until(() => audioRequests > before)
  return { answer }
}

test('what the listener waits for is made first, and served before the rest is made', async t => {
  const { owner, versions } = await setUp(single)
  const [a, b] = versions
  const release = holdEncoders(t)
  for (const version of versions) await askFor(backend, owner, version, 'high')
  const asked = []
  for (const [version, index, urgency] of [[a, 1, 3], [b, 6, 2], [a, 6, 0]]) {
    asked.push(await arrive(() => getSegment(backend, owner, version, 'high', index, urgency)))
  }
  release(1)
  for (const { status, headers } of await Promise.all(asked.map(({ answer }) => answer))) {
    assert.ok(status === 200 && Number(headers.get('prepared-in-ms')) > 0)
  }
  assert.deepEqual(madeSoFar(versions).filter(name => ['0 high 6', '1 high 6', '0 high 1'].includes(name)), ['0 high 6', '1 high 6', '0 high 1'])
  assert.equal(madeSoFar(versions)[0], '0 high 6')

  release()
  const { left } = await hear(backend, owner, a, 'high')
  assert.equal(left.length, a.frames)
  assert.equal(left.findIndex((sample, frame) => sample !== frame * LSB), -1)
  assert.equal((await getSegment(backend, owner, a, 'high', 6)).headers.get('prepared-in-ms'), '0')
  await prepared(backend, owner, b, 'high')
})

test("work starts at the listener's place, goes on from there, and then goes back to the start", async t => {
  const { owner, versions } = await setUp(single)
  const release = holdEncoders(t)
  await askFor(backend, owner, versions[0], 'high', { atMs: 9999 })
  await askFor(backend, owner, versions[1], 'high', { atMs: 3_600_000 })
  release(1)
  await until(() => madeSoFar(versions).length === 16)
  const indexes = version => madeSoFar([version]).map(name => name.at(-1)).join('')
  assert.deepEqual(versions.map(indexes), ['45670123', '70123456'])
})

test('the rest is made in the order asked for, but the song that somebody is on goes ahead of one that they left', async t => {
  const { owner, versions } = await setUp(album)
  const release = holdEncoders(t)
  for (const [place, profile] of [[1, 'standard'], [0, 'high'], [0, 'standard'], [3, 'high'], [2, 'high']]) {
    await askFor(backend, owner, versions[place], profile)
  }
  release(1)
  await until(() => madeSoFar(versions).length === 5)
  assert.deepEqual(madeSoFar(versions), ['3 high 0', '2 high 0', '1 standard 0', '0 high 0', '0 standard 0'])
})

test("a listener gets a turn among another account's urgent work and a guest's", async t => {
  const [busy, other] = [await setUp(single), await setUp(album)]
  const link = await addLink(backend, busy.owner, busy.project)
  const [long] = busy.versions
  const release = holdEncoders(t)
  const served = []
  const ask = (name, send) => arrive(() => send().then(({ status }) => served.push(`${name} ${status}`)))

  await askFor(backend, busy.owner, long, 'high')
  await askFor(backend, other.owner, other.versions[0], 'high')
  await ask('guest', () => visit(link).get(`/versions/${long.id}/audio`))
  for (const index of [0, 2, 4, 6]) await ask('busy', () => getSegment(backend, busy.owner, long, 'high', index))
  await ask('other', () => getSegment(backend, other.owner, other.versions[0], 'high', 0))
  release(1)

  await until(() => served.length === 6)
  assert.deepEqual(madeSoFar([long, other.versions[0]]).slice(0, 2), ['0 high 0', '1 high 0'])
  assert.ok(served.indexOf('other 200') < served.indexOf('guest 200'), served.join())
  assert.deepEqual(new Set(served), new Set(['busy 200', 'other 200', 'guest 200']))
})
