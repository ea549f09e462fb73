import { and, eq, inArray, isNull } from 'drizzle-orm'
import { projects, songs, versions } from '../catalog/tables.js'
import { selectComments } from '../comments/queries.js'
import { comments } from '../comments/tables.js'
import { groupBy } from '../database/group-by.js'
import { notFound } from '../http/refusal.js'

// All that a guest reads passes through this filter.
const inScope = link => and(eq(songs.projectId, link.projectId), link.songId ? eq(songs.id, link.songId) : undefined)

function selectVersions ({ db }, link, filter, columns) {
  return db.select(columns)
    .from(versions)
    .innerJoin(songs, eq(songs.id, versions.songId))
    .where(and(inScope(link), isNull(versions.deletedAt), filter))
    .orderBy(versions.ordinal)
}

export function songInScope ({ db }, link, songId) {
  const song = db.select().from(songs).where(and(inScope(link), eq(songs.id, songId))).get()
  if (!song) throw notFound('This link has no such song.')
  return song
}

/** @returns {{ song: object, version: object }} */
export function versionInScope (data, link, versionId) {
  const found = selectVersions(data, link, eq(versions.id, versionId), { song: songs, version: versions }).get()
  if (!found) throw notFound('This link has no such version.')
  return found
}

const sortKeyOf = comment => comment.timestampMs ?? Number.MAX_SAFE_INTEGER

/** Threads in song order, with general comments last, and each followed by its replies. */
function inReadingOrder (songComments) {
  const repliesTo = groupBy(songComments, 'parentId')
  return repliesTo(null)
    .sort((first, second) => sortKeyOf(first) - sortKeyOf(second))
    .flatMap(comment => [comment, ...repliesTo(comment.id)])
}

/** The project's title and the songs in scope. Only a link that may comment shows the conversation. */
export function readScope (data, link) {
  const { db } = data
  const { id, songId, label, durationMs, verdict } = versions
  const versionsOf = groupBy(selectVersions(data, link, undefined, { id, songId, label, durationMs, verdict }).all(), 'songId')

  const songIds = db.select({ id: songs.id }).from(songs).where(inScope(link))
  const commentsOf = groupBy(link.canComment ? selectComments(data, inArray(comments.songId, songIds)) : [], 'songId')

  return {
    title: db.select().from(projects).where(eq(projects.id, link.projectId)).get().title,
    songs: db.select().from(songs).where(inScope(link)).orderBy(songs.position).all()
      .map(song => ({ ...song, versions: versionsOf(song.id), comments: inReadingOrder(commentsOf(song.id)) }))
  }
}
