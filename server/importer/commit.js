import { PLAYBACK_RATE, VERSION_LABELS } from '../../rules/media.js'
import { touchProject } from '../catalog/changes.js'
import { memberships, projects, songs, versions } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { keep } from '../storage/loose-folders.js'
import { versionFolder } from '../storage/paths.js'
import { planImport } from './plan.js'
import { naturalOrder } from './scan.js'

/**
 * Makes a whole import visible at once. `staged` maps each new file to its stored copy.
 * The plan is made again under the write lock, as another import may have finished meanwhile.
 */
export function commitImport (data, { ownerId, delivery, staged }) {
  return transact(data, () => {
    const plan = planImport(data, ownerId, delivery)
    const projectId = plan.project?.id ?? createProject(data, ownerId, delivery)
    const songIds = placeSongs(data, projectId, plan)
    const added = plan.songs.flatMap(song => song.newFiles.map((file, index) => {
      const version = addVersion(data, { songId: songIds.get(song.name), ordinal: song.firstOrdinal + index }, file, staged.get(file))
      return { ...version, song: song.name, file: file.shownAs }
    }))

    if (added.length > 0 || plan.songs.some(song => song.name !== song.stored.sourceName)) touchProject(data, projectId)
    return { projectId, added }
  })
}

function createProject (data, ownerId, { title, type }) {
  const { id } = data.db.insert(projects).values({ ownerId, title, type }).returning().get()
  data.db.insert(memberships).values({ projectId: id, userId: ownerId, role: 'owner' }).run()
  return id
}

/** Puts old and new songs in natural order, and returns their ids by name. */
function placeSongs (data, projectId, plan) {
  const undelivered = plan.storedSongs
    .filter(stored => !plan.songs.some(song => song.stored === stored))
    .map(stored => ({ name: stored.sourceName, stored }))
  const ordered = [...plan.songs, ...undelivered].sort((one, other) => naturalOrder(one.name, other.name))

  return new Map(ordered.map(({ name, stored }, index) => {
    const title = name === stored?.sourceName ? stored.title : name
    const place = { position: index + 1, title, sourceName: name }
    const { id } = data.db.insert(songs).values({ id: stored?.id, projectId, ...place })
      .onConflictDoUpdate({ target: songs.id, set: place })
      .returning().get()
    return [name, id]
  }))
}

function addVersion (data, { songId, ordinal }, file, { notices, ...copy }) {
  const label = VERSION_LABELS[ordinal]
  const durationMs = Math.round(copy.frames * 1000 / PLAYBACK_RATE)
  data.db.insert(versions)
    .values({ ...copy, songId, ordinal, label, durationMs, sourceName: file.name, sourceHash: file.hash, bytes: file.bytes })
    .run()
  keep(data, versionFolder(copy.id))
  return { versionId: copy.id, songId, label, durationMs, notices }
}
