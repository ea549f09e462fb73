import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import { execa } from 'execa'
import { makeDelivery, makeFolder, tone } from '../test/support/audio-files.js'
import { startBackend } from '../test/support/backend.js'
import { joinProject } from '../test/support/socket.js'
import { addMember } from './catalog/index.js'
import { versionDir } from './storage/paths.js'

const backend = await startBackend()
after(() => backend.stop())
const { request } = backend
const owner = await backend.addUser()

function admin (args, { env, input = '' } = {}) {
  const options = { env: { DATA_DIR: backend.data.dataDir, ...env }, input, reject: false }
  return execa(process.execPath, [path.join(import.meta.dirname, 'cli.js'), ...args], options)
}

async function succeed (args, options) {
  const { exitCode, stdout, stderr } = await admin(args, options)
  assert.equal(exitCode, 0, stderr)
  return stdout
}

async function fail (args, message, options) {
  const { exitCode, stderr } = await admin(args, options)
  assert.equal(exitCode, 1)
  assert.match(stderr, message)
  assert.doesNotMatch(stderr, /^\s+at /m)
}

test('a user is added, and their password reset, from standard input', async () => {
  const signIn = async password => (await request(null, 'POST', '/auth/login', { email: 'label@example.com', password })).status
  await succeed(['user', 'add', 'Label@Example.com', '--name', 'Label'], { input: ' first password \r\n\r\n' })
  assert.equal(await signIn(' first password '), 200)
  await succeed(['user', 'reset-password', 'label@example.com'], { input: 'second password' })
  assert.deepEqual([await signIn(' first password '), await signIn('second password')], [401, 200])
})

test('a folder named relative to where npm was called is imported while the backend runs', async () => {
  const folder = await makeDelivery('Hot Mix', { 'v1.wav': tone(1), 'v2.wav': tone(1, { level: 2, args: ['-c:a', 'pcm_f32le'] }) })
  const env = { INIT_CWD: path.dirname(folder), npm_lifecycle_event: 'admin' }
  const output = await succeed(['import', 'Hot Mix/', '--owner', owner.email], { env })
  assert.match(output, /Read 2 of 2/)
  assert.match(output, /B {2}0:01 {2}v2.wav\n +Note: Peaks at \+6/)
  assert.ok((await request(owner, 'GET', '/projects')).body.some(project => project.title === 'Hot Mix'))
})

test("a refused file's name cannot steer the terminal", async () => {
  const folder = await makeFolder('Odd names')
  await writeFile(path.join(folder, 'mix\u001b[2J.wav'), '')
  await fail(['import', folder, '--owner', owner.email], /because:\n {2}"mix \[2J.wav" is empty/)
})

test('verdicts, members and deletions use the listed ids, and reach connected apps', async () => {
  const project = backend.addProject(owner, { title: 'Album' })
  const [{ id: songId, versions: [a, b] }] = project.songs
  const artist = await backend.addUser({ name: 'Artist' })
  const { body: comment } = await request(owner, 'POST', '/comments', { clientId: 'one', songId, versionId: b.id, timestampMs: 0, body: 'Too \u001b[2Jloud' })

  const listed = (await Promise.all([['project', 'list'], ['project', 'show', project.id], ['comment', 'list', songId]].map(args => succeed(args)))).join()
  for (const text of [project.id, songId, a.id, b.id, comment.id, 'B · 0:00']) assert.ok(listed.includes(text), text)
  assert.ok(!listed.includes('\u001b'))

  await succeed(['member', 'add', project.id, artist.email])
  const socket = await joinProject(backend.url, artist, project.id)
  await Promise.all([succeed(['verdict', a.id, 'approved']), succeed(['version', 'delete', b.id]), succeed(['comment', 'delete', comment.id])])
  const events = new Set()
  while (!events.has('project.changed') || !events.has('comment.deleted')) events.add((await socket.next()).type)
  const { songs } = (await request(artist, 'GET', `/projects/${project.id}`)).body
  assert.deepEqual(songs[0].versions.map(({ label, verdict }) => [label, verdict]), [['A', 'approved']])

  await succeed(['member', 'remove', project.id, artist.email])
  assert.equal(await socket.closed, 4403)
})

test('an import says which shape it chose, and a wrong one is deleted after a question', async () => {
  const [engineer, artist] = [await backend.addUser(), await backend.addUser()]
  const importing = ['import', await makeDelivery('Wrong', { '1 rough.wav': tone(0.1), '2 brighter.wav': tone(0.2) }), '--owner', engineer.email]
  assert.match(await succeed(importing), /songs of an album.*--as single/)
  const [{ id }] = (await request(engineer, 'GET', '/projects')).body
  const { songs: [{ id: songId, versions: [version] }] } = (await request(engineer, 'GET', `/projects/${id}`)).body
  addMember(backend.data, id, artist.id)
  const { body: note } = await request(artist, 'POST', '/comments', { clientId: 'note', songId, versionId: version.id, timestampMs: 0, body: 'Odd' })
  await request(engineer, 'POST', '/comments', { clientId: 'reply', songId, parentId: note.id, body: 'Yes' })
  const { body: link } = await request(engineer, 'POST', `/projects/${id}/links`, { label: 'Label', canComment: true, canApprove: false, canDownload: false })
  const openLink = async () => (await request(null, 'GET', new URL(link.url).pathname)).status
  const socket = await joinProject(backend.url, artist, id)

  await Promise.all(['', 'no\n'].map(input => fail(['project', 'delete', id], /Nothing was deleted/, { input })))
  assert.equal(await openLink(), 200)
  assert.match(await succeed(['project', 'delete', id], { input: 'yes\n' }), /Delete the album "Wrong" of .* for good/)
  assert.equal(await socket.closed, 4403)
  assert.equal(await openLink(), 404)
  assert.equal((await request(engineer, 'GET', '/account/storage')).body.usedBytes, 0)
  assert.ok(!existsSync(versionDir(backend.data, version.id)))

  const [, again] = (await succeed([...importing, '--as', 'single'])).match(/Added 2 versions to the single "Wrong" \(id (.*)\)/)
  assert.equal(await succeed(['project', 'delete', again, '--yes']), 'Deleted "Wrong".')
})

test('a storage limit is set with a unit', async () => {
  await succeed(['storage', 'limit', owner.email, '1.5GB'])
  assert.equal((await request(owner, 'GET', '/account/storage')).body.limitBytes, 1.5e9)
  assert.match(await succeed(['user', 'list']), /of 1\.5 GB/)
})

test('bad input is refused with its cause', () => Promise.all([
  fail(['user', 'add', owner.email, '--name', 'Twin'], /already exists/, { input: 'long enough' }),
  fail(['user', 'add', 'new@example.com', '--name', 'New'], /password/i),
  fail(['import', 'folder'], /--owner/),
  fail(['storage', 'limit', owner.email, 'lots'], /"lots" is not a size/),
  fail(['member', 'add', 'typo', owner.email], /No project has the id "typo"/),
  fail(['verdict', 'typo', 'great'], /changes_requested/)
]))

test('an ffmpeg that is missing, or lacks a library, is named as the cause', async () => {
  const folder = await makeDelivery('Song', { 'v1.wav': tone(0.1) })
  const [empty, slim] = await Promise.all([makeFolder(), makeFolder()])
  await writeFile(path.join(slim, 'ffmpeg'), '#!/bin/sh\necho "configuration: --enable-libvorbis --enable-libmp3lame"\n', { mode: 0o755 })
  const args = ['import', folder, '--owner', owner.email]
  await Promise.all([
    fail(args, /ffmpeg is not installed/, { env: { PATH: empty } }),
    fail(args, /built without libsoxr,/, { env: { PATH: slim } })
  ])
})
