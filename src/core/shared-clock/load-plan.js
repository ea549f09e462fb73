import { URGENCY } from '../../../rules/media.js'
import { decodedBytes, RAMP_FRAMES } from './frames.js'
import { FETCH_AUDIBLE, FETCH_MUTED, RESERVE, SCHEDULE_AUDIBLE, SCHEDULE_MUTED, START } from './horizons.js'
import { audibleSegments, decodedFrames, isWholeFile, segmentsBetween } from './segments.js'
import { framesAhead } from './stretches.js'
import { audibleLane } from './timeline.js'

/** Decoded audio, the sources' copies included. It leaves room under 64 MB for decodes under way and a fading run. */
const DECODED_BUDGET_BYTES = 52_000_000

export const FETCHED_BUDGET_BYTES = 24_000_000

/**
 * @typedef {{segment: import('./segments.js').Segment, urgency: number, need: 'decode'|'keep'|'fetch'}} Load
 *   `keep` holds on to decoded audio that is there, but loads none.
 */

const sizeDecoded = segment => decodedBytes(decodedFrames(segment))

/** The first of each list, then the second of each, so that the versions become ready together. */
const inTurns = lists => lists.flatMap(list => list.map((item, turn) => ({ item, turn }))).sort((a, b) => a.turn - b.turn).map(({ item }) => item)

/**
 * Every segment worth holding now, most wanted first, cut off at the two budgets.
 *
 * @param {import('./timeline.js').Cue} options.playhead
 * @param {import('./timeline.js').Cue[]} options.awaited Moves and switches that wait for their audio.
 * @param {import('./segments.js').Segment[]} options.incoming What a new profile needs to take over.
 * @param {import('./segments.js').Segment[]} options.shown Moments one tap away.
 * @param {import('./segments.js').Segment[]} options.listed All other commented moments.
 * @param {function} options.ration Splits a span's lanes as `rationLanes` does.
 * @param {function(object, number): boolean} options.isScheduled Whether a source holds a segment, so many stretches ahead.
 * @param {number} options.sourceBytes What the sources hold.
 * @returns {Map<string, Load>}
 */
export function planLoads ({ playhead, awaited, incoming, shown, listed, ration, isScheduled, sourceBytes }) {
  const { timeline: { loop }, choice } = playhead
  const plan = new Map()
  let decodedRoom = DECODED_BUDGET_BYTES - sourceBytes
  let fetchedRoom = FETCHED_BUDGET_BYTES

  function add (segment, urgency, need) {
    if (plan.has(segment.key)) return
    plan.set(segment.key, { segment, urgency, need })
    fetchedRoom -= segment.expectedBytes
    if (need !== 'fetch') decodedRoom -= sizeDecoded(segment)
  }

  const addIfRoom = (segment, need) => add(segment, URGENCY.prefetch, sizeDecoded(segment) <= decodedRoom ? need : 'fetch')
  const fetchIfRoom = segment => segment.expectedBytes <= fetchedRoom && add(segment, URGENCY.prefetch, 'fetch')

  const audible = span => [audibleLane(span, choice)]
  const carried = span => ration(span).carried
  const others = span => ration(span).others

  /** The segments of some lanes in the next `length` frames. The rationed ones come version by version, to be ready one at a time. */
  function coming (lanesOf, length, isWanted = () => true) {
    return framesAhead(playhead, length).flatMap(({ span, from, to }, step) => {
      const byLane = lanesOf(span).map(lane => segmentsBetween(lane, from, to))
      return (lanesOf === others ? byLane.flat() : inTurns(byLane)).filter(segment => isWanted(segment, step))
    })
  }

  // A whole file is too slow to decode again at each move, so it always counts as due.
  const due = (lanesOf, length) => coming(lanesOf, length, (segment, step) => !isScheduled(segment, step) || isWholeFile(segment))

  // The rationed versions come last for the network, but not for memory.
  const othersNear = new Map(due(others, SCHEDULE_MUTED).map(segment => [segment.key, segment]))
  for (const segment of othersNear.values()) decodedRoom -= sizeDecoded(segment)

  for (const segment of [...awaited.flatMap(cue => audibleSegments(cue, START)), ...due(audible, START)]) add(segment, URGENCY.waiting, 'decode')
  for (const segment of [...due(audible, RESERVE), ...incoming]) add(segment, URGENCY.playing, 'decode')
  for (const segment of [...due(audible, SCHEDULE_AUDIBLE), ...due(carried, SCHEDULE_MUTED)]) add(segment, URGENCY.switching, 'decode')
  for (const segment of shown) addIfRoom(segment, 'decode')
  for (const segment of [...coming(audible, SCHEDULE_AUDIBLE), ...coming(carried, SCHEDULE_MUTED)]) addIfRoom(segment, 'keep')
  for (const segment of [...coming(carried, FETCH_MUTED), ...coming(audible, FETCH_AUDIBLE)]) fetchIfRoom(segment)
  for (const lane of loop ? carried(loop.span) : []) segmentsBetween(lane, loop.from, loop.to + RAMP_FRAMES).forEach(fetchIfRoom)
  for (const segment of due(others, FETCH_MUTED)) {
    if (othersNear.has(segment.key)) add(segment, URGENCY.prefetch, 'decode')
    else fetchIfRoom(segment)
  }
  listed.forEach(fetchIfRoom)

  return plan
}
