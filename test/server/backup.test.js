import assert from 'node:assert/strict'
import { cp } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'
import Database from 'better-sqlite3'
import { DATABASE_FILE } from '../../server/database/index.js'
import { makeDelivery, makeFolder, tone } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { holdEncoders } from '../support/encoders.js'
import { addLink, ALLOW_ALL, visit } from '../support/links.js'
import { askFor, hear } from '../support/renditions.js'

/** The steps of docs/backend.md: SQLite's online backup, and then the files. */
async function backUp ({ dataDir }) {
  const copy = await makeFolder('backup')
  const database = new Database(path.join(dataDir, DATABASE_FILE))
  await database.backup(path.join(copy, DATABASE_FILE))
  database.close()
  for (const name of ['versions', 'signing.key']) await cp(path.join(dataDir, name), path.join(copy, name), { recursive: true })
  return copy
}

test('a backup taken while the backend runs, and prepares a rendition, restores whole', async t => {
  const first = await startBackend()
  t.after(() => first.stop())
  const owner = await first.addUser()
  const project = await first.importFolder(await makeDelivery('Song', { 'a.wav': tone(3) }), owner)
  const [song] = project.songs
  const [version] = song.versions
  first.addComments(song, owner, 3)
  const link = await addLink(first, owner, project, ALLOW_ALL)
  const standard = await hear(first, owner, version, 'standard')

  const routes = ['/projects', `/projects/${project.id}`, `/songs/${song.id}/comments`, `/versions/${version.id}/audio`]
  const readAll = backend => Promise.all(routes.map(async route => {
    const { status, body } = await backend.request(owner, 'GET', route)
    assert.equal(status, 200)
    return body
  }))
  const release = holdEncoders(t)
  await askFor(first, owner, version, 'high')
  const dataDir = await backUp(first.data)
  release()
  const [saved, high] = await Promise.all([readAll(first), hear(first, owner, version, 'high')])

  const restored = await startBackend({ dataDir })
  t.after(() => restored.stop())
  assert.deepEqual(await readAll(restored), saved)
  assert.equal((await askFor(restored, owner, version, 'standard')).state, 'ready')
  assert.deepEqual((await hear(restored, owner, version, 'standard')).left, standard.left)
  assert.deepEqual((await hear(restored, owner, version, 'high')).left, high.left)
  assert.equal((await visit({ url: link.url.replace(first.url, restored.url) }).get()).status, 200)
  assert.equal((await restored.request(null, 'POST', '/auth/login', owner)).status, 200)
})
