import { songExtentMs, stampSongMs, toOwnMs } from '@rules/song-time'
import { versionOrLatest } from '@rules/songs'

const LEAD_IN_MS = 3000
const FOLLOW_ON_MS = 5000

/**
 * @typedef {object} Stamp
 * @property {?string} versionId
 * @property {number} timestampMs In that version's own time.
 * @property {number} [endMs] Where a typed passage ends.
 * @property {boolean} [isStep] It is reached by next or previous note, not by a tap on itself.
 */

/** The stamp's music in a version: its own unless another is given, and the latest in place of a deleted one. */
export function stampMoment (song, stamp, versionId = stamp.versionId) {
  const version = versionId && versionOrLatest(song.versions, { versionId })
  return { spanId: song.id, versionId: version?.id, ms: Math.max(0, toOwnMs(version, stampSongMs(song, stamp))) }
}

export const passageAround = ({ spanId, songMs }) => ({ spanId, fromSongMs: songMs - LEAD_IN_MS, toSongMs: songMs + FOLLOW_ON_MS })

/** What Loop repeats for a stamp. Replay starts where this does. */
export function stampPassage (song, stamp) {
  const songMs = Math.min(stampSongMs(song, stamp), songExtentMs(song.versions).toMs)
  if (!stamp.endMs) return passageAround({ spanId: song.id, songMs })
  return { spanId: song.id, fromSongMs: songMs, toSongMs: songMs + stamp.endMs - stamp.timestampMs }
}

/**
 * Where going to a stamp leads: a `moment`, and the `passage` to loop if there is one.
 *
 * @param {Stamp} stamp
 * @param {{isLooping?: boolean, pickedVersionId?: ?string}} listening
 */
export function destinationOf (song, stamp, { isLooping, pickedVersionId }) {
  const moment = stampMoment(song, stamp, (stamp.isStep && pickedVersionId) || stamp.versionId)
  if (!isLooping && !stamp.endMs) return { moment }

  const passage = stampPassage(song, stamp)
  return { passage, moment: stamp.isStep ? { ...moment, songMs: passage.fromSongMs } : moment }
}
