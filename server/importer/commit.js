import { VERSION_LABELS } from '../../rules/media.js'
import { touchProject } from '../catalog/changes.js'
import { memberships, projects, songs, versions } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { savePlaces } from '../line-up/index.js'
import { keep } from '../storage/loose-folders.js'
import { versionFolder } from '../storage/paths.js'
import { planImport } from './plan.js'
import { arrangeSongs } from './stored-project.js'

/**
 * Makes a whole import visible at once. `staged` maps each new file to its version, and `places` each version's id to its place.
 * The plan is made again under the write lock, as another import may have finished meanwhile.
 */
export function commitImport (data, { ownerId, delivery, staged, places }) {
  return transact(data, () => {
    const plan = planImport(data, ownerId, delivery)
    if (!plan.newFiles.every(file => staged.has(file))) throw new Error(`"${delivery.title}" was deleted meanwhile. Import it again.`)
    const project = plan.project ?? createProject(data, ownerId, delivery)
    const added = plan.songs.flatMap(song => {
      const songId = saveSong(data, project.id, song)
      return song.newFiles.map((file, index) => {
        const version = addVersion(data, { songId, ordinal: song.firstOrdinal + index }, staged.get(file))
        return { ...version, ...places.get(version.versionId), song: song.name, file: file.shownAs }
      })
    })

    if (added.length + arrangeSongs(data, project) + savePlaces(data, places) > 0) touchProject(data, project.id)
    return { projectId: project.id, added }
  })
}

function createProject (data, ownerId, { title, type }) {
  const project = data.db.insert(projects).values({ ownerId, title, type }).returning().get()
  data.db.insert(memberships).values({ projectId: project.id, userId: ownerId, role: 'owner' }).run()
  return project
}

/** Its position and title depend on the other songs, and are set once all are saved. */
function saveSong (data, projectId, { name, stored }) {
  return data.db.insert(songs).values({ id: stored?.id, projectId, position: 0, title: name, sourceName: name })
    .onConflictDoUpdate({ target: songs.id, set: { sourceName: name } })
    .returning().get().id
}

function addVersion (data, { songId, ordinal }, { notices, source, ...version }) {
  const label = VERSION_LABELS[ordinal]
  data.db.insert(versions).values({ ...version, songId, ordinal, label }).run()
  keep(data, versionFolder(version.id))
  return { versionId: version.id, songId, label, durationMs: version.durationMs, notices }
}
