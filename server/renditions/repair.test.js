import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, rename, rm, truncate, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import which from 'which'
import { makeDelivery, makeFolder, tone } from '../../test/support/audio-files.js'
import { startBackend } from '../../test/support/backend.js'
import { addLink, visit } from '../../test/support/links.js'
import { askFor, getSegment, prepared, until } from '../../test/support/renditions.js'
import { HUNG_AFTER_MS } from '../audio/ffmpeg.js'
import { getVersion } from '../catalog/index.js'
import { originalPath } from '../storage/paths.js'
import { readStorage, setStorageLimit } from '../storage/usage.js'
import { layoutFor } from './formats.js'
import { FAILURE_KEPT_MS } from './preparer.js'
import { findRendition } from './queries.js'
import { segmentPath } from './segment-files.js'
import { renditions } from './tables.js'

const LOST = 'The file of version A is missing or damaged on the server. Importing it again restores it.'

const logged = []
const backend = await startBackend({ logStream: { write: line => logged.push(line) } })
after(() => backend.stop())
const { data } = backend
const folder = await makeDelivery('Song', { 'a.wav': tone(3) })

async function setUp () {
  const owner = await backend.addUser()
  const project = await backend.importFolder(folder, owner)
  const version = getVersion(data, project.songs[0].versions[0].id)
  return {
    owner,
    project,
    version,
    get: index => getSegment(backend, owner, version, 'high', index),
    fileOf: index => segmentPath(data, findRendition(data, version.id, 'high'), index),
    chargedBytes: () => readStorage(data, owner.id).usedBytes - version.bytes
  }
}

test('a segment that is missing or damaged is made again, at no further charge', async () => {
  const { owner, version, get, fileOf, chargedBytes } = await setUp()
  await prepared(backend, owner, version, 'high')
  const { body: whole } = await get(0)
  const charged = chargedBytes()
  const damages = [rm, truncate, file => truncate(file, 5000), file => writeFile(file, whole.with(5000, ~whole[5000])),
    file => rm(path.dirname(file), { recursive: true })]

  for (const damage of damages) {
    await damage(fileOf(0))
    for (const { body } of await Promise.all([get(0), get(0)])) assert.deepEqual(body, whole)
    assert.equal(chargedBytes(), charged)
  }
  await until(() => existsSync(fileOf(1)))
})

test('a segment that cannot be made again is refused with the cause, and the others still play', async () => {
  const { owner, version, get, fileOf } = await setUp()
  await prepared(backend, owner, version, 'high')
  const original = originalPath(data, version)
  await Promise.all([rm(fileOf(1)), rename(original, `${original}.away`)])

  const { status, body } = await get(1)
  assert.deepEqual([status, body.code], [500, 'preparing_failed'])
  assert.equal(body.message, LOST)
  assert.equal((await get(0)).status, 200)

  await rename(`${original}.away`, original)
  assert.equal((await get(1)).status, 200)
})

test('an original that has lost its end gives no rendition, and is not served as if whole', async () => {
  const { owner, version, chargedBytes } = await setUp()
  await truncate(originalPath(data, version), version.bytes - 6000)
  for (const profile of ['standard', 'high']) {
    const { state, message } = await prepared(backend, owner, version, profile)
    assert.deepEqual([state, message, chargedBytes()], ['failed', LOST, 0])
  }
  const { status, body } = await backend.request(owner, 'GET', `/versions/${version.id}/audio`)
  assert.deepEqual([status, body.message], [404, LOST])
})

test('a failure that nobody polled for is not reported once it is old', async t => {
  const { owner, version } = await setUp()
  const original = originalPath(data, version)
  const { mock } = t.mock.method(globalThis, 'setTimeout')
  await rename(original, `${original}.away`)
  await askFor(backend, owner, version, 'high')
  const { arguments: [expire] } = await until(() => mock.calls.find(({ arguments: [, ms] }) => ms === FAILURE_KEPT_MS))

  await rename(`${original}.away`, original)
  expire()
  assert.equal((await prepared(backend, owner, version, 'high')).state, 'ready')
})

test('a rendition that release 0.1.1 stored is made again in place when asked for, also in a full account, and is charged once', async () => {
  const { owner, version, get, fileOf, chargedBytes } = await setUp()
  const stored = { versionId: version.id, profile: 'high', state: 'ready', progress: 1, bytes: 10, folder: 'high-0f3a', ...layoutFor(version, 'high') }
  data.db.insert(renditions).values(stored).run()
  await mkdir(path.dirname(fileOf(0)))
  for (const index of [0, 1]) await writeFile(fileOf(index), 'ticks')
  setStorageLimit(data, owner.id, version.bytes + stored.bytes)

  assert.equal((await askFor(backend, owner, version, 'high')).state, 'ready')
  assert.equal((await get(1)).body.toString('latin1', 0, 4), 'fLaC')
  await until(() => chargedBytes() !== stored.bytes)
  const files = await Promise.all([0, 1].map(index => readFile(fileOf(index))))
  assert.equal(chargedBytes(), files[0].length + files[1].length)
  assert.deepEqual((await get(0)).body, files[0])
  assert.deepEqual((await readdir(path.dirname(originalPath(data, version)))).sort(), [stored.folder, 'original.wav'])
})

/** Puts an ffmpeg first in PATH that hangs on one version. The result waits for that to happen, and makes its time run out. */
async function hangOn (t, version) {
  const bin = await makeFolder('bin')
  const sign = path.join(bin, 'hanging')
  const script = `#!/bin/sh\ncase "$*" in *${version.id}*) touch '${sign}'; exec sleep 600;; esac\nexec '${await which('ffmpeg')}' "$@"\n`
  await writeFile(path.join(bin, 'ffmpeg'), script, { mode: 0o755 })
  const { PATH } = process.env
  process.env.PATH = bin + path.delimiter + PATH
  t.after(() => { process.env.PATH = PATH })

  const [set, cleared] = ['setTimeout', 'clearTimeout'].map(name => t.mock.method(globalThis, name).mock)
  const isRunning = ({ arguments: [, ms], result }) => ms === HUNG_AFTER_MS && !cleared.calls.some(call => call.arguments[0] === result)
  return async () => {
    await until(() => existsSync(sign) && set.calls.some(isRunning))
    await rm(sign)
    for (const { arguments: [expire] } of set.calls.filter(isRunning)) expire()
  }
}

test("a hung ffmpeg holds up nobody else's audio, and is stopped and logged", async t => {
  const [stuck, other] = [await setUp(), await setUp()]
  const runOutOfTime = await hangOn(t, stuck.version)
  const timeOuts = () => logged.filter(line => line.includes('ffmpeg did not answer for 30 s')).length

  await askFor(backend, stuck.owner, stuck.version, 'high')
  const waiting = stuck.get(0)
  assert.equal((await prepared(backend, other.owner, other.version, 'high')).state, 'ready')
  await runOutOfTime()
  assert.equal((await waiting).status, 500)
  assert.deepEqual([(await askFor(backend, stuck.owner, stuck.version, 'high')).state, stuck.chargedBytes(), timeOuts()], ['failed', 0, 1])

  const playing = visit(await addLink(backend, stuck.owner, stuck.project)).get(`/versions/${stuck.version.id}/audio`)
  await runOutOfTime()
  assert.deepEqual([(await playing).status, timeOuts()], [500, 2])
})
