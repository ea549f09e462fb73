import { toOwnFrame, toSongFrame } from '../../../rules/song-time.js'
import { versionOrLatest } from '../../../rules/songs.js'

/**
 * @typedef {object} Lane One version within a span.
 * @property {string} id The version's.
 * @property {string} label
 * @property {number} frames The version's length. It is silent before and after.
 * @property {number} [offsetFrames] See rules/song-time.js.
 * @property {?{profile: string, bytes: ?number, segments: ?{frames: number, marginFrames: number}}} rendition
 *   Null until it can be played. Without `segments`, the whole file is one segment.
 *
 * @typedef {object} Span A song or a part of one, or a silence when it has no lanes.
 * @property {string} id
 * @property {string} songId
 * @property {number} from Its first song frame.
 * @property {number} to The song frame after its last.
 * @property {Lane[]} lanes Oldest version first.
 * @property {boolean} [cutIn] It starts in the middle of the music, and so fades in.
 * @property {boolean} [cutOut] It ends in the middle of the music, and so fades out.
 *
 * @typedef {object} Timeline All that decides what follows what. A change makes a new one.
 * @property {Span[]} spans
 * @property {?{span: Span, from: number, to: number}} loop The song frames to repeat.
 * @property {?string} lastSpanId A span at whose end playback stops, though others follow.
 *
 * @typedef {{span: Span, frame: number}} Place A song frame.
 *
 * @typedef {{versionId: ?string, label: ?string}} Choice The version to hear, and the label that carries to other songs.
 *
 * @typedef {{timeline: Timeline, place: Place, choice: Choice}} Cue Somewhere to play from, and the version to hear there.
 */

export const findSpan = (spans, spanId) => spans.find(span => span.id === spanId)

export const spanAfter = (spans, { id }) => spans[spans.findIndex(span => span.id === id) + 1]

export const findLane = (span, versionId) => span.lanes.find(lane => lane.id === versionId)

export const audibleLane = (span, choice) => versionOrLatest(span.lanes, choice)

export const choiceOf = lane => lane && { versionId: lane.id, label: lane.label }

export const placeIn = (span, frame) => ({ span, frame: Math.min(Math.max(frame, span.from), span.to) })

/** A song begins on the audible version's first frame. */
export const startOf = (span, choice) => placeIn(span, toSongFrame(audibleLane(span, choice), 0))

export const isOutsideLoop = ({ loop }, { span, frame }) =>
  Boolean(loop) && (span.id !== loop.span.id || frame < loop.from || frame > loop.to)

/**
 * The same place in newer spans, or nothing when its span has gone. Where the offsets have changed, the audible version
 * keeps its own time and the others move.
 */
export function carryPlace ({ span: older, frame }, spans, choice) {
  const span = findSpan(spans, older.id)
  const lane = audibleLane(older, choice)
  return span && placeIn(span, toSongFrame(findLane(span, lane?.id) ?? lane, toOwnFrame(lane, frame)))
}
