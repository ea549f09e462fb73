import { and, eq, getTableColumns } from 'drizzle-orm'
import prettyBytes from 'pretty-bytes'
import { VERSION_LABELS } from '../../rules/media.js'
import { projects, songs, versions } from '../catalog/tables.js'
import { groupBy } from '../database/group-by.js'
import { freeBytes } from '../storage/usage.js'

/**
 * Compares a hashed delivery with what the owner has, and throws if the difference cannot be added.
 * Returns `{ project, storedSongs, songs: [{ name, stored, firstOrdinal, newFiles }], newFiles }`.
 */
export function planImport (data, ownerId, delivery) {
  const project = data.db.select().from(projects)
    .where(and(eq(projects.ownerId, ownerId), eq(projects.title, delivery.title)))
    .get()
  if (project && project.type !== delivery.type) {
    const layouts = { single: 'a single, with its versions directly in the folder', album: 'an album, with a subfolder per song' }
    throw new Error(`"${delivery.title}" was imported as ${layouts[project.type]}. Keep that layout, or rename the folder to make a new project.`)
  }

  const storedSongs = project ? readSongs(data, project.id) : []
  const unclaimed = new Set(storedSongs.filter(stored => !delivery.songs.some(song => song.name === stored.sourceName)))
  const planned = delivery.songs.map(song => {
    const stored = storedSongs.find(({ sourceName }) => sourceName === song.name) ?? claimRenamed(song, unclaimed)
    return planSong(song, stored)
  })
  const newFiles = planned.flatMap(song => song.newFiles)
  checkRoom(data, ownerId, newFiles)
  return { project, storedSongs, songs: planned, newFiles }
}

function readSongs (data, projectId) {
  const { songId, sourceName, sourceHash } = getTableColumns(versions)
  const rows = data.db.select({ songId, sourceName, sourceHash }).from(versions)
    .innerJoin(songs, eq(songs.id, songId))
    .where(eq(songs.projectId, projectId))
    .all()
  const versionsOf = groupBy(rows, 'songId')
  return data.db.select().from(songs).where(eq(songs.projectId, projectId)).all()
    .map(song => ({ ...song, versions: versionsOf(song.id) }))
}

/** A subfolder with a new name is an old song if that song's folder is gone and its audio is here. */
function claimRenamed (song, unclaimed) {
  const hashes = new Set(song.files.map(file => file.hash))
  const stored = [...unclaimed].find(({ versions }) => versions.some(version => hashes.has(version.sourceHash)))
  unclaimed.delete(stored)
  return stored
}

function planSong ({ name, files }, stored) {
  const known = stored?.versions ?? []
  const isInPlace = version => files.some(file => file.name === version.sourceName && file.hash === version.sourceHash)
  const isImported = file => known.some(version =>
    version.sourceHash === file.hash && (version.sourceName === file.name || !isInPlace(version)))

  const newFiles = files.filter(file => !isImported(file))
  const total = known.length + newFiles.length
  if (total > VERSION_LABELS.length) {
    throw new Error(`"${name}" would have ${total} versions, counting deleted ones. The limit is ${VERSION_LABELS.length} per song, A to Z.`)
  }
  return { name, stored, firstOrdinal: known.length, newFiles }
}

function checkRoom (data, ownerId, files) {
  const needed = files.reduce((sum, file) => sum + file.bytes, 0)
  const free = Math.max(0, freeBytes(data, ownerId))
  if (needed > free) {
    throw new Error(`The new files need ${prettyBytes(needed)}, and the owner's account has ${prettyBytes(free)} free. ` +
      'Delete versions, or raise the storage limit.')
  }
}
