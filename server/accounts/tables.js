import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { id, timestamp } from '../database/columns.js'

const DEFAULT_LIMIT_BYTES = 100_000_000_000

export const users = sqliteTable('users', {
  id: id(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  avatarUrl: text(),
  passwordHash: text().notNull(),
  limitBytes: integer().notNull().default(DEFAULT_LIMIT_BYTES),
  createdAt: timestamp()
})
