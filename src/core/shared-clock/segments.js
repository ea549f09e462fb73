/**
 * @typedef {object} Segment The unit that is fetched, decoded and given to a source node.
 * @property {string} key
 * @property {string} versionId
 * @property {string} profile
 * @property {?number} index Null for a whole file.
 * @property {number} start First frame, counted from the start of the song.
 * @property {number} end The frame after the last.
 * @property {number} marginFrames Extra frames on each side of the decoded audio, never played.
 * @property {number} expectedBytes Its share of the rendition's size.
 */

function segmentOf ({ versionId, frames, rendition: { profile, bytes, segments } }, index) {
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

/** A lane's segments that hold the frames from `from` up to `to`. None while it has no rendition. */
export function segmentsBetween (lane, from, to) {
  const end = Math.min(to, lane.frames)
  if (!lane.rendition || from >= end) return []

  const length = lane.rendition.segments?.frames ?? lane.frames
  const first = Math.floor(from / length)
  return Array.from({ length: Math.ceil(end / length) - first }, (_, offset) => segmentOf(lane, first + offset))
}

export const decodedFrames = ({ start, end, marginFrames }) => end - start + 2 * marginFrames

export const isOfVersion = (key, versionId) => key.startsWith(`${versionId}/`)

export const isWholeFile = segment => segment.index === null
