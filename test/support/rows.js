import { randomUUID } from 'node:crypto'
import { requireProject } from '../../server/catalog/access.js'
import { describeProject } from '../../server/catalog/queries.js'
import { projectSchema } from '../../server/catalog/schemas.js'
import { memberships, projects, songs, versions } from '../../server/catalog/tables.js'
import { comments } from '../../server/comments/tables.js'
import { transact } from '../../server/database/index.js'

const FRAMES_PER_MS = 48
const PEAK_COUNT = 200
const waveformPeaks = Array.from({ length: PEAK_COUNT }, (_, index) => ((index * 37) % 1000) / 1000)

/** The project as `GET /projects/:id` gives it. */
export function readProject (data, userId, projectId) {
  return projectSchema.parse(describeProject(data, userId, requireProject(data, userId, projectId)))
}

function insertSong ({ db }, { projectId, position, labels, durationMs, offsets = {}, names = {}, edits = {} }) {
  const title = `Song ${position}`
  const song = db.insert(songs).values({ projectId, position, title, sourceName: title }).returning().get()
  labels.forEach((label, ordinal) => db.insert(versions).values({
    songId: song.id,
    label,
    ordinal,
    durationMs,
    frames: durationMs * FRAMES_PER_MS,
    sampleRate: 48_000,
    offsetFrames: offsets[label] ?? 0,
    editFromMs: edits[label],
    sourceName: names[label] ?? `${label}.wav`,
    sourceHash: randomUUID(),
    bytes: 0,
    waveformPeaks
  }).run())
}

/**
 * Makes a project from rows alone, with no audio behind it.
 * `offsets` (in frames), `names` and `edits` (in milliseconds) go by label: `{ offsets: { B: 72_000 } }`.
 */
export function insertProject (data, owner, options = {}) {
  const { title = `Project ${randomUUID()}`, songCount = 1, labels = ['A', 'B'], durationMs = 180_000, members = [] } = options
  return transact(data, () => {
    const type = songCount === 1 ? 'single' : 'album'
    const { id: projectId } = data.db.insert(projects).values({ ownerId: owner.id, title, type }).returning().get()
    data.db.insert(memberships).values([
      { projectId, userId: owner.id, role: 'owner' },
      ...members.map(member => ({ projectId, userId: member.id, role: 'collaborator' }))
    ]).run()
    for (let position = 1; position <= songCount; position++) insertSong(data, { ...options, projectId, position, labels, durationMs })
    return readProject(data, owner.id, projectId)
  })
}

/** Fills a song with stamped comments from the past, without events. */
export function insertComments (data, song, author, count) {
  const rows = Array.from({ length: count }, (_, index) => {
    const version = song.versions[index % song.versions.length]
    const createdAt = new Date(Date.now() - (count - index) * 1000).toISOString()
    return {
      clientId: randomUUID(),
      projectId: song.projectId,
      songId: song.id,
      versionId: version.id,
      timestampMs: Math.floor(version.durationMs * index / count),
      authorId: author.id,
      body: `Note ${index + 1}: the vocal could come up a little here.`,
      createdAt,
      updatedAt: createdAt
    }
  })
  return transact(data, () => rows.map(row => data.db.insert(comments).values(row).returning().get()))
}
