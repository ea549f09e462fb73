import { index, integer, primaryKey, real, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core'
import { PROFILES, RENDITION_STATES } from '../../rules/media.js'
import { versions } from '../catalog/tables.js'
import { flag, owner } from '../database/columns.js'

/**
 * The rows in the `preparing` state are the work queue; their ids give the order asked for.
 * `bytes` is what the owner is charged: the reservation while preparing, then the real size.
 * A row keeps the layout it was cut with, so it still plays if a later release cuts differently.
 */
export const renditions = sqliteTable('renditions', {
  id: integer().primaryKey({ autoIncrement: true }),
  versionId: owner(versions),
  profile: text({ enum: PROFILES }).notNull(),
  state: text({ enum: RENDITION_STATES }).notNull(),
  bytes: integer().notNull().default(0),
  progress: real().notNull().default(0),
  failureMessage: text(),
  hasUnreportedFailure: flag(),
  segmentFrames: integer().notNull(),
  marginFrames: integer().notNull(),
  extension: text().notNull(),
  // Null if the folder is named after the profile.
  folder: text()
}, table => [
  unique().on(table.versionId, table.profile),
  index('renditions_by_state').on(table.state)
])

/** The segments that are on the disk. One that has no row, or does not match its row, is made when it is asked for. */
export const segments = sqliteTable('segments', {
  renditionId: integer().notNull().references(() => renditions.id, { onDelete: 'cascade' }),
  index: integer().notNull(),
  bytes: integer().notNull(),
  checksum: integer().notNull()
}, table => [primaryKey({ columns: [table.renditionId, table.index] })])
