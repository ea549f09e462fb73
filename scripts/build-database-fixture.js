// Stores a filled database of this release as SQL, for later releases to open in their tests.
import { readFileSync, writeFileSync } from 'node:fs'
import { createComment, deleteComment, editComment, setReaction } from '../server/comments/index.js'
import { advanceReadMarker } from '../server/comments/read-markers.js'
import { withdraw } from '../server/comments/withdraw.js'
import { createLink } from '../server/links/queries.js'
import { recordSegments, requestRendition } from '../server/renditions/queries.js'
import { startBackend } from '../test/support/backend.js'

async function fill ({ data, addUser, addProject, request }) {
  const owner = await addUser({ email: 'owner@example.com' })
  const artist = await addUser({ email: 'artist@example.com', name: 'Artist' })
  const { id: projectId, songs: [song] } = addProject(owner, { title: 'Album', songCount: 2, members: [artist], offsets: { B: 72_000 }, edits: { B: 68_000 } })
  const post = (clientId, fields) => createComment(data, { clientId, songId: song.id, body: 'A note', ...fields })

  const { id, createdAt } = post('stamped', { authorId: artist.id, versionId: song.versions[1].id, timestampMs: 134_000 })
  editComment(data, { id, userId: artist.id, clientId: 'edit', body: "The vocal's too low 🎧" })
  setReaction(data, { id, userId: owner.id, emoji: '👍', on: true })
  post('reply', { guestName: 'Label', parentId: id })
  deleteComment(data, post('removed', { authorId: owner.id }).id)
  withdraw(data, { songId: song.id, userId: owner.id, clientId: 'discarded' })
  advanceReadMarker(data, { userId: owner.id, songId: song.id, lastSeenAt: createdAt })

  const { token } = await createLink(data, projectId, { clientId: 'link', label: 'For the label', canComment: true })
  await request(null, 'GET', `/l/${token}`)
  const rendition = requestRendition(data, song.versions[1], 'standard')
  recordSegments(data, rendition, [{ renditionId: rendition.id, index: 0, bytes: 70_000, checksum: 1 }], 0.01)
}

function dump (client) {
  const statements = client.prepare("select type, name, sql from sqlite_schema where name not like 'sqlite_%'").all()
  return statements.flatMap(({ type, name, sql }) => {
    if (type !== 'table') return `${sql};`
    const quoted = client.pragma(`table_info("${name}")`).map(column => `quote("${column.name}")`)
    const rows = client.prepare(`select ${quoted.join(', ')} from "${name}"`).raw().all()
    return [`${sql};`, ...rows.map(row => `INSERT INTO "${name}" VALUES (${row.join(', ')});`)]
  }).join('\n')
}

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)))
const backend = await startBackend({ inMemory: true })
try {
  await fill(backend)
  const sql = `PRAGMA foreign_keys = OFF;\n${dump(backend.data.db.$client)}\n`
  writeFileSync(new URL(`../test/server/fixtures/database-${version}.sql`, import.meta.url), sql)
} finally {
  await backend.stop()
}
