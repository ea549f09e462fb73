import { createFader } from './fader.js'
import { currentFrame, RAMP_FRAMES } from './frames.js'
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
export function createRun ({ output, store, spans, startPlace, failedStarts }) {
  const { context, leadFrames } = output
  const startFrame = currentFrame(context) + leadFrames + SETUP_FRAMES * 2 ** failedStarts
  const place = startPlace(startFrame)
  const fader = createFader(context, context.destination, 0)
  const lay = (span, shift, fadesIn) => createPass({ output, destination: fader.node, span, shift, fadesIn })
  let passes = [lay(findSpan(spans, place.spanId), startFrame - place.frame, false)]
  let scheduledUntil = startFrame
  let silentFrom = Infinity
  let switchedBy = -Infinity

  const lastPass = () => passes[passes.length - 1]
  const nextSpan = () => spanAfter(spans, lastPass().spanId)
  const playhead = () => Math.max(currentFrame(context), startFrame)
  /** The earliest frame at which a ramp can safely begin. */
  const soonest = () => Math.max(currentFrame(context) + leadFrames, startFrame)

  function reach (choice) {
    let frame = soonest()
    for (const pass of passes) {
      if (pass.end <= frame) continue
      frame = pass.reachFrom(frame, choice)
      if (frame < pass.end) return frame
    }
    return nextSpan() ? frame : Infinity
  }

  const covers = choice => reach(choice) >= playhead() + STALL

  function fillAudible (choice) {
    const from = playhead()
    const to = from + SCHEDULE_AUDIBLE
    while (lastPass().end < to && nextSpan()) {
      const span = nextSpan()
      passes.push(lay(span, lastPass().end - span.from, span.cutIn))
    }
    for (const pass of passes) pass.fillAudible(choice, { store, from, to })
    scheduledUntil = reach(choice)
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

  /** Schedules the audible version and fades in. False when the clock has overtaken the start meanwhile. */
  function begin (choice) {
    fillAudible(choice)
    if (!covers(choice) || soonest() > startFrame) return false
    fader.rampTo(1, startFrame)
    return true
  }

  function switchTo (choice) {
    const frame = soonest()
    for (const pass of passes) pass.switchTo(choice, frame)
    switchedBy = frame + RAMP_FRAMES
    scheduledUntil = reach(choice)
  }

  function fadeOut (frame) {
    fader.rampTo(0, frame)
    silentFrom = frame + RAMP_FRAMES
    for (const pass of passes) pass.dropSilent(currentFrame(context))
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
    fader.node.disconnect()
  }

  return {
    startFrame,
    begin,
    fillAudible,
    fillMuted,
    releasePlayed,
    covers,
    switchTo,
    soonest,
    fadeOut,
    placeAt,
    adopt,
    dispose,
    spans: () => spans,
    hasEnded: () => scheduledUntil === Infinity && !nextSpan() && currentFrame(context) >= lastPass().end,
    /** Too late to chain another source on. */
    hasRunDry: () => scheduledUntil < soonest() + SETUP_FRAMES,
    isSwitching: () => currentFrame(context) <= switchedBy,
    isSilent: () => currentFrame(context) > silentFrom,
    holds: segment => passes.some(pass => pass.holds(segment)),
    heldBytes: () => passes.reduce((sum, pass) => sum + pass.heldBytes(), 0)
  }
}
