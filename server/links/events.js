import dayjs from 'dayjs'
import { and, desc, eq, getTableColumns, gt, isNull, sql } from 'drizzle-orm'
import { MAX_LISTED_EVENTS } from '../../rules/link.js'
import { songs, versions } from '../catalog/tables.js'
import { linkEvents } from './tables.js'

export const VISIT_MINUTES = 30

/** An event that brings its own `id` is recorded only the first time. */
export function recordEvent (data, event) {
  data.db.insert(linkEvents).values(event).onConflictDoNothing().run()
}

/** Reloads, seeks and resumed downloads repeat a request, so the same thing counts once in a visit. */
export function recordOncePerVisit (data, event) {
  const earlier = data.db.select({ id: linkEvents.id }).from(linkEvents).where(and(
    eq(linkEvents.linkId, event.linkId),
    eq(linkEvents.visitorId, event.visitorId),
    eq(linkEvents.kind, event.kind),
    event.versionId ? eq(linkEvents.versionId, event.versionId) : isNull(linkEvents.versionId),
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
