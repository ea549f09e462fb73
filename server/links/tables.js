import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { projects, songs, versions } from '../catalog/tables.js'
import { flag, id, owner, timestamp } from '../database/columns.js'

export const links = sqliteTable('links', {
  id: id(),
  clientId: text(),
  projectId: owner(projects),
  songId: text().references(() => songs.id, { onDelete: 'cascade' }),
  label: text().notNull(),
  token: text().notNull().unique(),
  canComment: flag(),
  canApprove: flag(),
  canDownload: flag(),
  expiresAt: text(),
  passwordHash: text(),
  revoked: flag(),
  createdAt: timestamp()
}, table => [index('links_by_project').on(table.projectId, table.createdAt)])

/** `visitorId` tells one browser from another, so that a reload is not a second view. */
export const linkEvents = sqliteTable('link_events', {
  id: id(),
  linkId: owner(links),
  kind: text({ enum: ['opened', 'played', 'commented', 'downloaded', 'approved'] }).notNull(),
  songId: text().references(() => songs.id, { onDelete: 'set null' }),
  versionId: text().references(() => versions.id, { onDelete: 'set null' }),
  visitorId: text().notNull(),
  viewerLabel: text(),
  at: timestamp()
}, table => [
  index('link_events_by_kind').on(table.linkId, table.kind, table.at),
  index('link_events_by_visitor').on(table.linkId, table.visitorId, table.at)
])
