import { and, count, desc, eq, getTableColumns, gt, isNull, ne, or, sql } from 'drizzle-orm'
import { comments, readMarkers } from '../comments/tables.js'
import { groupBy } from '../database/group-by.js'
import { memberships, projects, songs, versions } from './tables.js'

function latestVerdict ({ db }) {
  const verdict = db.select({ verdict: versions.verdict })
    .from(versions)
    .where(and(eq(versions.songId, songs.id), isNull(versions.deletedAt)))
    .orderBy(desc(versions.ordinal))
    .limit(1)
  return sql`${verdict}`
}

function newCommentCount ({ db }, userId) {
  const unseen = db.select({ count: count() })
    .from(comments)
    .where(and(
      eq(comments.songId, songs.id),
      gt(comments.createdAt, sql`coalesce(${readMarkers.lastSeenAt}, '')`),
      eq(comments.deleted, false),
      or(isNull(comments.authorId), ne(comments.authorId, userId))
    ))
  return sql`${unseen}`
}

/** The songs that a user may see, in order, each with what the counts are made from. */
function selectSongs (data, userId, filter) {
  return data.db
    .select({ ...getTableColumns(songs), verdict: latestVerdict(data), newCommentCount: newCommentCount(data, userId) })
    .from(memberships)
    .innerJoin(songs, eq(songs.projectId, memberships.projectId))
    .leftJoin(readMarkers, and(eq(readMarkers.songId, songs.id), eq(readMarkers.userId, userId)))
    .where(and(eq(memberships.userId, userId), filter))
    .orderBy(songs.position)
    .all()
}

function selectVersions (data, projectId) {
  return data.db.select(getTableColumns(versions))
    .from(versions)
    .innerJoin(songs, eq(songs.id, versions.songId))
    .where(eq(songs.projectId, projectId))
    .orderBy(versions.ordinal)
    .all()
}

/** A project's songs in order, each with the rows of its versions, deleted or not. */
export function readSongs (data, projectId) {
  const versionsOf = groupBy(selectVersions(data, projectId), 'songId')
  return data.db.select().from(songs).where(eq(songs.projectId, projectId)).orderBy(songs.position).all()
    .map(song => ({ ...song, versions: versionsOf(song.id) }))
}

function withVersions (song, rows) {
  const all = rows.map(row => ({ ...row, name: row.sourceName, offsetFrames: row.offsetFrames ?? 0 }))
  return { ...song, versions: all.filter(version => !version.deletedAt), deletedVersions: all.filter(version => version.deletedAt) }
}

function summarize (project, projectSongs) {
  const countOf = verdict => projectSongs.filter(song => song.verdict === verdict).length
  return {
    ...project,
    newCommentCount: projectSongs.reduce((sum, song) => sum + song.newCommentCount, 0),
    songCount: projectSongs.length,
    approvedCount: countOf('approved'),
    openCount: countOf('open'),
    changesRequestedCount: countOf('changes_requested')
  }
}

/** A user's projects, the most recently changed first. */
export function listProjects (data, userId) {
  const songsOf = groupBy(selectSongs(data, userId), 'projectId')
  return data.db.select({ ...getTableColumns(projects), role: memberships.role })
    .from(memberships)
    .innerJoin(projects, eq(projects.id, memberships.projectId))
    .where(eq(memberships.userId, userId))
    .orderBy(desc(projects.updatedAt), projects.title)
    .all()
    .map(project => summarize(project, songsOf(project.id)))
}

/** Adds the counts, songs and versions to a project that `requireProject` gave. */
export function describeProject (data, userId, project) {
  const projectSongs = selectSongs(data, userId, eq(memberships.projectId, project.id))
  const versionsOf = groupBy(selectVersions(data, project.id), 'songId')
  return {
    ...summarize(project, projectSongs),
    songs: projectSongs.map(song => withVersions(song, versionsOf(song.id)))
  }
}
