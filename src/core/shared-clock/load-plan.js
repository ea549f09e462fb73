import { decodedBytes } from './frames.js'
import { FETCH_AUDIBLE, FETCH_MUTED, RESERVE, SCHEDULE_AUDIBLE, SCHEDULE_MUTED, START } from './horizons.js'
import { decodedFrames, isWholeFile, segmentsBetween } from './segments.js'
import { audibleLane, stretchesFrom } from './timeline.js'

/** Decoded audio, the sources' copies included. It leaves room under 64 MB for decodes under way and a fading run. */
const DECODED_BUDGET_BYTES = 52_000_000

export const FETCHED_BUDGET_BYTES = 24_000_000

/** The user is waiting for it; the sound will stop without it; a switch would need it; it may be needed. */
export const URGENT = 0
export const VITAL = 1
export const NEAR = 2
export const AHEAD = 3

/**
 * @typedef {{spans: import('./timeline.js').Span[], place: import('./timeline.js').Place, choice: import('./timeline.js').Choice}} Cue
 *   Somewhere to play from, and the version to hear there.
 *
 * @typedef {{segment: import('./segments.js').Segment, urgency: number, need: 'decode'|'keep'|'fetch'}} Load
 *   `keep` holds on to decoded audio that is there, but loads none.
 */

export function audibleSegments ({ spans, place, choice }, length) {
  return stretchesFrom(spans, place, length).flatMap(({ span, from, to }) =>
    span.lanes.length ? segmentsBetween(audibleLane(span, choice), from, to) : [])
}

/** Moment by moment, so that the versions become ready together. */
function carriedSegments ({ spans, place }, length, ration) {
  return stretchesFrom(spans, place, length).flatMap(({ span, from, to }) =>
    ration(span).carried.flatMap(lane => segmentsBetween(lane, from, to)).sort((a, b) => a.start - b.start))
}

/** Version by version, so that what the network has left goes to one at a time. */
function otherSegments ({ spans, place }, length, ration) {
  return stretchesFrom(spans, place, length).flatMap(({ span, from, to }) =>
    ration(span).others.flatMap(lane => segmentsBetween(lane, from, to)))
}

/**
 * Every segment worth holding now, most wanted first, cut off at the two budgets.
 *
 * @param {Cue} options.playhead
 * @param {Cue[]} options.awaited Moves and switches that wait for their audio.
 * @param {import('./segments.js').Segment[]} options.shown Moments one tap away.
 * @param {import('./segments.js').Segment[]} options.listed All other commented moments.
 * @param {function} options.ration Splits a span's lanes as `rationLanes` does.
 * @param {function} options.isScheduled Whether a source already holds a segment.
 * @param {number} options.sourceBytes What the sources hold.
 * @returns {Map<string, Load>}
 */
export function planLoads ({ playhead, awaited, shown, listed, ration, isScheduled, sourceBytes }) {
  const plan = new Map()
  let decodedRoom = DECODED_BUDGET_BYTES - sourceBytes
  let fetchedRoom = FETCHED_BUDGET_BYTES

  const sizeDecoded = segment => decodedBytes(decodedFrames(segment))

  function add (segment, urgency, need) {
    if (plan.has(segment.key)) return
    plan.set(segment.key, { segment, urgency, need })
    fetchedRoom -= segment.expectedBytes
    if (need !== 'fetch') decodedRoom -= sizeDecoded(segment)
  }

  const addIfRoom = (segment, need) => add(segment, AHEAD, sizeDecoded(segment) <= decodedRoom ? need : 'fetch')
  const fetchIfRoom = segment => segment.expectedBytes <= fetchedRoom && add(segment, AHEAD, 'fetch')
  // A whole file is too slow to decode again at each move.
  const isDue = segment => !isScheduled(segment) || isWholeFile(segment)

  const urgent = [
    ...awaited.flatMap(cue => audibleSegments(cue, START)),
    ...audibleSegments(playhead, START).filter(isDue)
  ]
  const near = [...audibleSegments(playhead, SCHEDULE_AUDIBLE), ...carriedSegments(playhead, SCHEDULE_MUTED, ration)]
  const ahead = [...carriedSegments(playhead, FETCH_MUTED, ration), ...audibleSegments(playhead, FETCH_AUDIBLE)]
  const others = otherSegments(playhead, FETCH_MUTED, ration).filter(isDue)
  const othersNear = new Set(otherSegments(playhead, SCHEDULE_MUTED, ration).map(segment => segment.key))
  // They come last for the network, but not for memory.
  for (const segment of others) if (othersNear.has(segment.key)) decodedRoom -= sizeDecoded(segment)

  for (const segment of urgent) add(segment, URGENT, 'decode')
  for (const segment of audibleSegments(playhead, RESERVE).filter(isDue)) add(segment, VITAL, 'decode')
  for (const segment of near.filter(isDue)) add(segment, NEAR, 'decode')
  for (const segment of shown) addIfRoom(segment, 'decode')
  for (const segment of near) addIfRoom(segment, 'keep')
  ahead.forEach(fetchIfRoom)
  for (const segment of others) {
    if (othersNear.has(segment.key)) add(segment, AHEAD, 'decode')
    else fetchIfRoom(segment)
  }
  listed.forEach(fetchIfRoom)

  return plan
}
