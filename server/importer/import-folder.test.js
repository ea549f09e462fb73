import assert from 'node:assert/strict'
import { mkdir, readdir, readFile, rename, rm, symlink, truncate, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import { makeFolder, tone, writeAudio } from '../../test/support/audio-files.js'
import { startBackend } from '../../test/support/backend.js'
import { copyInto, deliverTo } from '../../test/support/deliveries.js'
import { joinProject } from '../../test/support/socket.js'
import { versionDir } from '../storage/paths.js'
import { readStorage, setStorageLimit } from '../storage/usage.js'
import { deleteVersion } from './index.js'

const backend = await startBackend()
after(() => backend.stop())
const { data } = backend

// A file is told from the others by its length: take 3 lasts 30 ms.
const TAKE_MS = 10
const takes = await makeFolder()
await Promise.all([1, 2, 3, 4, 5].map(take => writeAudio(path.join(takes, `${take}.wav`), tone(take * TAKE_MS / 1000))))

async function fileOf (content) {
  if (typeof content === 'number') return path.join(takes, `${content}.wav`)
  const file = path.join(await makeFolder(), 'text')
  await writeFile(file, content)
  return file
}

/** A number is a take, and a string is the file's text. */
const filesOf = contents => Object.fromEntries(Object.entries(contents).map(([name, content]) => [name, fileOf(content)]))
const put = (folder, contents) => copyInto(folder, filesOf(contents))
const deliver = (contents, title) => deliverTo(backend, filesOf(contents), title)

const takesOf = song => song.versions.map(({ label, durationMs }) => `${label}${durationMs / TAKE_MS}`).join(' ')
const storedFolders = () => readdir(path.join(data.dataDir, 'versions')).catch(() => [])

test('audio directly in a folder is a single, labelled in natural order', async () => {
  const { run } = await deliver({ 'Mix v10.wav': 4, 'mix V2.WAV': 3, 'Mix v1.wav': 2, 'Mix.wav': 1 }, 'Slow Wake')
  const reports = []
  const { project } = await run({ onProgress: report => reports.push(report) })

  assert.deepEqual([project.title, project.type, project.role, project.songs[0].title], ['Slow Wake', 'single', 'owner', 'Slow Wake'])
  assert.equal(takesOf(project.songs[0]), 'A1 B2 C3 D4')
  assert.equal(reports.filter(({ progress, fileCount }) => progress === 1 && fileCount === 4).length, 4)
})

test('subfolders are an album\'s songs, in natural order, and clutter is passed over', async () => {
  const { run } = await deliver({
    '10 Last/a.wav': 2,
    '2 First/a.wav': 1,
    '2 First/._a.wav': 'resource fork',
    '2 First/a.wav.asd': 'analysis',
    '2 First/a.wav.reapeaks': 'peaks',
    '2 First/Stems/kick.wav': 3,
    '.DS_Store': '',
    '__MACOSX/a.wav': 'resource fork',
    'Artwork/cover.jpg': 'picture',
    'notes.txt': 'notes',
    'order.m3u': '2 First/a.wav'
  })
  const { project, passedOver } = await run()
  assert.equal(project.type, 'album')
  assert.deepEqual(project.songs.map(song => [song.position, song.title, takesOf(song)]), [[1, 'First', 'A1'], [2, 'Last', 'A2']])
  assert.deepEqual(passedOver.sort(), ['2 First/Stems', '2 First/a.wav.asd', '2 First/a.wav.reapeaks', 'Artwork', 'notes.txt', 'order.m3u'])
})

test('names are only names, whatever they hold', async () => {
  const names = ['-i.wav', 'a "quoted" it\'s $(mix); 100%d.wav', 'concat:a|b.wav', 'Été 夜.wav']
  const { owner, folder, run } = await deliver(Object.fromEntries(names.map((name, index) => [name, index + 1])), '-Cafe\u0301')
  const { project } = await run()
  assert.equal(project.title, '-Caf\u00e9')
  assert.equal(takesOf(project.songs[0]), 'A1 B2 C3 D4')
  const { body } = await backend.request(owner, 'GET', `/versions/${project.songs[0].versions[1].id}/audio`)
  assert.deepEqual(body, await readFile(path.join(folder, names[1])))
})

test('importing again adds only what is new, after the labels already given', async () => {
  const { owner, folder, run } = await deliver({ 'v2.wav': 2, 'v3.wav': 3 })
  const first = await run()
  const again = await run()
  assert.deepEqual([again.added, again.unchangedCount, again.project], [[], 2, first.project])

  const socket = await joinProject(backend.url, owner, first.projectId)
  await put(folder, { 'v1.wav': 1, 'v3.wav': 4 })
  await rename(path.join(folder, 'v2.wav'), path.join(folder, 'v2 final.wav'))
  const { project } = await run()
  assert.equal(takesOf(project.songs[0]), 'A2 B3 C1 D4')
  assert.deepEqual(project.songs[0].versions.slice(0, 2), first.project.songs[0].versions)
  assert.deepEqual(await socket.next(), { type: 'project.changed' })
})

test('a deleted version frees its space, does not come back, and its label is not given out again', async () => {
  const { owner, folder, run } = await deliver({ 'v1.wav': 1, 'v2.wav': 2 })
  const { added } = await run()
  await deleteVersion(data, added[1].versionId)
  assert.equal(readStorage(data, owner.id).usedBytes, (await readFile(path.join(folder, 'v1.wav'))).length)
  assert.ok(!(await storedFolders()).includes(added[1].versionId))
  await assert.rejects(deleteVersion(data, added[1].versionId), /B has been deleted/)

  await put(folder, { 'v3.wav': 3 })
  assert.equal(takesOf((await run()).project.songs[0]), 'A1 C3')
})

test('importing again restores an original that is missing, cut short or damaged, but not a deleted one', async () => {
  const { owner, folder, run } = await deliver({ 'v1.wav': 1, 'v2.wav': 2, 'v3.wav': 3, 'v4.wav': 4 })
  const [gone, short, deleted, damaged] = (await run()).added.map(({ versionId }) => versionId)
  await deleteVersion(data, deleted)
  const foldersBefore = await storedFolders()
  await rm(versionDir(data, gone), { recursive: true })
  await truncate(path.join(versionDir(data, short), 'original.wav'), 100)
  await writeFile(path.join(versionDir(data, damaged), 'original.wav'), Buffer.alloc(200), { flag: 'r+' })

  const { added, restored } = await run()
  assert.deepEqual([added, restored], [[], ['v1.wav', 'v2.wav', 'v4.wav']])
  for (const [id, name] of [[gone, 'v1.wav'], [short, 'v2.wav'], [damaged, 'v4.wav']]) {
    assert.deepEqual((await backend.request(owner, 'GET', `/versions/${id}/audio`)).body, await readFile(path.join(folder, name)))
  }
  assert.deepEqual(await storedFolders(), foldersBefore)
  assert.deepEqual((await run()).restored, [])
})

test('a new song takes its natural place, and a renumbered one moves with its versions', async () => {
  const { folder, run } = await deliver({ '1 Open/a.wav': 1, '2 Close/a.wav': 2 })
  const before = (await run()).project.songs
  await rename(path.join(folder, '2 Close'), path.join(folder, '3 Close'))
  await put(folder, { '2 Middle/a.wav': 3 })

  const { songs } = (await run()).project
  assert.deepEqual(songs.map(song => [song.position, song.title]), [[1, 'Open'], [2, 'Middle'], [3, 'Close']])
  assert.deepEqual([songs[2].id, songs[2].versions], [before[1].id, before[1].versions])
})

test('new masters in another running order join their own songs', async () => {
  const { folder, run } = await deliver({ '01 Night Ferry.wav': 1, '02 Night Swim.wav': 2 })
  await run()
  await rm(folder, { recursive: true })
  await put(folder, { '01 Night Swim.wav': 3, '02 Night Ferry.wav': 4, '03 Undertow.wav': 5 })
  const { songs } = (await run()).project
  assert.deepEqual(songs.map(song => [song.title, takesOf(song)]), [['Night Swim', 'A2 B3'], ['Night Ferry', 'A1 B4'], ['Undertow', 'A5']])
})

test('two imports of one folder at once add each file once', async () => {
  const { run } = await deliver({ 'v1.wav': 1, 'v2.wav': 2 })
  const foldersBefore = await storedFolders()
  const results = await Promise.all([run(), run()])
  assert.deepEqual(results.map(({ added }) => added.length).sort(), [0, 2])
  assert.equal((await storedFolders()).length, foldersBefore.length + 2)
})

test('every unreadable file is named, and nothing is half imported', async () => {
  const { owner, folder, run } = await deliver({ 'One/good.wav': 1, 'One/text.wav': 'not audio', 'Two/short.wav': 5 })
  await truncate(path.join(folder, 'Two/short.wav'), 6102)
  const foldersBefore = await storedFolders()

  await assert.rejects(run(), /"One\/text.wav" is damaged.*\n.*"Two\/short.wav" is cut off/)
  assert.deepEqual((await backend.request(owner, 'GET', '/projects')).body, [])
  assert.deepEqual(await storedFolders(), foldersBefore)
})

test('empty, oversized, unsupported and missing files are refused before any is read', async () => {
  const { folder, run } = await deliver({ 'a.wav': '', 'b.wav': 1, 'c.wma': 'other format' })
  await truncate(path.join(folder, 'b.wav'), 17e9)
  await symlink('gone.wav', path.join(folder, 'd.wav'))
  await assert.rejects(run(), /"a.wav" is empty.\n.*"b.wav" is 17 GB.*\n.*"c.wma" is in a format.*\n.*"d.wav" cannot be read/)
})

test('a folder that is missing, holds no audio or mixes both layouts is refused', async () => {
  const { folder, run } = await deliver({ 'notes.txt': 'notes' })
  await assert.rejects(run({ folder: path.join(folder, 'typo') }), /typo" does not exist/)
  await assert.rejects(run({ ownerEmail: 'nobody@example.com' }), /No user has the email/)
  await assert.rejects(run(), /no audio files/)
  await put(folder, { 'v1.wav': 1, 'Song/v1.wav': 2 })
  await assert.rejects(run(), /both directly in it \("v1.wav"\) and in a subfolder \("Song"\)/)
})

test('a single does not turn into an album', async () => {
  const { folder, run } = await deliver({ 'v1.wav': 1 })
  await run()
  await mkdir(path.join(folder, 'Song'))
  await rename(path.join(folder, 'v1.wav'), path.join(folder, 'Song/v1.wav'))
  await assert.rejects(run(), /was imported as a single/)
})

test('a 27th version, or more than the owner has room for, is refused', async () => {
  const many = await deliver(Object.fromEntries(Array.from({ length: 27 }, (_, index) => [`v${index}.wav`, 1])))
  await assert.rejects(many.run(), /27 versions.*limit is 26/)

  const { owner, run } = await deliver({ 'v1.wav': 1 })
  setStorageLimit(data, owner.id, 1000)
  await assert.rejects(run(), /has 1 kB free/)
})

test('a song folder whose name is not UTF-8 is refused, not left out', { skip: process.platform !== 'linux' }, async () => {
  const { folder, run } = await deliver({ 'One/a.wav': 1, 'Two/a.wav': 2 })
  await rename(path.join(folder, 'Two'), Buffer.concat([Buffer.from(`${folder}/`), Buffer.from('Café', 'latin1')]))
  await assert.rejects(run(), /"Caf.+" is not UTF-8/)
})
