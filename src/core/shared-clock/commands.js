import { cueAt, loopBetween, loopOf } from './moments.js'
import { stretchAt } from './stretches.js'
import { carryPlace, choiceOf, findLane, findSpan, isOutsideLoop, spanAfter, startOf } from './timeline.js'

/**
 * @typedef {import('./moments.js').Moment} Moment
 * @typedef {import('./timeline.js').Span} Span
 *
 * @typedef {object} Commands
 * @property {function(Span[], Moment=, ?string=, boolean=)} load Opens spans at a moment or their start, with a label to
 *   carry, and plays if told to.
 * @property {function(Span[])} update Newer spans. Playback stays in the span with the same id, at the audible version's own time.
 * @property {function} play
 * @property {function} pause
 * @property {function(string)} select Switches to a version, as soon as it has joined.
 * @property {function(Moment)} seek Moves at once, and waits there if the moment is not loaded.
 * @property {function(Moment)} jump Plays on until the moment is loaded.
 * @property {function(import('./moments.js').Passage, Moment=)} loop Repeats a passage: from the moment, else from the
 *   playhead if that is inside it, else from its start. A move outside it ends it.
 * @property {function} endLoop
 * @property {function(?string)} stopAfter Pauses at the end of the span with this id. Play from there goes on.
 */

/** Playing on from there would move an album to its next song. */
const isAtEnd = cue => !cue.timeline.loop && cue.place.frame >= stretchAt(cue).to

/** @returns {Commands} They record what is wanted, for the transport to act on. */
export function createCommands ({ transport, deck }) {
  const { wanted, playhead, halt } = transport

  function changeTimeline (changes) {
    wanted.timeline = { ...wanted.timeline, ...changes }
  }

  function load (spans, moment, label = null, isPlaying = false) {
    const choice = { versionId: null, label }
    pause()
    changeTimeline({ spans, loop: null })
    transport.arrive((moment && cueAt(wanted.timeline, moment, choice)) ?? { place: spans[0] ? startOf(spans[0], choice) : null, choice })
    if (isPlaying && wanted.place && !isAtEnd(playhead())) play()
  }

  function update (spans) {
    if (!wanted.place || !findSpan(spans, playhead().place.span.id)) return load(spans)

    const { move, choice, timeline: { loop } } = wanted
    const target = move && carryPlace(move.place, spans, move.choice)
    const [from, to] = loop ? [loop.from, loop.to].map(frame => carryPlace({ span: loop.span, frame }, spans, choice)) : []
    changeTimeline({ spans, loop: from ? loopBetween(from, to) : null })
    wanted.move = target ? { ...move, place: target } : null
    if (!deck.run) halt()
  }

  function play () {
    if (!wanted.place) return
    const { timeline, place: { span, frame }, choice } = playhead()
    if (!deck.run && !timeline.loop && frame >= span.to) wanted.place = startOf(spanAfter(timeline.spans, span) ?? span, choice)
    wanted.isPlaying = true
    deck.powerOn()
  }

  function pause () {
    wanted.isPlaying = false
    halt()
  }

  function select (versionId) {
    wanted.nextChoice = (wanted.place && choiceOf(findLane(playhead().place.span, versionId))) ?? null
    wanted.move = null
  }

  /** Gives the cue, or nothing when the timeline has no such span. */
  function moveTo (moment, current) {
    const cue = cueAt(wanted.timeline, moment, current)
    if (cue) Object.assign(wanted, { timeline: cue.timeline, move: { place: cue.place, choice: cue.choice }, nextChoice: null })
    return cue
  }

  function seek (moment) {
    const cue = moveTo(moment, wanted.choice)
    if (cue && !deck.isLoaded(cue)) halt()
  }

  function jump (moment) {
    const cue = moveTo(moment, wanted.nextChoice ?? wanted.choice)
    if (cue && isAtEnd(cue)) pause()
  }

  function loop (passage, moment) {
    changeTimeline({ loop: loopOf(wanted.timeline.spans, passage) })
    const { timeline, move, nextChoice, choice } = wanted
    if (!timeline.loop) return

    const start = { spanId: passage.spanId, songMs: passage.fromSongMs }
    if (moment) moveTo(moment, nextChoice ?? choice)
    else if (isOutsideLoop(timeline, (move ?? playhead()).place)) moveTo(start, move?.choice ?? nextChoice ?? choice)
  }

  return {
    load,
    update,
    play,
    pause,
    select,
    seek,
    jump,
    loop,
    endLoop: () => changeTimeline({ loop: null }),
    stopAfter: lastSpanId => changeTimeline({ lastSpanId })
  }
}
