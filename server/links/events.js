import dayjs from 'dayjs'
import { and, desc, eq, getTableColumns, gt, sql } from 'drizzle-orm'
import { MAX_LISTED_EVENTS } from '../../rules/link.js'
import { songs, versions } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { publishLinksChange } from '../realtime/events.js'
import { linkEvents } from './tables.js'

export const VISIT_MINUTES = 30

/** Tells the project's owner too. An event that brings its own `id` is recorded only the first time. */
export function recordEvent (data, { projectId, ...event }) {
  transact(data, () => {
    const { changes } = data.db.insert(linkEvents).values(event).onConflictDoNothing().run()
    if (changes > 0) publishLinksChange(data, projectId)
  })
}

/**
 * Reloads, seeks and resumed downloads repeat a request, so the same thing counts once in a visit.
 * A guest who has done anything lately is still on their visit, and does not open the link anew.
 */
export function recordOncePerVisit (data, event) {
  const earlier = data.db.select({ id: linkEvents.id }).from(linkEvents).where(and(
    eq(linkEvents.linkId, event.linkId),
    eq(linkEvents.visitorId, event.visitorId),
    event.kind === 'opened' ? undefined : and(eq(linkEvents.kind, event.kind), eq(linkEvents.versionId, event.versionId)),
    gt(linkEvents.at, dayjs().subtract(VISIT_MINUTES, 'minute').toISOString())
  )).get()
  if (!earlier) recordEvent(data, event)
}

/** A link's latest events, newest first. */
export function listEvents (data, linkId) {
  return data.db
    .select({ ...getTableColumns(linkEvents), songPosition: songs.position, songTitle: songs.title, versionLabel: versions.label })
    .from(linkEvents)
    .leftJoin(songs, eq(songs.id, linkEvents.songId))
    .leftJoin(versions, eq(versions.id, linkEvents.versionId))
    .where(eq(linkEvents.linkId, linkId))
    .orderBy(desc(sql`${linkEvents}.rowid`))
    .limit(MAX_LISTED_EVENTS)
    .all()
}
