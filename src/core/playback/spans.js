import { framesOf } from '../../../rules/song-time.js'
import { playableSongs } from '../../../rules/songs.js'

/** A song lasts as long as its longest version. */
export const durationOf = song => Math.max(0, ...song.versions.map(version => version.durationMs))

const laneOf = (version, renditionOf) =>
  ({ id: version.id, label: version.label, frames: framesOf(version), rendition: renditionOf(version.id) })

/**
 * A timeline of whole songs, back to back. Each span has its song's id and lasts as long as its longest version.
 *
 * @param {function(string): ?object} renditionOf The ready rendition of a version, or null.
 */
export function songSpans (songs, renditionOf) {
  return playableSongs(songs).map(song => ({
    id: song.id,
    songId: song.id,
    from: 0,
    to: Math.max(...song.versions.map(framesOf)),
    lanes: song.versions.map(version => laneOf(version, renditionOf))
  }))
}

/**
 * @typedef {{id: string, seamIndex: number, songId: string, version: object, from: number, to: number, isSilent: boolean}} Excerpt
 *   Frames of one version, or a silence.
 */

/** A timeline of excerpts, each faded where it cuts into the music. */
export function excerptSpans (excerpts, renditionOf) {
  return excerpts.map(({ id, songId, version, from, to, isSilent }) => isSilent
    ? { id, songId, from, to, lanes: [] }
    : { id, songId, from, to, cutIn: from > 0, cutOut: to < framesOf(version), lanes: [laneOf(version, renditionOf)] })
}
