import { framesOf } from '../../../rules/song-time.js'
import { playableSongs, versionOrLatest } from '../../../rules/songs.js'
import { toFrames } from '../shared-clock/index.js'

export const SEAM_SECONDS = { min: 3, max: 30 }

/**
 * Each pair of neighbouring songs, with the versions to play. A song with no versions is passed over, as in the album.
 *
 * @param {?string} label The version label to play where a song has it; otherwise its latest.
 */
export function listSeams (songs, label) {
  const playable = playableSongs(songs)
  const versions = playable.map(song => versionOrLatest(song.versions, { label }))
  return playable.slice(1).map((to, index) =>
    ({ index, from: playable[index], to, fromVersion: versions[index], toVersion: versions[index + 1] }))
}

/**
 * What Transitions plays: for each seam the tail of one song, the gap if it is on, and the head of the next.
 * An excerpt's id names its song, so it stays the same when songs are added around it.
 *
 * @returns {import('../playback/spans.js').Excerpt[]}
 */
export function seamExcerpts (songs, { tailSeconds, headSeconds, gap }, label) {
  return listSeams(songs, label).flatMap(({ index, from: before, to: after, fromVersion, toVersion }) => {
    const excerpt = (part, song, version, from, to) =>
      ({ id: `${song.id}/${part}`, seamIndex: index, songId: song.id, version, from, to, isSilent: part === 'gap' })
    const end = framesOf(fromVersion)

    return [
      excerpt('tail', before, fromVersion, Math.max(0, end - toFrames(tailSeconds * 1000)), end),
      excerpt('gap', before, fromVersion, end, end + (gap ? toFrames(before.gapAfterMs) : 0)),
      excerpt('head', after, toVersion, 0, Math.min(framesOf(toVersion), toFrames(headSeconds * 1000)))
    ].filter(({ from, to }) => to > from)
  })
}
