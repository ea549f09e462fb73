import { and, eq, getTableColumns, isNull } from 'drizzle-orm'
import { projects, songs, versions } from '../catalog/tables.js'
import { groupBy } from '../database/group-by.js'
import { notFound } from '../http/refusal.js'
import { readConversations } from './conversation.js'

// All that a guest reads passes through this filter.
const inScope = link => and(eq(songs.projectId, link.projectId), link.songId ? eq(songs.id, link.songId) : undefined)

function selectVersions ({ db }, link, filter, columns) {
  return db.select(columns)
    .from(versions)
    .innerJoin(songs, eq(songs.id, versions.songId))
    .where(and(inScope(link), filter))
    .orderBy(versions.ordinal)
}

export function songInScope ({ db }, link, songId) {
  const song = db.select().from(songs).where(and(inScope(link), eq(songs.id, songId))).get()
  if (!song) throw notFound('This link has no such song.')
  return song
}

/** @returns {{ song: object, version: object }} */
export function versionInScope (data, link, versionId) {
  const found = selectVersions(data, link, and(eq(versions.id, versionId), isNull(versions.deletedAt)), { song: songs, version: versions }).get()
  if (!found) throw notFound('This link has no such version.')
  return found
}

/**
 * The project's title and the songs in scope. Only a link that may comment shows the conversation:
 * the newest page of it, or `page` for the song with `songId`.
 */
export function readScope (data, link, { songId, page = 1 }) {
  const { db } = data
  const { waveformPeaks, ...columns } = getTableColumns(versions)
  const versionsOf = groupBy(selectVersions(data, link, undefined, columns).all(), 'songId')
  const conversationOf = link.canComment ? readConversations(data, inScope(link)) : null

  function describe (row) {
    const all = versionsOf(row.id)
    const song = { ...row, versions: all.filter(({ deletedAt }) => !deletedAt), deletedVersions: all.filter(({ deletedAt }) => deletedAt) }
    return { ...song, conversation: conversationOf?.(song, song.id === songId ? page : 1) }
  }

  return {
    title: db.select().from(projects).where(eq(projects.id, link.projectId)).get().title,
    songs: db.select().from(songs).where(inScope(link)).orderBy(songs.position).all().map(describe)
  }
}
