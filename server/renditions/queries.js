import { and, eq, inArray, isNull, sql } from 'drizzle-orm'
import { projects, songs, versions } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { freeBytes } from '../storage/usage.js'
import { estimateBytes, layoutFor } from './formats.js'
import { renditions, segments } from './tables.js'

const PLAYABLE_STATES = ['ready', 'preparing']

export const isReadyOrQueued = rendition => PLAYABLE_STATES.includes(rendition?.state)

export function findRendition (data, versionId, profile) {
  return data.db.select().from(renditions)
    .where(and(eq(renditions.versionId, versionId), eq(renditions.profile, profile)))
    .get()
}

/**
 * Queues a rendition and reserves its space against the project's owner, unless that is done already.
 * With `wholeSong`, the song's other versions that lack the profile are queued with it, or none is.
 */
export function requestRendition (data, version, profile, { wholeSong = false } = {}) {
  const known = findRendition(data, version.id, profile)
  if (isReadyOrQueued(known)) return known
  // Apps poll with the same request that retries, so one that retried at once would never show a failure.
  if (known?.hasUnreportedFailure) {
    dropUnreportedFailures(data, known)
    return known
  }

  return transact(data, () => {
    const rows = [version, ...(wholeSong ? othersLacking(data, version, profile) : [])].map(each => {
      const layout = layoutFor(each, profile)
      return { versionId: each.id, profile, state: 'preparing', bytes: estimateBytes(each, layout), ...layout }
    })
    const fits = rows.reduce((sum, row) => sum + row.bytes, 0) <= freeBytes(data, ownerOf(data, version))
    if (!fits) return { versionId: version.id, profile, state: 'failed_quota', progress: 0, failureMessage: null }

    // A retry gets a new id, and so joins the back of the queue.
    data.db.delete(renditions).where(and(inArray(renditions.versionId, rows.map(row => row.versionId)), eq(renditions.profile, profile))).run()
    data.db.insert(renditions).values(rows).run()
    return findRendition(data, version.id, profile)
  })
}

function othersLacking (data, version, profile) {
  return data.db.select({ other: versions, rendition: renditions }).from(versions)
    .leftJoin(renditions, and(eq(renditions.versionId, versions.id), eq(renditions.profile, profile)))
    .where(and(eq(versions.songId, version.songId), isNull(versions.deletedAt)))
    .all()
    .filter(({ other, rendition }) => other.id !== version.id && !isReadyOrQueued(rendition) && !rendition?.hasUnreportedFailure)
    .map(({ other }) => other)
}

/** The unfinished requests, as `{ rendition, version }`. */
export function listQueue (data) {
  return data.db.select({ rendition: renditions, version: versions }).from(renditions)
    .innerJoin(versions, eq(versions.id, renditions.versionId))
    .where(eq(renditions.state, 'preparing'))
    .orderBy(renditions.id)
    .all()
}

/** Records segments that are on the disk. At a `progress` of 1 the rendition is ready, and is charged its real size. */
export function recordSegments (data, rendition, rows, progress) {
  transact(data, () => {
    const current = findRendition(data, rendition.versionId, rendition.profile)
    if (!isReadyOrQueued(current)) throw new Error('The rendition is no longer wanted.')
    for (const row of rows) {
      data.db.insert(segments).values(row).onConflictDoUpdate({ target: [segments.renditionId, segments.index], set: row }).run()
    }
    const bytes = sql`(${data.db.select({ bytes: sql`sum(${segments.bytes})` }).from(segments).where(eq(segments.renditionId, rendition.id))})`
    if (progress === 1) updateRendition(data, rendition.id, { state: 'ready', progress, bytes })
    else if (current.state === 'preparing') updateRendition(data, rendition.id, { progress })
  })
}

/** Releases a rendition's space, and keeps the cause for the next request. */
export function recordFailure (data, rendition, failureMessage) {
  transact(data, () => {
    data.db.delete(segments).where(eq(segments.renditionId, rendition.id)).run()
    updateRendition(data, rendition.id, { state: 'failed', bytes: 0, progress: 0, failureMessage, hasUnreportedFailure: true })
  })
}

/** Has the next request for a failed rendition try again. Without a `rendition`, that goes for all of them. */
export function dropUnreportedFailures (data, rendition) {
  const which = and(eq(renditions.hasUnreportedFailure, true), rendition && eq(renditions.id, rendition.id))
  transact(data, () => data.db.update(renditions).set({ hasUnreportedFailure: false }).where(which).run())
}

function updateRendition (data, id, fields) {
  data.db.update(renditions).set(fields).where(eq(renditions.id, id)).run()
}

function ownerOf (data, version) {
  return data.db.select({ ownerId: projects.ownerId }).from(songs)
    .innerJoin(projects, eq(projects.id, songs.projectId))
    .where(eq(songs.id, version.songId))
    .get().ownerId
}
