// Between the app's milliseconds and the clock's frames.
import { toOwnFrame, toSongFrame } from '../../../rules/song-time.js'
import { toExactMs, toFrames, toMs } from './frames.js'
import { audibleLane, choiceOf, findLane, findSpan, isOutsideLoop, placeIn } from './timeline.js'

/**
 * @typedef {object} Moment A place as the app names it.
 * @property {string} spanId
 * @property {?string} [versionId] Without it, the version being heard.
 * @property {number} [ms] In that version's own time.
 * @property {number} [songMs] In song time. This counts when both are given.
 *
 * @typedef {{spanId: string, fromSongMs: number, toSongMs: number}} Passage
 */

/** Each turn of a loop holds its own copies of the audio, so a shorter one would take too much memory. */
const SHORTEST_LOOP = toFrames(1000)

/**
 * @returns {import('./timeline.js').Cue|undefined} Nothing when the timeline has no such span. A cue outside the loop
 *   has a timeline without it.
 */
export function cueAt (timeline, { spanId, versionId, ms, songMs }, current) {
  const span = findSpan(timeline.spans, spanId)
  if (!span) return

  const choice = choiceOf(findLane(span, versionId)) ?? current
  const place = placeIn(span, songMs === undefined ? toSongFrame(audibleLane(span, choice), toFrames(ms)) : toFrames(songMs))
  return { timeline: isOutsideLoop(timeline, place) ? { ...timeline, loop: null } : timeline, place, choice }
}

/** @returns {Moment & {songId: string}} Own time waits at 0 until the version starts. */
export function momentAt ({ span, frame }, choice) {
  const lane = audibleLane(span, choice)
  const ms = Math.max(0, toMs(toOwnFrame(lane, frame)))
  return { spanId: span.id, songId: span.songId, versionId: lane?.id ?? null, ms, songMs: toExactMs(frame) }
}

/** The loop from one place to another of the same span. */
export function loopBetween ({ span, frame }, end) {
  const from = Math.max(span.from, Math.min(frame, span.to - SHORTEST_LOOP))
  return { span, from, to: Math.max(end.frame, from + SHORTEST_LOOP) }
}

export function loopOf (spans, { spanId, fromSongMs, toSongMs }) {
  const span = findSpan(spans, spanId)
  return span ? loopBetween(placeIn(span, toFrames(fromSongMs)), placeIn(span, toFrames(toSongMs))) : null
}

/** @returns {Passage} */
export const passageOf = ({ span, from, to }) => ({ spanId: span.id, fromSongMs: toExactMs(from), toSongMs: toExactMs(to) })
