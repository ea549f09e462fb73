import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { timestamp } from '../database/columns.js'

/** Events on their way to the sockets. One without a project is for no project's sockets. */
export const outbox = sqliteTable('outbox', {
  id: integer().primaryKey({ autoIncrement: true }),
  projectId: text(),
  event: text({ mode: 'json' }).notNull(),
  createdAt: timestamp()
})
