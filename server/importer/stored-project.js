import { and, eq } from 'drizzle-orm'
import { readSongs } from '../catalog/queries.js'
import { projects, songs } from '../catalog/tables.js'
import { naturalOrder } from './scan.js'
import { toTitles } from './track-names.js'

/** What an owner has under a title: `{ project, songs, hashes }`, with deleted versions too. */
export function readStored (data, ownerId, title) {
  const project = data.db.select().from(projects).where(and(eq(projects.ownerId, ownerId), eq(projects.title, title))).get()
  const stored = project ? readSongs(data, project.id) : []
  return { project, songs: stored, hashes: new Set(stored.flatMap(song => song.versions.map(version => version.sourceHash))) }
}

/** Gives a project's songs the order and the titles that their delivered names call for. Returns how many changed. */
export function arrangeSongs (data, project) {
  const ordered = data.db.select().from(songs).where(eq(songs.projectId, project.id)).orderBy(songs.position).all()
    .sort((one, other) => naturalOrder(one.sourceName, other.sourceName))
  const names = ordered.map(song => song.sourceName)
  const titles = project.type === 'album' ? toTitles(names) : names

  const changes = ordered
    .map((song, index) => ({ song, position: index + 1, title: titles[index] }))
    .filter(({ song, position, title }) => song.position !== position || song.title !== title)
  for (const { song, ...fields } of changes) data.db.update(songs).set(fields).where(eq(songs.id, song.id)).run()
  return changes.length
}
