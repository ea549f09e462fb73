import { toOwnFrame } from '../../../rules/song-time.js'
import { framesAhead } from './stretches.js'
import { audibleLane } from './timeline.js'

/**
 * @typedef {object} Segment The unit that is fetched, decoded and given to a source node.
 * @property {string} key
 * @property {string} versionId
 * @property {string} profile
 * @property {?number} index Null for a whole file.
 * @property {number} start Its first frame, in the version's own time.
 * @property {number} end The frame after its last.
 * @property {number} marginFrames Extra frames on each side of the decoded audio, never played.
 * @property {number} expectedBytes Its part of the rendition's size.
 */

function segmentOf ({ id: versionId, frames, rendition: { profile, bytes, segments } }, index) {
  const length = segments?.frames ?? frames
  const start = index * length
  const end = Math.min(start + length, frames)

  return {
    key: `${versionId}/${profile}/${index}`,
    versionId,
    profile,
    index: segments ? index : null,
    start,
    end,
    marginFrames: segments?.marginFrames ?? 0,
    expectedBytes: (bytes ?? 0) * (end - start) / frames
  }
}

const ownFrames = (lane, from, to) => ({ start: Math.max(toOwnFrame(lane, from), 0), end: Math.min(toOwnFrame(lane, to), lane.frames) })

/** Whether a lane has any audio from one song frame up to another. */
export function soundsBetween (lane, from, to) {
  const { start, end } = ownFrames(lane, from, to)
  return start < end
}

/** A lane's segments from one song frame up to another. None while it has no rendition. */
export function segmentsBetween (lane, from, to) {
  if (!lane?.rendition || !soundsBetween(lane, from, to)) return []

  const { start, end } = ownFrames(lane, from, to)
  const length = lane.rendition.segments?.frames ?? lane.frames
  const first = Math.floor(start / length)
  return Array.from({ length: Math.ceil(end / length) - first }, (_, step) => segmentOf(lane, first + step))
}

/** The segments that are heard in the `length` frames after a cue. */
export const audibleSegments = (cue, length) =>
  framesAhead(cue, length).flatMap(({ span, from, to }) => segmentsBetween(audibleLane(span, cue.choice), from, to))

export const decodedFrames = ({ start, end, marginFrames }) => end - start + 2 * marginFrames

export const isOfVersion = (key, versionId) => key.startsWith(`${versionId}/`)

export const isWholeFile = segment => segment.index === null
