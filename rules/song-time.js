// The only place where a version's own time and the song's time are converted.
//
// Own time counts from a version's first frame, as a DAW does. Song time is the own time of the song's first version,
// so the same bar has the same song time in every version. It is negative in a longer lead-in than that version's.
import { PLAYBACK_RATE } from './media.js'

const FRAMES_PER_MS = PLAYBACK_RATE / 1000

/** A backend with only the spec's fields gives neither `offsetFrames` nor `frames`. */
const offsetOf = version => version?.offsetFrames ?? 0

export const framesOf = version => version.frames ?? Math.round(version.durationMs * FRAMES_PER_MS)

export const toSongFrame = (version, ownFrame) => ownFrame - offsetOf(version)

export const toOwnFrame = (version, songFrame) => songFrame + offsetOf(version)

/** Milliseconds are not rounded, so a time that is converted and converted back still names its frame. */
export const toSongMs = (version, ownMs) => ownMs - offsetOf(version) / FRAMES_PER_MS

export const toOwnMs = (version, songMs) => songMs + offsetOf(version) / FRAMES_PER_MS

/** The song frames from the earliest start of these versions to their latest end. */
export function songExtent (versions) {
  if (!versions.length) return { from: 0, to: 0 }
  return {
    from: Math.min(...versions.map(version => toSongFrame(version, 0))),
    to: Math.max(...versions.map(version => toSongFrame(version, framesOf(version))))
  }
}

export function songExtentMs (versions) {
  const { from, to } = songExtent(versions)
  return { fromMs: from / FRAMES_PER_MS, toMs: to / FRAMES_PER_MS }
}

/** Where in the music a stamp is, also once its version is deleted. Null for a general comment. */
export function stampSongMs ({ versions, deletedVersions = [] }, { versionId, timestampMs }) {
  if (timestampMs === null || timestampMs === undefined) return null
  const isStamped = ({ id }) => id === versionId
  return toSongMs(versions.find(isStamped) ?? deletedVersions.find(isStamped), timestampMs)
}

/** The song with every version starting on the same frame. */
export const asDelivered = song =>
  ({ ...song, deletedVersions: [], versions: song.versions.map(version => ({ ...version, offsetFrames: 0 })) })
