import { and, desc, eq } from 'drizzle-orm'
import { projects, songs, versions } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { freeBytes } from '../storage/usage.js'
import { estimateBytes, layoutFor } from './formats.js'
import { renditions } from './tables.js'

const isReadyOrQueued = rendition => ['ready', 'preparing'].includes(rendition?.state)

export function findRendition (data, versionId, profile) {
  return data.db.select().from(renditions)
    .where(and(eq(renditions.versionId, versionId), eq(renditions.profile, profile)))
    .get()
}

/** Queues a rendition and reserves its space against the project's owner, unless that is done already. */
export function requestRendition (data, version, profile) {
  const known = findRendition(data, version.id, profile)
  if (isReadyOrQueued(known)) return known
  // Apps poll with the same request that retries, so one that retried at once would never show a failure.
  if (known?.hasUnreportedFailure) {
    updateRendition(data, known.id, { hasUnreportedFailure: false })
    return known
  }

  return transact(data, () => {
    // A retry gets a new id, and so joins the back of the queue.
    if (known) data.db.delete(renditions).where(eq(renditions.id, known.id)).run()
    const layout = layoutFor(version, profile)
    const bytes = estimateBytes(version, layout)
    const fits = bytes <= freeBytes(data, ownerOf(data, version))
    const outcome = fits ? { state: 'preparing', bytes } : { state: 'failed_quota' }
    return data.db.insert(renditions).values({ versionId: version.id, profile, ...layout, ...outcome }).returning().get()
  })
}

/** The oldest unfinished request, as `{ rendition, version }`. Those of `firstSongId` go ahead of the rest. */
export function nextInQueue (data, firstSongId) {
  return data.db.select({ rendition: renditions, version: versions }).from(renditions)
    .innerJoin(versions, eq(versions.id, renditions.versionId))
    .where(eq(renditions.state, 'preparing'))
    .orderBy(desc(eq(versions.songId, firstSongId)), renditions.id)
    .limit(1)
    .get()
}

/** Returns false if the rendition is gone, as it is once its version is deleted. */
export function updateRendition (data, id, fields) {
  return data.db.update(renditions).set(fields).where(eq(renditions.id, id)).run().changes > 0
}

function ownerOf (data, version) {
  return data.db.select({ ownerId: projects.ownerId }).from(songs)
    .innerJoin(projects, eq(projects.id, songs.projectId))
    .where(eq(songs.id, version.songId))
    .get().ownerId
}
