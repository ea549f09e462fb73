import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { id, owner, timestamp } from '../database/columns.js'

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

/** One signed-in device. Removing the row ends its access tokens, refresh tokens and sockets. */
export const signIns = sqliteTable('sign_ins', {
  id: id(),
  userId: owner(users),
  lastUsedHash: text(),
  createdAt: timestamp()
}, table => [index('sign_ins_by_user').on(table.userId)])

/** Spent tokens stay until they expire, so that their reuse is noticed. */
export const refreshTokens = sqliteTable('refresh_tokens', {
  hash: text().primaryKey(),
  signInId: owner(signIns),
  parentHash: text(),
  expiresAt: text().notNull()
}, table => [
  index('refresh_tokens_by_sign_in').on(table.signInId),
  index('refresh_tokens_by_expiry').on(table.expiresAt)
])

/** One-time codes that carry a provider login back to the app that began it. */
export const signInCodes = sqliteTable('sign_in_codes', {
  hash: text().primaryKey(),
  userId: owner(users),
  challenge: text().notNull(),
  expiresAt: text().notNull()
})
