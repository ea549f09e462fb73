import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import Database from 'better-sqlite3'
import { closeData, DATABASE_FILE, openData } from '../../server/database/index.js'
import { makeTempFolder, removeFolder, startBackend } from '../support/backend.js'

const fixtures = path.join(import.meta.dirname, 'fixtures')
const OWNER = { email: 'owner@example.com', password: 'correct horse battery' }

/** Restores a fixture, upgrades it, and checks that no table has lost a row. */
function restore (file, dataDir) {
  const stored = new Database(path.join(dataDir, DATABASE_FILE)).exec(readFileSync(path.join(fixtures, file), 'utf8'))
  const tables = stored.prepare("select name from sqlite_schema where type = 'table' and name glob '[a-z]*'").pluck().all()
  const countRows = client => tables.map(name => [name, client.prepare(`select count(*) from "${name}"`).pluck().get()])
  const before = countRows(stored)
  stored.close()

  const data = openData({ dataDir })
  assert.deepEqual(countRows(data.db.$client), before)
  assert.deepEqual(data.db.$client.pragma('foreign_key_check'), [])
  closeData(data)
}

for (const file of readdirSync(fixtures).filter(name => name.endsWith('.sql'))) {
  test(`${file} opens whole`, async t => {
    const dataDir = await makeTempFolder()
    restore(file, dataDir)
    // The fixture has no audio, so its queued rendition fails.
    const backend = await startBackend({ dataDir, logLevel: 'silent' })
    t.after(() => backend.stop().then(() => removeFolder(dataDir)))
    const { body: tokens } = await backend.request(null, 'POST', '/auth/login', OWNER)
    const get = async route => (await backend.request(tokens, 'GET', route)).body

    const [{ id, title, newCommentCount }] = await get('/projects')
    assert.deepEqual([title, newCommentCount], ['Album', 1])
    const { songs } = await get(`/projects/${id}`)
    assert.deepEqual(songs.map(song => song.versions.map(version => version.label).join('')), ['AB', 'AB'])

    const [stamped, reply, removed] = await get(`/songs/${songs[0].id}/comments`)
    assert.deepEqual([stamped.body, stamped.versionLabel, stamped.timestampMs], ["The vocal's too low 🎧", 'B', 134_000])
    assert.deepEqual([stamped.reactions[0].emoji, reply.parentId, reply.guestName, removed.deleted], ['👍', stamped.id, 'Label', true])

    const [link] = await get(`/projects/${id}/links`)
    assert.equal(link.viewCount, 1)
    assert.match(await get(new URL(link.url).pathname), /Album/)
  })
}
