import { and, eq, isNull, max } from 'drizzle-orm'
import { inJobSlot } from '../audio/ffmpeg.js'
import { probe } from '../audio/probe.js'
import { songs, versions } from '../catalog/tables.js'
import { hasOriginal, originalPath } from '../storage/paths.js'
import { renditions } from './tables.js'

// Reading an original's headers is a third of the wait for its first segment, and can be done before the song is chosen.

/** By file, until it is used. It is null while it is being read, or if it could not be. */
const sources = new Map()

/** Reads the headers of the versions that a project's songs open on, where nothing is prepared yet. */
export function probeAhead (data, projectId) {
  // With max(), SQLite takes the other columns from the same row.
  const latest = data.db
    .select({ id: versions.id, sourceName: versions.sourceName, bytes: versions.bytes, renditionId: renditions.id, ordinal: max(versions.ordinal) })
    .from(versions)
    .innerJoin(songs, eq(songs.id, versions.songId))
    .leftJoin(renditions, eq(renditions.versionId, versions.id))
    .where(and(eq(songs.projectId, projectId), isNull(versions.deletedAt)))
    .groupBy(songs.position)
    .all()

  for (const version of latest) {
    const file = originalPath(data, version)
    if (version.renditionId || sources.has(file) || !hasOriginal(data, version)) continue
    sources.set(file, null)
    // A fault comes again, and is reported, when the version is prepared.
    inJobSlot(probe, file).then(source => sources.has(file) && sources.set(file, source), () => {})
  }
}

/** A file's headers, which are read now unless that was done ahead. */
export async function takeSource (file) {
  const source = sources.get(file)
  sources.delete(file)
  return source ?? probe(file)
}
