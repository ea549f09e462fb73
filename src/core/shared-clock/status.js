import { toMs } from './frames.js'
import { audibleLane, findSpan } from './timeline.js'

/**
 * @typedef {object} Status All that the app shows of the clock, apart from the time.
 * @property {?string} spanId
 * @property {?string} versionId The audible version.
 * @property {?string} chosenLabel The label that carries from song to song, once the listener has picked a version.
 * @property {?string} profile The audible version's profile.
 * @property {boolean} isPlaying True from play to pause or the end, also while buffering.
 * @property {boolean} isBuffering
 * @property {boolean} isRationed A version is not loaded because the network is too slow for it.
 * @property {?{versionId: string, ms: number}} jump A move that waits for its audio.
 * @property {Object<string, 'ready'|'loading'|'preparing'|'failed'>} versionStates
 */

export const IDLE = {
  spanId: null,
  versionId: null,
  chosenLabel: null,
  profile: null,
  isPlaying: false,
  isBuffering: false,
  isRationed: false,
  jump: null,
  versionStates: {}
}

/** @returns {Status} */
export function readStatus ({ transport, deck, cache, ration }) {
  const playhead = transport.playhead()
  if (!playhead) return IDLE

  const span = findSpan(playhead.spans, playhead.place.spanId)
  const audible = audibleLane(span, playhead.choice)
  const move = transport.move()

  function stateOf ({ versionId, label, rendition }) {
    if (!rendition) return 'preparing'
    if (cache.hasFailed(versionId)) return 'failed'

    const choice = { versionId, label }
    const isReady = deck.run ? deck.run.covers(choice) : deck.isLoaded({ ...playhead, choice })
    return isReady ? 'ready' : 'loading'
  }

  return {
    spanId: span.id,
    versionId: audible?.versionId ?? null,
    chosenLabel: playhead.choice.label,
    profile: audible?.rendition?.profile ?? null,
    isPlaying: transport.isPlaying(),
    isBuffering: transport.isPlaying() && !deck.run,
    isRationed: ration(span).others.some(lane => stateOf(lane) === 'loading'),
    jump: move && { versionId: move.choice.versionId, ms: toMs(move.place.frame) },
    versionStates: Object.fromEntries(span.lanes.map(lane => [lane.versionId, stateOf(lane)]))
  }
}
