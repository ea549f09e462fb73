import { RESERVE } from './horizons.js'
import { momentAt, passageOf } from './moments.js'
import { isTooSlowFor } from './rationing.js'
import { audibleSegments } from './segments.js'
import { framesAhead } from './stretches.js'
import { audibleLane, choiceOf, findSpan } from './timeline.js'

/**
 * @typedef {object} Status All that the app shows of the clock, apart from the time.
 * @property {?string} spanId
 * @property {?string} songId
 * @property {?string} versionId The audible version.
 * @property {?string} chosenLabel The label that carries from song to song, once the listener has picked a version.
 * @property {?string} profile The audible version's profile.
 * @property {boolean} isPlaying True from play to pause or the end, also while buffering.
 * @property {boolean} isBuffering
 * @property {boolean} isRationed A version is not loaded because the network is too slow for it.
 * @property {boolean} isTooSlow The network cannot carry even the audible version, in the profile that is wanted.
 * @property {?{versionId: string, ms: number}} jump A move that waits for its audio, in that version's own time.
 * @property {?import('./moments.js').Passage} loop
 * @property {string[]} neededVersionIds The versions without which playback cannot start, or a move or switch cannot be made.
 * @property {?{versionId: string, message: string}} failure Audio that is waited for and has failed for good.
 * @property {Object<string, 'ready'|'loading'|'preparing'|'failed'>} versionStates
 */

export const IDLE = {
  spanId: null,
  songId: null,
  versionId: null,
  chosenLabel: null,
  profile: null,
  isPlaying: false,
  isBuffering: false,
  isRationed: false,
  isTooSlow: false,
  jump: null,
  loop: null,
  neededVersionIds: [],
  failure: null,
  versionStates: {}
}

/** @returns {Status} */
export function readStatus ({ transport, deck, cache, meter, ration }) {
  const playhead = transport.playhead()
  if (!playhead) return IDLE

  const { timeline, choice, move, isPlaying } = transport.wanted
  const { span } = playhead.place
  const audible = audibleLane(span, choice)
  const failedAfter = cue => audibleSegments(cue, RESERVE).filter(cache.failureOf)

  function stateOf (lane) {
    const cue = { ...playhead, choice: choiceOf(lane) }
    if (!lane.rendition) return 'preparing'
    if (failedAfter(cue).some(({ versionId }) => versionId === lane.id)) return 'failed'
    return (deck.run ? deck.run.covers(cue.choice) : deck.isLoaded(cue)) ? 'ready' : 'loading'
  }

  const awaited = deck.run ? transport.awaited() : [playhead]
  const needed = awaited.flatMap(cue => framesAhead(cue, RESERVE).flatMap(part => audibleLane(part.span, cue.choice)?.id ?? []))
  const [failed] = awaited.flatMap(failedAfter)
  const versionStates = Object.fromEntries(span.lanes.map(lane => [lane.id, stateOf(lane)]))

  return {
    spanId: span.id,
    songId: span.songId,
    versionId: audible?.id ?? null,
    chosenLabel: choice.label,
    profile: audible?.rendition?.profile ?? null,
    isPlaying,
    isBuffering: isPlaying && !deck.run,
    isRationed: ration(span).others.some(lane => versionStates[lane.id] === 'loading'),
    isTooSlow: isTooSlowFor(audibleLane(findSpan(timeline.spans, span.id) ?? span, choice), meter.bytesPerSecond()),
    jump: move && { versionId: move.choice.versionId, ms: momentAt(move.place, move.choice).ms },
    loop: timeline.loop && passageOf(timeline.loop),
    neededVersionIds: [...new Set(needed)],
    failure: failed ? { versionId: failed.versionId, message: cache.failureOf(failed).message } : null,
    versionStates
  }
}
