import assert from 'node:assert/strict'
import { readdir, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { buffer } from 'node:stream/consumers'
import { after, test } from 'node:test'
import { eq } from 'drizzle-orm'
import { execa } from 'execa'
import { makeFolder, tone, writeAudio } from '../../test/support/audio-files.js'
import { makeTempFolder, removeFolder, startBackend } from '../../test/support/backend.js'
import { copyInto, deliverTo } from '../../test/support/deliveries.js'
import { bounce, MASTERING, revise, shift, shortened, splice } from '../../test/support/music.js'
import { readProject } from '../../test/support/rows.js'
import { decode } from '../audio/decode.js'
import { probe } from '../audio/probe.js'
import { songs, versions } from '../catalog/tables.js'
import { SONGS } from '../demo/songs.js'
import { followEvents } from '../realtime/events.js'
import { versionDir } from '../storage/paths.js'
import { deleteVersion, importFolder } from './index.js'

const backend = await startBackend()
after(() => backend.stop())
const deliver = files => deliverTo(backend, files)

const [intro, slowWake, undertow] = await Promise.all([SONGS.harbourLights, SONGS.slowWake, SONGS.undertow].map(song => bounce(shortened(song, 1))))
const [later, trimmed] = await Promise.all([1.5, -0.45].map(seconds => revise(slowWake, shift(seconds))))

const outline = project => project.songs.map(({ title, versions }) => [title, ...versions.map(({ name, offsetFrames }) => `${name} ${offsetFrames}`)])

test('numbered files of different music are an album, and a later one joins its song', async () => {
  const { folder, run } = await deliver({ '01 Intro.wav': intro, '02 Slow Wake.wav': slowWake, '03 Undertow.wav': undertow })
  const { type, isTypeByMusic } = await run()
  assert.deepEqual([type, isTypeByMusic], ['album', true])

  await copyInto(folder, { '02 Slow Wake v2.wav': later })
  await run()
  await rm(folder, { recursive: true })
  await copyInto(folder, { '02_SlowWake_FINAL.wav': trimmed })
  assert.deepEqual(outline((await run()).project), [
    ['Intro', '01 Intro.wav 0'],
    ['Slow Wake', '02 Slow Wake.wav 0', '02 Slow Wake v2.wav 72000', '02_SlowWake_FINAL.wav -21600'],
    ['Undertow', '03 Undertow.wav 0']
  ])
})

test('numbered files of the same music are versions, unless an album is asked for', async () => {
  const files = { '1 rough.wav': intro, '2 brighter.wav': revise(intro, MASTERING) }
  assert.deepEqual(outline((await (await deliver(files)).run()).project), [['Mixes', '1 rough.wav 0', '2 brighter.wav 0']])
  assert.deepEqual(outline((await (await deliver(files)).run({ as: 'album' })).project), [['rough', '1 rough.wav 0'], ['brighter', '2 brighter.wav 0']])
})

test('a project keeps the shape that it was imported in', async () => {
  const { run } = await deliver({ '01 Intro.wav': intro, '02 Undertow.wav': undertow })
  const { project } = await run({ as: 'single' })
  const again = await run()
  assert.deepEqual([again.added, again.project], [[], project])
  await assert.rejects(run({ as: 'album' }), /was imported as a single.*project delete/)

  const album = await deliver({ 'Intro/a.wav': intro })
  await assert.rejects(album.run({ as: 'single' }), /in subfolders/)
  await album.run()
  await rm(album.folder, { recursive: true })
  await copyInto(album.folder, { 'v1.wav': undertow })
  await assert.rejects(album.run(), /was imported as an album/)
})

test('a version is lined up though the first is other music, or has been deleted', async () => {
  const { folder, run } = await deliver({ 'a reference.wav': intro, 'b mix.wav': slowWake, 'c edit.wav': revise(later, splice(9, 13.8)) })
  const { added } = await run()
  assert.deepEqual(added.map(({ offsetFrames, editFromMs }) => [offsetFrames, editFromMs]), [[0, null], [0, null], [72_000, 9000]])

  await deleteVersion(backend.data, added[1].versionId)
  await copyInto(folder, { 'd edit.wav': revise(path.join(folder, 'c edit.wav'), shift(-1)) })
  const { offsetFrames, editFromMs } = (await run()).project.songs[0].versions.at(-1)
  assert.deepEqual([offsetFrames, editFromMs], [24_000, 8000])
})

test('what 0.1 stored gains its offsets, titles and true waveforms once the backend listens, and apps hear of it', async t => {
  const dataDir = await makeTempFolder()
  const before = await startBackend({ dataDir })
  const bigEndian = path.join(await makeFolder(), 'b.wav')
  await execa('sndfile-convert', ['-endian=big', later, bigEndian])
  const { owner, folder, run } = await deliverTo(before, { '1 Slow Wake/a.wav': slowWake, '1 Slow Wake/b.wav': bigEndian })
  const { project } = await run()
  before.data.db.update(versions).set({ offsetFrames: null }).run()
  const misread = project.songs[0].versions[1]
  before.data.db.update(versions).set({ waveformPeaks: [1] }).where(eq(versions.id, misread.id)).run()
  await writeFile(path.join(versionDir(before.data, misread.id), 'guest.mp3'), 'noise')
  before.data.db.update(songs).set({ title: songs.sourceName }).run()
  await before.stop()

  const { data, stop } = await startBackend({ dataDir })
  t.after(() => stop().then(() => removeFolder(dataDir)))
  const read = () => readProject(data, owner.id, project.id)
  assert.deepEqual(outline(read()), [['1 Slow Wake', 'a.wav 0', 'b.wav 0']])
  let stopFollowing
  await new Promise((resolve, reject) => {
    stopFollowing = followEvents(data, { onEvent: id => id === project.id && read().songs[0].versions[1].offsetFrames && resolve(), onError: reject })
  })
  stopFollowing()
  assert.deepEqual(read(), project)
  assert.deepEqual(await readdir(versionDir(data, misread.id)), ['original.wav'])
  assert.deepEqual((await importFolder(data, { folder, ownerEmail: owner.email })).added, [])
})

const stereo = await writeAudio(path.join(await makeFolder(), 'a.wav'), { channels: ['0.5*sin(n/9)', '0.25*sin(n/7)'], seconds: 0.1 })
const side = (channel, ...filters) => revise(stereo, [`pan=mono|c0=c${channel}`, ...filters], { args: ['-c:a', 'pcm_s24le'] })
const [left, right] = await Promise.all([side(0), side(1)])

test('a split stereo bounce is one stereo version, sample for sample', async () => {
  const { owner, folder, run } = await deliver({ 'Mix 1.L.wav': left, 'Mix 1.R.wav': right, 'Mix 2 (Left).wav': right, 'Mix 2 (Right).wav': left })
  const { project } = await run()
  assert.deepEqual(outline(project), [['Mixes', 'Mix 1.wav 0', 'Mix 2.wav 0']])
  assert.deepEqual((await run()).added, [])

  const download = path.join(folder, 'download')
  await writeFile(download, (await backend.request(owner, 'GET', `/versions/${project.songs[0].versions[0].id}/audio`)).body)
  assert.deepEqual(await buffer(decode(await probe(download))), await buffer(decode(await probe(stereo))))
})

test('sides stay apart if they are stereo or already stored apart, and are refused if they differ', async () => {
  const other = writeAudio(path.join(await makeFolder(), 'a.wav'), tone(0.1))
  assert.equal((await (await deliver({ 'Mix L.wav': stereo, 'Mix R.wav': other })).run()).added.length, 2)

  const { folder, run } = await deliver({ 'L.wav': left, 'R.wav': right })
  await run()
  for (const name of ['L.wav', 'R.wav']) await rename(path.join(folder, name), path.join(folder, `Mix.${name}`))
  assert.deepEqual((await run()).added, [])

  await copyInto(folder, { 'Mix.R.wav': side(1, 'atrim=end=0.05') })
  await assert.rejects(run(), /"Mix.L.wav \+ Mix.R.wav" has sides that differ in length/)
})
