import { and, desc, eq, inArray, or } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'
import { stampSongMs, toOwnMs } from '../../rules/song-time.js'
import { versionOrLatest } from '../../rules/songs.js'
import { songs } from '../catalog/tables.js'
import { selectComments } from '../comments/queries.js'
import { comments } from '../comments/tables.js'
import { groupBy } from '../database/group-by.js'

export const COMMENTS_PER_PAGE = 100

/** One page of each song's comments, the newest being page 1, with the comments that its replies answer. */
function selectPage (data, songFilter, page) {
  const { db } = data
  const [recent, listed] = [alias(comments, 'recent'), alias(comments, 'listed')]
  const ofOneSong = db.select({ id: recent.id }).from(recent)
    .where(eq(recent.songId, songs.id))
    .orderBy(desc(recent.createdAt))
    .limit(COMMENTS_PER_PAGE)
    .offset((page - 1) * COMMENTS_PER_PAGE)
  const isIn = id => inArray(comments.id, db.select({ id }).from(songs).innerJoin(listed, inArray(listed.id, ofOneSong)).where(songFilter))
  return selectComments(data, or(isIn(listed.id), isIn(listed.parentId)))
}

/** What a tap on a stamp plays: its version, or else the same bar of the latest. Null if there is nothing to play. */
function targetOf (song, stamp) {
  const version = versionOrLatest(song.versions, stamp)
  if (!version || stamp.timestampMs === null) return null
  const ms = stamp.versionId ? Math.round(toOwnMs(version, stampSongMs(song, stamp))) : stamp.timestampMs
  return { version, ms: Math.min(Math.max(ms, 0), version.durationMs) }
}

/** Threads in the order of the music, with general comments last, and each followed by its replies. */
function inReadingOrder (song, songComments) {
  const repliesTo = groupBy(songComments, 'parentId')
  const sortKeyOf = comment => stampSongMs(song, comment) ?? Number.MAX_SAFE_INTEGER
  return repliesTo(null)
    .sort((first, second) => sortKeyOf(first) - sortKeyOf(second))
    .flatMap(comment => [comment, ...repliesTo(comment.id)])
    .map(comment => Object.assign(comment, { target: targetOf(song, comment) }))
}

/** Reads the conversations of the songs that match a filter, and returns a function that gives one page of a song's. */
export function readConversations (data, songFilter) {
  const total = data.db.$count(comments, eq(comments.songId, songs.id))
  const totals = new Map(data.db.select({ id: songs.id, total }).from(songs).where(songFilter).values())
  const newestOf = groupBy(selectPage(data, songFilter, 1), 'songId')

  return (song, wantedPage) => {
    const pageCount = Math.max(1, Math.ceil(totals.get(song.id) / COMMENTS_PER_PAGE))
    const page = Math.min(wantedPage, pageCount)
    const rows = page === 1 ? newestOf(song.id) : selectPage(data, and(songFilter, eq(songs.id, song.id)), page)
    return { comments: inReadingOrder(song, rows), page, pageCount }
  }
}
