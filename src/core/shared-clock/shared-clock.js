import { createDeck } from './deck.js'
import { PLAYBACK_RATE, toMs } from './frames.js'
import { createBandwidthMeter } from './bandwidth-meter.js'
import { segmentsAt } from './moments.js'
import { rationLanes } from './rationing.js'
import { createSegmentCache } from './segment-cache.js'
import { IDLE, readStatus } from './status.js'
import { createTransport } from './transport.js'
import { planLoads } from './load-plan.js'

/**
 * @typedef {object} Output The audio device.
 * @property {BaseAudioContext} context Running at 48 kHz.
 * @property {number} leadFrames How far ahead of the clock a source's start must be planned to reach the audio thread in time.
 * @property {number} frameBias Added to a source's start frame and offset: 0.5 where the engine truncates them.
 * @property {function(GainOptions): GainNode} createGain The engine's own GainNode constructor, on this context.
 * @property {function(function): Promise} start Runs the context, and calls back ten times a second until `stop`.
 * @property {function} stop
 */

/**
 * Plays a timeline of spans with all versions on one clock. docs/playback.md describes the design.
 *
 * Commands: `load(spans, moment?, label?)`, `update(spans)`, `play()`, `pause()`, `select(versionId)`, `seek(moment)`, which
 * moves at once, and `jump(moment)`, which plays on until the moment is loaded.
 *
 * @param {Output} options.output
 * @param {function} options.fetchSegment See downloads.js.
 * @param {function(): number} options.readTimeMs A steady clock that, unlike the audio clock, also runs while paused.
 * @param {function(import('./status.js').Status)} options.onStatus Called when the status has changed.
 * @param {function(number)} options.onPosition Called when the position, in milliseconds of the song, has changed.
 * @param {function(Error)} options.onError Called when the output would not start; the clock is then paused.
 */
export function createSharedClock ({ output, fetchSegment, readTimeMs, onStatus, onPosition, onError }) {
  const { context } = output
  if (context.sampleRate !== PLAYBACK_RATE) throw new Error(`The audio context runs at ${context.sampleRate} Hz, not ${PLAYBACK_RATE}`)

  const meter = createBandwidthMeter(readTimeMs)
  const cache = createSegmentCache({ output, fetchSegment, meter, onChange: refill })
  const deck = createDeck({ output, cache, meter, onPulse: refill, onError: giveUp })
  const transport = createTransport({ context, deck })
  const heard = new Set()
  let expected = { shown: [], listed: [] }
  let listedCache = {}
  let reported = { status: JSON.stringify(IDLE), ms: null }

  /** A song can have thousands of comments, so their segments are worked out only when something they depend on changes. */
  function listedSegments (spans, choice) {
    if (listedCache.spans !== spans || listedCache.moments !== expected.listed) {
      listedCache = { spans, moments: expected.listed, segments: segmentsAt(spans, expected.listed, choice) }
    }
    return listedCache.segments
  }

  /** While paused there is time to load every version. */
  function ration (span) {
    const bytesPerSecond = transport.isPlaying() ? meter.bytesPerSecond() : Infinity
    return rationLanes(span, { choice: transport.playhead().choice, heard, bytesPerSecond })
  }

  function currentPlan () {
    const playhead = transport.playhead()
    if (!playhead) return new Map()

    heard.delete(playhead.choice.versionId)
    heard.add(playhead.choice.versionId)
    return planLoads({
      playhead,
      awaited: transport.awaited(),
      shown: segmentsAt(transport.spans(), expected.shown, playhead.choice),
      listed: listedSegments(transport.spans(), playhead.choice),
      ration,
      isScheduled: segment => deck.run?.holds(segment),
      sourceBytes: deck.heldBytes()
    })
  }

  /** @returns {?import('./moments.js').Moment} Where the audio clock is. */
  function now () {
    const playhead = transport.playhead()
    return playhead && { spanId: playhead.place.spanId, ms: toMs(playhead.place.frame), versionId: playhead.choice.versionId }
  }

  function report () {
    const status = readStatus({ transport, deck, cache, ration })
    const previous = reported
    const current = { status: JSON.stringify(status), ms: now()?.ms ?? 0 }
    reported = current

    if (current.status !== previous.status) onStatus(status)
    if (reported.ms !== previous.ms) onPosition(reported.ms)
  }

  /** The one step that every command, pulse and finished load leads to. */
  function refill () {
    deck.dropSilent()
    transport.advance()
    if (!transport.isPlaying()) deck.powerOffIfSilent()
    cache.want(currentPlan())
    report()
  }

  function giveUp (error) {
    transport.commands.pause()
    refill()
    onError(error)
  }

  function close () {
    transport.commands.load([])
    deck.close()
    cache.close()
  }

  const commands = {
    ...transport.commands,
    retry: cache.retry,
    /** The network is back, so downloads need not wait for their next try. */
    reconnect: cache.endRest,
    /** Moments to decode ahead (`shown`) and to fetch ahead (`listed`), most likely first. */
    expect: moments => { expected = { ...expected, ...moments } }
  }
  const thenRefill = command => (...args) => {
    command(...args)
    refill()
  }

  return {
    ...Object.fromEntries(Object.entries(commands).map(([name, command]) => [name, thenRefill(command)])),
    now,
    close,
    /** Decoded audio held, the sources' copies included. */
    heldBytes: () => cache.heldBytes() + deck.heldBytes()
  }
}
