import { index, integer, primaryKey, real, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core'
import { users } from '../accounts/tables.js'
import { id, owner, timestamp } from '../database/columns.js'

export const projects = sqliteTable('projects', {
  id: id(),
  ownerId: owner(users),
  title: text().notNull(),
  type: text({ enum: ['single', 'album'] }).notNull(),
  updatedAt: timestamp()
}, table => [unique().on(table.ownerId, table.title)])

export const memberships = sqliteTable('memberships', {
  projectId: owner(projects),
  userId: owner(users),
  role: text({ enum: ['owner', 'collaborator'] }).notNull()
}, table => [
  primaryKey({ columns: [table.projectId, table.userId] }),
  index('memberships_by_user').on(table.userId)
])

export const songs = sqliteTable('songs', {
  id: id(),
  projectId: owner(projects),
  position: integer().notNull(),
  title: text().notNull(),
  sourceName: text().notNull(),
  gapAfterMs: integer().notNull().default(2000)
}, table => [index('songs_by_project').on(table.projectId, table.position)])

/** A deleted version keeps its row, so that its label is never given out again. */
export const versions = sqliteTable('versions', {
  id: id(),
  songId: owner(songs),
  label: text().notNull(),
  ordinal: integer().notNull(),
  durationMs: integer().notNull(),
  frames: integer().notNull(),
  sampleRate: integer().notNull(),
  // The highest sample at the playback rate; above 1 when the mix passes full scale.
  peak: real().notNull().default(0),
  // How much later the music comes than in the song's first version. Null until the version has been lined up.
  offsetFrames: integer(),
  editFromMs: integer(),
  verdict: text({ enum: ['open', 'approved', 'changes_requested'] }).notNull().default('open'),
  verdictAt: text(),
  sourceName: text().notNull(),
  sourceHash: text().notNull(),
  bytes: integer().notNull(),
  createdAt: timestamp(),
  deletedAt: text(),
  waveformPeaks: text({ mode: 'json' }).notNull()
}, table => [unique().on(table.songId, table.ordinal)])
