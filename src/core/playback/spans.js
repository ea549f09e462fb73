import { framesOf, songExtent } from '../../../rules/song-time.js'
import { playableSongs } from '../../../rules/songs.js'

const laneOf = (version, renditionOf) =>
  ({ id: version.id, label: version.label, frames: framesOf(version), rendition: renditionOf(version.id) })

/**
 * Whole songs, back to back, with their versions lined up. A span's id is its song's.
 *
 * @param {function(string): ?object} renditionOf A version's rendition, or null until it can be played.
 */
export function songSpans (songs, renditionOf) {
  return playableSongs(songs).map(song => ({
    id: song.id,
    songId: song.id,
    ...songExtent(song.versions),
    lanes: song.versions.map(version => ({ ...laneOf(version, renditionOf), offsetFrames: version.offsetFrames }))
  }))
}

/**
 * @typedef {{id: string, seamIndex: number, songId: string, version: object, from: number, to: number, isSilent: boolean}} Excerpt
 *   Frames of one version, or a silence.
 */

/** Excerpts as delivered, each faded where it cuts into the music. */
export function excerptSpans (excerpts, renditionOf) {
  return excerpts.map(({ id, songId, version, from, to, isSilent }) => isSilent
    ? { id, songId, from, to, lanes: [] }
    : { id, songId, from, to, cutIn: from > 0, cutOut: to < framesOf(version), lanes: [laneOf(version, renditionOf)] })
}
