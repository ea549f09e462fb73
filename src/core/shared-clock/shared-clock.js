import { createBandwidthMeter } from './bandwidth-meter.js'
import { createCommands } from './commands.js'
import { createDeck } from './deck.js'
import { PLAYBACK_RATE } from './frames.js'
import { createLoader } from './loader.js'
import { momentAt } from './moments.js'
import { createSegmentCache } from './segment-cache.js'
import { IDLE, readStatus } from './status.js'
import { createTransport } from './transport.js'

/** A paused output gives no pulse, so downloads that may need another try are looked at this often. */
const PAUSED_PULSE_MS = 250

/**
 * @typedef {object} Output The audio device.
 * @property {BaseAudioContext} context Running at 48 kHz.
 * @property {number} leadFrames How far ahead of the clock a source's start must be planned to reach the audio thread in time.
 * @property {boolean} [canPutOffChanges] Its audio thread may take up a new source late, with no sign of it.
 * @property {number} frameBias Added to a source's start frame and offset: 0.5 where the engine truncates them.
 * @property {function(GainOptions): GainNode} createGain The engine's own GainNode constructor, on this context.
 * @property {function({byteLength: number}): Promise<AudioBuffer>} decode Decodes what `fetchSegment` gave, and leaves it whole.
 * @property {function(): number} delayFrames How long a rendered frame takes to be heard.
 * @property {function(function, function(Error)): Promise} start Runs the context. It gives a pulse to the first function
 *   ten times a second until `stop`, and calls the second if it stops unasked.
 * @property {function} stop
 *
 * @typedef {object} LoadCommands
 * @property {function({shown?: object[], listed?: object[]})} expect Moments to decode and to fetch ahead, most likely first.
 * @property {function(boolean)} setComparing While false, only the audible version is loaded.
 * @property {function(string)} retry Fetches a version afresh. `play` tries everything that has failed.
 * @property {function} reconnect The network is back, so downloads need not wait for their next try.
 * @property {function} forget Drops all downloaded audio.
 */

/**
 * Plays a timeline of spans with all versions on one clock. docs/playback.md describes the design and its words.
 *
 * @param {Output} options.output
 * @param {function} options.fetchSegment See downloads.js.
 * @param {function(): number} options.readTimeMs A steady clock that, unlike the audio clock, also runs while paused.
 * @param {function(import('./status.js').Status)} options.onStatus Called when the status has changed.
 * @param {function({ms: number, songMs: number})} options.onPosition Called when the position being heard has changed.
 * @param {function(Error)} options.onError Gets every audio error, with a `kind`: 'segment', or 'output' when the clock has paused.
 * @returns {import('./commands.js').Commands & LoadCommands & {now: function, heldBytes: function, close: function}}
 */
export function createSharedClock ({ output, fetchSegment, readTimeMs, onStatus, onPosition, onError }) {
  const { context } = output
  if (context.sampleRate !== PLAYBACK_RATE) throw new Error(`The audio context runs at ${context.sampleRate} Hz, not ${PLAYBACK_RATE}`)

  const meter = createBandwidthMeter(readTimeMs)
  const cache = createSegmentCache({
    output, fetchSegment, meter, readTimeMs, onChange: () => refill(), onError: (cause, { key }) => reportError(cause, { kind: 'segment', segmentKey: key })
  })
  const deck = createDeck({ output, cache, meter, readTimeMs, onPulse: () => refill(), onStop, onFailure: giveUp })
  const transport = createTransport({ context, deck })
  const commands = createCommands({ transport, deck })
  const loader = createLoader({ transport, deck, cache, meter })
  let reported = { status: JSON.stringify(IDLE) }
  let timer

  /** The phone's engine also rejects with plain text. */
  function reportError (cause, details) {
    onError(Object.assign(new Error(cause?.message ?? cause), { cause, isTransient: Boolean(cause?.isTransient) }, details))
  }

  /** @returns {?import('./moments.js').Moment} What is being heard, which is behind the clock by the output's delay. */
  function now () {
    const heard = transport.playhead(deck.run ? output.delayFrames() : 0)
    return heard && momentAt(heard.place, heard.choice)
  }

  /** A listener may give a command, so what was reported is noted before it is called. */
  function report () {
    const status = readStatus({ transport, deck, cache, meter, ration: loader.ration })
    const { ms = 0, songMs = 0 } = now() ?? {}
    const previous = reported
    reported = { status: JSON.stringify(status), ms, songMs }

    if (reported.status !== previous.status) onStatus(status)
    if (reported.ms !== previous.ms || reported.songMs !== previous.songMs) onPosition({ ms: reported.ms, songMs: reported.songMs })
  }

  function loadAndReport () {
    const { isPlaying } = transport.wanted
    if (!isPlaying) deck.powerOffIfSilent()
    loader.load()
    clearTimeout(timer)
    if (!isPlaying && cache.isWaiting()) timer = setTimeout(() => refill(), PAUSED_PULSE_MS)
    report()
  }

  /** The one step that every command, pulse and finished load leads to. */
  function refill (command) {
    try {
      command?.()
      transport.advance()
      deck.dropSilent()
    } catch (error) {
      return giveUp(error)
    }
    loadAndReport()
  }

  /** The output has stopped or one of its nodes has thrown, so nothing that was scheduled can be trusted to sound. */
  function giveUp (...causes) {
    const errors = [...deck.abandon(), ...causes]
    commands.pause()
    transport.advance()
    loadAndReport()
    for (const cause of errors) reportError(cause, { kind: 'output' })
  }

  /** A phone call stops the output along with pausing, which is no error. */
  function onStop (error) {
    if (transport.wanted.isPlaying) giveUp(error)
    else giveUp()
  }

  function close () {
    for (const cause of deck.abandon()) reportError(cause, { kind: 'output' })
    commands.load([])
    deck.powerOffIfSilent()
    loader.load()
    cache.clear()
    clearTimeout(timer)
  }

  function play () {
    cache.retryAll()
    commands.play()
  }

  const { expect, setComparing } = loader
  const all = { ...commands, play, expect, setComparing, retry: cache.retry, reconnect: cache.retryAll, forget: cache.clear }

  return {
    ...Object.fromEntries(Object.entries(all).map(([name, command]) => [name, (...args) => refill(() => command(...args))])),
    now,
    close,
    /** Decoded audio held, the sources' copies included. */
    heldBytes: () => cache.heldBytes() + deck.heldBytes()
  }
}
