import { randomUUID } from 'node:crypto'

/** What another person does on the website. Each function returns the comment as the backend saved it. */
export function actAs (backend, user) {
  async function send (method, path, fields) {
    const { status, body } = await backend.request(user, method, path, fields)
    if (status !== 200) throw new Error(`${method} ${path} gave ${status}: ${body.message}`)
    return body
  }

  return {
    /** `on` is a version's label. */
    post: (song, body, { on, ...fields } = {}) => send('POST', '/comments', {
      clientId: randomUUID(),
      songId: song.id,
      versionId: song.versions.find(version => version.label === on)?.id,
      body,
      ...fields
    }),
    edit: ({ id }, body) => send('PATCH', `/comments/${id}`, { body }),
    react: ({ id }, emoji) => send('POST', `/comments/${id}/reactions`, { emoji }),
    list: song => send('GET', `/songs/${song.id}/comments`)
  }
}

const TABLES = ['comments', 'reactions', 'last_edits', 'withdrawals', 'read_markers']

/** Backs up every conversation, and returns the function that restores them. */
export function backUpConversations ({ data: { db: { $client: database } } }) {
  const copies = TABLES.map(table => [table, database.prepare(`select * from ${table} order by rowid`).raw().all()])

  return database.transaction(() => {
    for (const table of TABLES) database.exec(`delete from ${table}`)
    for (const [table, rows] of copies) {
      for (const row of rows) database.prepare(`insert into ${table} values (${row.map(() => '?')})`).run(...row)
    }
  })
}
