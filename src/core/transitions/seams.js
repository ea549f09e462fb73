import { framesOf } from '../../../rules/song-time.js'
import { playableSongs, versionOrLatest } from '../../../rules/songs.js'
import { toFrames } from '../shared-clock/index.js'

export const SEAM_SECONDS = { min: 3, max: 30 }

/** Each pair of neighbouring songs. A song with no versions is passed over, as in the album. */
export function listSeams (songs) {
  const playable = playableSongs(songs)
  return playable.slice(1).map((to, index) => ({ index, from: playable[index], to }))
}

/**
 * What Transitions plays: for each seam the tail of one song, the gap if it is on, and the head of the next.
 *
 * @param {?string} label The version label to play where a song has it; otherwise its latest.
 * @returns {import('../playback/spans.js').Excerpt[]}
 */
export function seamExcerpts (songs, { tailSeconds, headSeconds, gap }, label) {
  const versionOf = song => versionOrLatest(song.versions, { label })

  return listSeams(songs).flatMap(({ index, from: before, to: after }) => {
    const excerpt = (part, song, from, to) => ({
      id: `${index}/${part}`, seamIndex: index, songId: song.id, version: versionOf(song), from, to, isSilent: part === 'gap'
    })
    const end = framesOf(versionOf(before))

    return [
      excerpt('tail', before, Math.max(0, end - toFrames(tailSeconds * 1000)), end),
      excerpt('gap', before, end, end + (gap ? toFrames(before.gapAfterMs) : 0)),
      excerpt('head', after, 0, Math.min(framesOf(versionOf(after)), toFrames(headSeconds * 1000)))
    ].filter(({ from, to }) => to > from)
  })
}
