import { currentFrame } from './frames.js'
import { chooseVersion, cueAt } from './moments.js'
import { audibleLane, findSpan, firstPlayable, placeIn, spanAfter, startOf } from './timeline.js'

/**
 * What the listener has asked for (timeline, place, version, playing or not), and the steps that bring the deck there.
 * Commands only record the wish; `advance` acts on it as far as the loaded audio allows.
 */
export function createTransport ({ context, deck }) {
  let spans = []
  let place = null
  let choice = { versionId: null, label: null }
  let isPlaying = false
  /** A cue to go to once it is loaded, while the run plays on. */
  let move = null
  /** A version to switch to once it has joined the run. */
  let nextChoice = null

  const heardSpans = () => deck.run?.spans() ?? spans
  const heardPlace = () => deck.run?.placeAt(currentFrame(context)) ?? place
  const heardSpan = () => findSpan(heardSpans(), heardPlace().spanId)
  const playhead = () => ({ spans: heardSpans(), place: heardPlace(), choice })
  /** The run plays an older timeline, such as the other profile. */
  const isStale = () => heardSpans() !== spans

  function halt () {
    if (deck.run) place = deck.stop()
    const span = place && findSpan(spans, place.spanId)
    if (span) place = placeIn(span, place.frame)
  }

  function arrive (cue) {
    place = cue.place
    choice = cue.choice
    move = null
    nextChoice = null
  }

  function load (timeline, moment, label = null) {
    const carried = { versionId: null, label }
    halt()
    spans = timeline
    isPlaying = false
    arrive((moment && cueAt(spans, moment, carried)) ?? { place: spans[0] ? startOf(spans[0]) : null, choice: carried })
  }

  function update (timeline) {
    if (!place || !findSpan(timeline, heardPlace().spanId)) return load(timeline)

    spans = timeline
    const target = move && findSpan(spans, move.place.spanId)
    move = target ? { ...move, spans, place: placeIn(target, move.place.frame) } : null
    if (deck.run) deck.run.adopt(spans, choice)
    else halt()
  }

  function play () {
    if (!place) return
    const span = heardSpan()
    if (!deck.run && place.frame >= span.to && !spanAfter(spans, span.id)) place = startOf(span)
    isPlaying = true
    deck.powerOn()
  }

  function pause () {
    isPlaying = false
    halt()
  }

  function select (versionId) {
    nextChoice = (place && chooseVersion(heardSpan(), versionId)) ?? null
    move = null
    takeNextChoice()
  }

  function seek (moment) {
    const cue = cueAt(spans, moment, choice)
    if (!cue) return
    move = cue
    nextChoice = null
    if (!deck.isLoaded(cue)) halt()
  }

  function jump (moment) {
    move = cueAt(spans, moment, nextChoice ?? choice) ?? null
    nextChoice = null
    // Playing on from the very end would move an album to its next song.
    if (move && move.place.frame >= findSpan(spans, moment.spanId).to) pause()
  }

  function takeNextChoice () {
    if (!nextChoice || (deck.run && !deck.run.covers(nextChoice))) return
    choice = nextChoice
    nextChoice = null
    deck.run?.switchTo(choice)
  }

  /** Starts at a cue if it is loaded. `placeAt` gives the place for a start that must line up with the run playing. */
  function startAt (cue, placeAt = () => cue.place) {
    const startPlace = frame => {
      const start = placeAt(frame)
      return firstPlayable(spans, findSpan(spans, start.spanId) ? start : cue.place)
    }
    if (deck.isLoaded(cue) && deck.start({ spans, choice: cue.choice, startPlace })) arrive(cue)
  }

  /** The playhead in the newest timeline, while the run plays an older one. */
  function freshCue () {
    const here = heardPlace()
    const span = findSpan(spans, here.spanId)
    return span && { spans, place: placeIn(span, here.frame), choice: nextChoice ?? choice }
  }

  function keepRunning () {
    const { run } = deck
    place = heardPlace()
    if (run.hasEnded()) return pause()
    if (run.hasRunDry()) return halt()

    run.releasePlayed()
    run.fillAudible(choice)
    takeNextChoice()
    if (!run.covers(choice)) halt()
  }

  function advance () {
    if (deck.run && move) startAt(move)
    if (deck.run) keepRunning()
    if (place && !findSpan(spans, place.spanId)) load(spans)
    if (!place) return

    if (!deck.run) {
      takeNextChoice()
      if (move) arrive(move)
      if (isPlaying && deck.wouldLast(playhead())) startAt(playhead())
    } else if (isStale() && !move) {
      startAt(freshCue(), deck.run.placeAt)
    }
    deck.run?.fillMuted(choice)

    // Naming the version being heard keeps it audible when a newer one is imported.
    const versionId = audibleLane(heardSpan(), choice)?.versionId ?? null
    if (versionId !== choice.versionId) choice = { ...choice, versionId }
  }

  /** The cues whose audio somebody is waiting for. */
  function awaited () {
    return [move, nextChoice && { ...playhead(), choice: nextChoice }, isStale() && freshCue()].filter(Boolean)
  }

  return {
    commands: { load, update, play, pause, select, seek, jump },
    advance,
    awaited,
    playhead: () => place && playhead(),
    spans: () => spans,
    move: () => move,
    isPlaying: () => isPlaying
  }
}
