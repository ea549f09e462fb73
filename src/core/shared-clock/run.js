import { currentFrame } from './frames.js'
import { SCHEDULE_AUDIBLE, SCHEDULE_MUTED, STALL } from './horizons.js'
import { createPass } from './pass.js'
import { findSpan, spanAfter } from './timeline.js'

/**
 * Time to build a run before it sounds. Its sources start within this, under a gain of zero, which also keeps a
 * first source from starting and stopping inside one render block: the phone engine plays such a one a frame too long.
 */
const SETUP_FRAMES = 512

/**
 * One unbroken stretch of playback, from a start until a pause, a move or the end. All its versions share one mapping
 * from song frames to context frames, so they cannot drift. A move crossfades from one run to the next.
 *
 * @param {function(number): import('./timeline.js').Place} options.startPlace Where to start, given the context frame.
 * @param {number} options.failedStarts Each start that the clock overtook doubles the time allowed for this one.
 */
export function createRun ({ output, store, crossfader, spans, startPlace, failedStarts }) {
  const { context, leadFrames } = output
  const startFrame = currentFrame(context) + leadFrames + SETUP_FRAMES * 2 ** failedStarts
  const place = startPlace(startFrame)
  const lay = (span, shift, fadesIn) => createPass({ output, span, shift, fadesIn })
  let passes = [lay(findSpan(spans, place.spanId), startFrame - place.frame, false)]
  let scheduledUntil = startFrame

  const lastPass = () => passes[passes.length - 1]
  const nextSpan = () => spanAfter(spans, lastPass().spanId)
  const playhead = () => Math.max(currentFrame(context), startFrame)
  /** The earliest frame at which a source can safely start. */
  const soonest = () => Math.max(currentFrame(context) + leadFrames, startFrame)

  function reach (choice, from) {
    let frame = from
    for (const pass of passes) {
      if (pass.end <= frame) continue
      frame = pass.reachFrom(frame, choice)
      if (frame < pass.end) return frame
    }
    return nextSpan() ? frame : Infinity
  }

  const covers = (choice, from = soonest()) => reach(choice, from) >= playhead() + STALL

  function schedule (choice, onNewGain) {
    const from = playhead()
    const to = from + SCHEDULE_AUDIBLE
    while (lastPass().end < to && nextSpan()) {
      const span = nextSpan()
      passes.push(lay(span, lastPass().end - span.from, span.cutIn))
    }
    for (const pass of passes) pass.fillAudible(choice, { store, from, to, onNewGain })
    scheduledUntil = reach(choice, soonest())
  }

  function fillMuted (choice) {
    const from = playhead()
    for (const pass of passes) pass.fillMuted(choice, { store, from, to: from + SCHEDULE_MUTED })
  }

  function releasePlayed () {
    const now = currentFrame(context)
    while (passes.length > 1 && passes[0].end < now) passes.shift().dispose()
    for (const pass of passes) pass.releasePlayed(now)
  }

  function fadeIn (choice, frame) {
    crossfader.handTo(passes.map(pass => pass.gainOf(choice)).filter(Boolean), frame)
  }

  /** Schedules the audible version and fades it in. False when the clock has overtaken the start meanwhile. */
  function begin (choice) {
    schedule(choice)
    if (!covers(choice) || soonest() > startFrame) return false
    fadeIn(choice, startFrame)
    return true
  }

  /** At once, unless the version has only just joined and its first source is still to start. */
  function switchTo (choice) {
    const now = playhead()
    fadeIn(choice, covers(choice, now) ? now : soonest())
    scheduledUntil = reach(choice, soonest())
  }

  /** For a run that has been replaced: drops the voices that no longer sound, and says whether any is left. */
  function lingers () {
    for (const pass of passes) pass.keepOnly(crossfader.isSounding)
    return passes.some(pass => !pass.isEmpty())
  }

  /** Never past the audio that was scheduled: after a dropout, playback resumes where the sound stopped. */
  function placeAt (frame) {
    const heard = Math.min(Math.max(frame, startFrame), scheduledUntil)
    return (passes.find(pass => heard < pass.end) ?? lastPass()).placeAt(heard)
  }

  /** Takes on a newer timeline when it agrees with all that is scheduled, and says whether it did. */
  function adopt (newer, choice) {
    const first = newer.findIndex(span => span.id === passes[0].spanId)
    if (!passes.every((pass, offset) => pass.fits(newer[first + offset], choice))) return false

    spans = newer
    passes.forEach((pass, offset) => pass.adopt(newer[first + offset]))
    return true
  }

  function dispose () {
    for (const pass of passes) pass.dispose()
    passes = []
  }

  return {
    begin,
    fillMuted,
    releasePlayed,
    covers,
    switchTo,
    playhead,
    lingers,
    placeAt,
    adopt,
    dispose,
    fillAudible: choice => schedule(choice, crossfader.include),
    spans: () => spans,
    hasEnded: () => scheduledUntil === Infinity && !nextSpan() && currentFrame(context) >= lastPass().end,
    /** Too late to chain another source on. */
    hasRunDry: () => scheduledUntil < soonest() + SETUP_FRAMES,
    holds: segment => passes.some(pass => pass.holds(segment)),
    heldBytes: () => passes.reduce((sum, pass) => sum + pass.heldBytes(), 0)
  }
}
