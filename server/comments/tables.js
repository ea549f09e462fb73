import { index, integer, primaryKey, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core'
import { users } from '../accounts/tables.js'
import { projects, songs, versions } from '../catalog/tables.js'
import { flag, id, owner, timestamp } from '../database/columns.js'

export const comments = sqliteTable('comments', {
  id: id(),
  clientId: text().notNull(),
  projectId: owner(projects),
  songId: owner(songs),
  versionId: text().references(() => versions.id),
  timestampMs: integer(),
  parentId: text().references(() => comments.id),
  authorId: text().references(() => users.id),
  guestName: text(),
  body: text().notNull(),
  createdAt: timestamp(),
  editedAt: text(),
  updatedAt: timestamp(),
  revision: integer().notNull().default(1),
  deleted: flag()
}, table => [
  unique().on(table.songId, table.clientId),
  index('comments_by_change').on(table.songId, table.updatedAt),
  index('comments_by_creation').on(table.songId, table.createdAt, table.deleted, table.authorId)
])

export const reactions = sqliteTable('reactions', {
  commentId: owner(comments),
  userId: owner(users),
  emoji: text().notNull()
}, table => [primaryKey({ columns: [table.commentId, table.userId, table.emoji] })])

export const readMarkers = sqliteTable('read_markers', {
  userId: owner(users),
  songId: owner(songs),
  lastSeenAt: text().notNull()
}, table => [
  primaryKey({ columns: [table.userId, table.songId] }),
  index('read_markers_by_song').on(table.songId)
])

/** The `clientId` of the edit that gave a comment its text, by which that edit can be withdrawn. */
export const lastEdits = sqliteTable('last_edits', {
  commentId: owner(comments).primaryKey(),
  clientId: text()
})

/** Posts and edits that their writer has taken back, and that may still be on their way. */
export const withdrawals = sqliteTable('withdrawals', {
  songId: owner(songs),
  userId: owner(users),
  clientId: text().notNull()
}, table => [primaryKey({ columns: [table.songId, table.userId, table.clientId] })])
