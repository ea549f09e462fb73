import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** Folders that no other row accounts for, with the process that is writing or removing each. */
export const looseFolders = sqliteTable('loose_folders', {
  path: text().primaryKey(),
  processId: integer().notNull()
})
