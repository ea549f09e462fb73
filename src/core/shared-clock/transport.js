import { currentFrame } from './frames.js'
import { audibleLane, carryPlace, startOf } from './timeline.js'

/**
 * @typedef {object} Wanted What the listener has asked for. Commands only change this, and `advance` acts on it.
 * @property {import('./timeline.js').Timeline} timeline
 * @property {?import('./timeline.js').Place} place Where playback is, while no run knows better.
 * @property {import('./timeline.js').Choice} choice
 * @property {boolean} isPlaying
 * @property {?{place: import('./timeline.js').Place, choice: import('./timeline.js').Choice}} move
 *   Where to go once that is loaded, while the run plays on.
 * @property {?import('./timeline.js').Choice} nextChoice A version to switch to once it has joined the run.
 */

const profileAt = ({ place, choice }) => audibleLane(place.span, choice)?.rendition?.profile

/** Brings the deck to what is wanted, as far as the loaded audio allows. */
export function createTransport ({ context, deck }) {
  /** @type {Wanted} */
  const wanted = {
    timeline: { spans: [], loop: null, lastSpanId: null },
    place: null,
    choice: { versionId: null, label: null },
    isPlaying: false,
    move: null,
    nextChoice: null
  }
  /** What the run has scheduled is not what is wanted, as after a change of profile, so a new run must take its place. */
  let isStale = false

  /** @returns {?import('./timeline.js').Cue} What is being rendered, or was `delayFrames` ago. */
  function playhead (delayFrames = 0) {
    const { timeline, place, choice } = wanted
    if (!deck.run) return place && { timeline, place, choice }
    return { timeline: deck.run.timeline(), place: deck.run.placeAt(currentFrame(context) - delayFrames), choice }
  }

  /** A place in the wanted timeline, or its start when that span has gone. */
  function carried (place) {
    const { timeline: { spans }, choice } = wanted
    return (place && carryPlace(place, spans, choice)) ?? (spans[0] ? startOf(spans[0], choice) : null)
  }

  const cueOf = ({ place, choice }) => ({ timeline: wanted.timeline, place, choice })
  /** For a run that takes over at a context frame, without a jump. */
  const takeOverAt = frame => cueOf({ place: carried(deck.run.placeAt(frame)), choice: wanted.nextChoice ?? wanted.choice })

  /** The cue of a run that waits to replace a stale one. */
  function takeOver () {
    if (!deck.run || !isStale || wanted.move) return null
    const cue = takeOverAt(currentFrame(context))
    return { ...cue, isNewProfile: profileAt(cue) !== profileAt(playhead()) }
  }

  function halt () {
    wanted.place = carried(deck.run ? deck.stop() : wanted.place)
  }

  function arrive ({ place, choice }) {
    Object.assign(wanted, { place, choice, move: null, nextChoice: null })
  }

  /** Starts a run if its audio is loaded, and says whether it did. */
  function startAt (cue, cueAt = () => cue) {
    if (!deck.isLoaded(cue) || !deck.start(cueAt)) return false
    arrive(cue)
    return true
  }

  function takeNextChoice () {
    const { nextChoice } = wanted
    if (!nextChoice || (deck.run && !deck.run.canSwitchTo(nextChoice))) return
    Object.assign(wanted, { choice: nextChoice, nextChoice: null })
    deck.run?.switchTo(nextChoice)
  }

  function keepRunning () {
    const { run } = deck
    wanted.place = playhead().place
    if (run.hasEnded(wanted.choice) && !isStale) wanted.isPlaying = false
    if (run.hasEnded(wanted.choice) || run.hasRunDry()) return halt()

    takeNextChoice()
    run.releasePlayed()
    const isSwitchBarred = Boolean(wanted.nextChoice) && run.covers(wanted.nextChoice)
    isStale = !run.adopt(wanted.timeline, wanted.choice) || isSwitchBarred
    if (!run.keepUp(wanted.choice)) halt()
  }

  /** Starts a run from silence, or in place of a stale one, and says whether it did. */
  function startIfDue () {
    const cue = takeOver()
    if (cue && (!cue.isNewProfile || deck.wouldLast(cue))) return startAt(cue, takeOverAt)
    if (deck.run) return false

    takeNextChoice()
    if (wanted.move) arrive(wanted.move)
    return wanted.isPlaying && deck.wouldLast(playhead()) && startAt(playhead())
  }

  function advance () {
    if (deck.run && wanted.move) startAt(cueOf(wanted.move))
    if (deck.run) keepRunning()
    if (!wanted.place) return
    if (startIfDue()) keepRunning()
    deck.run?.fillMuted(wanted.choice)
    // The version that was waited for may just have joined.
    if (deck.run && wanted.nextChoice) keepRunning()

    // Naming the version being heard keeps it audible when a newer one is imported.
    const versionId = audibleLane(playhead().place.span, wanted.choice)?.id ?? null
    if (versionId !== wanted.choice.versionId) wanted.choice = { ...wanted.choice, versionId }
  }

  /** The cues whose audio somebody is waiting for. */
  function awaited () {
    const { move, nextChoice } = wanted
    if (move) return [cueOf(move)]
    return [nextChoice && { ...playhead(), choice: nextChoice }, takeOver()].filter(Boolean)
  }

  return { wanted, playhead, halt, arrive, advance, awaited }
}
