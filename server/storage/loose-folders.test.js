import assert from 'node:assert/strict'
import { rmSync } from 'node:fs'
import { open, readdir } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import { makeDelivery, tone } from '../../test/support/audio-files.js'
import { makeTempFolder, removeFolder, startBackend } from '../../test/support/backend.js'
import { askFor, hear, prepared, until } from '../../test/support/renditions.js'
import { spawnServer } from '../../test/support/serve-process.js'
import { importFolder } from '../importer/index.js'
import { findRendition } from '../renditions/queries.js'
import { versionDir } from './paths.js'
import { looseFolders } from './tables.js'

const SECONDS = 10
const folder = await makeDelivery('Song', { 'v1.wav': tone(SECONDS, { rate: 44100 }) })
const list = parent => readdir(parent).catch(() => [])

/** A data folder with a user in it, and a way to start the backend on it again. */
async function setUp (t) {
  const dataDir = await makeTempFolder()
  after(() => removeFolder(dataDir))
  const backend = await startBackend({ dataDir })
  const restart = async () => {
    const next = await startBackend({ dataDir })
    t.after(() => next.stop())
    return next
  }
  return { dataDir, backend, owner: await backend.addUser(), restart }
}

test('an import that is killed leaves no project and, after a restart, no files', async t => {
  const { dataDir, backend, owner, restart } = await setUp(t)
  await backend.stop()
  const versionsFolder = path.join(dataDir, 'versions')
  const dieMidway = `
    import { openData } from './server/database/index.js'
    import { importFolder } from './server/importer/index.js'
    const { DATA_DIR: dataDir, FOLDER: folder, OWNER: ownerEmail } = process.env
    await importFolder(openData({ dataDir }), { folder, ownerEmail, onProgress: () => process.kill(process.pid, 'SIGKILL') })`
  await spawnServer({ DATA_DIR: dataDir, FOLDER: folder, OWNER: owner.email }, ['--input-type=module', '--eval', dieMidway]).exited
  assert.equal((await list(versionsFolder)).length, 1)

  const next = await restart()
  assert.deepEqual((await next.request(owner, 'GET', '/projects')).body, [])
  await until(async () => (await list(versionsFolder)).length === 0)
  assert.deepEqual((await next.importFolder(folder, owner)).songs[0].versions.map(({ label }) => label), ['A'])
})

test('a rendition whose backend is killed is finished after a restart, unasked, and charged once', async t => {
  const { dataDir, backend, owner, restart } = await setUp(t)
  const { songs: [{ versions: [version] }] } = await backend.importFolder(folder, owner)
  const usedBytes = async ({ request }) => (await request(owner, 'GET', '/account/storage')).body.usedBytes
  const originalBytes = await usedBytes(backend)
  await backend.stop()

  const server = spawnServer({ DATA_DIR: dataDir })
  t.after(() => server.stop('SIGKILL'))
  await askFor(await server.ready(), owner, version, 'standard')
  const contents = () => list(versionDir({ dataDir }, version.id))
  await until(async () => (await contents()).length === 2)
  await server.stop('SIGKILL')

  const next = await restart()
  await until(() => findRendition(next.data, version.id, 'standard').state === 'ready')
  const { rendition, left } = await hear(next, owner, version, 'standard')
  assert.equal(left.length, version.frames)
  assert.equal(await usedBytes(next), originalBytes + rendition.bytes)
  assert.equal((await contents()).length, 2)
})

test('an import whose files were swept by another process adds no version', async t => {
  const { dataDir, backend, owner } = await setUp(t)
  t.after(() => backend.stop())
  function sweep ({ progress }) {
    if (progress < 1) return
    rmSync(path.join(dataDir, 'versions'), { recursive: true })
    backend.data.db.delete(looseFolders).run()
  }
  await assert.rejects(importFolder(backend.data, { folder, ownerEmail: owner.email, onProgress: sweep }), /Another process/)
  assert.deepEqual((await backend.request(owner, 'GET', '/projects')).body, [])
})

test('every segment is on the disk before its rendition is ready', async t => {
  const { backend, owner } = await setUp(t)
  t.after(() => backend.stop())
  const { songs: [{ versions: [version] }] } = await backend.importFolder(folder, owner)
  const handle = await open(import.meta.filename)
  await handle.close()
  const { mock } = t.mock.method(Object.getPrototypeOf(handle), 'sync')

  for (const profile of ['standard', 'high']) {
    mock.resetCalls()
    const { segments } = await prepared(backend, owner, version, profile)
    assert.ok(mock.callCount() >= segments.count)
  }
})
