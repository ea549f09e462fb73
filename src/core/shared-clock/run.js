import { currentFrame } from './frames.js'
import { SCHEDULE_AUDIBLE, SCHEDULE_MUTED, STALL } from './horizons.js'
import { createScheduledSpan } from './scheduled-span.js'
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
export function createRun ({ output, cache, crossfader, spans, startPlace, failedStarts }) {
  const { context, leadFrames } = output
  const startFrame = currentFrame(context) + leadFrames + SETUP_FRAMES * 2 ** failedStarts
  const place = startPlace(startFrame)
  const lay = (span, shift, fadesIn) => createScheduledSpan({ output, span, shift, fadesIn })
  let scheduled = [lay(findSpan(spans, place.spanId), startFrame - place.frame, false)]
  let scheduledUntil = startFrame

  const last = () => scheduled[scheduled.length - 1]
  const nextSpan = () => spanAfter(spans, last().spanId)
  const playhead = () => Math.max(currentFrame(context), startFrame)
  /** The earliest frame at which a source can safely start. */
  const soonest = () => Math.max(currentFrame(context) + leadFrames, startFrame)

  function reach (choice, from) {
    let frame = from
    for (const each of scheduled) {
      if (each.end <= frame) continue
      frame = each.reachFrom(frame, choice)
      if (frame < each.end) return frame
    }
    return nextSpan() ? frame : Infinity
  }

  const covers = (choice, from = soonest()) => reach(choice, from) >= playhead() + STALL

  function schedule (choice, onNewGain) {
    const from = playhead()
    const to = from + SCHEDULE_AUDIBLE
    while (last().end < to && nextSpan()) {
      const span = nextSpan()
      scheduled.push(lay(span, last().end - span.from, span.cutIn))
    }
    for (const each of scheduled) each.fillAudible(choice, { cache, from, to, onNewGain })
    scheduledUntil = reach(choice, soonest())
  }

  function fillMuted (choice) {
    const from = playhead()
    for (const each of scheduled) each.fillMuted(choice, { cache, from, to: from + SCHEDULE_MUTED })
  }

  function releasePlayed () {
    const now = currentFrame(context)
    while (scheduled.length > 1 && scheduled[0].end < now) scheduled.shift().dispose()
    for (const each of scheduled) each.releasePlayed(now)
  }

  function fadeIn (choice, frame) {
    crossfader.handTo(scheduled.map(each => each.gainOf(choice)).filter(Boolean), frame)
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
    for (const each of scheduled) each.keepOnly(crossfader.isSounding)
    return scheduled.some(each => !each.isEmpty())
  }

  /** Never past the audio that was scheduled: after a dropout, playback resumes where the sound stopped. */
  function placeAt (frame) {
    const heard = Math.min(Math.max(frame, startFrame), scheduledUntil)
    return (scheduled.find(each => heard < each.end) ?? last()).placeAt(heard)
  }

  /** Takes on a newer timeline when it agrees with all that is scheduled, and says whether it did. */
  function adopt (newer, choice) {
    const first = newer.findIndex(span => span.id === scheduled[0].spanId)
    if (!scheduled.every((each, offset) => each.fits(newer[first + offset], choice))) return false

    spans = newer
    scheduled.forEach((each, offset) => each.adopt(newer[first + offset]))
    return true
  }

  function dispose () {
    for (const each of scheduled) each.dispose()
    scheduled = []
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
    hasEnded: () => scheduledUntil === Infinity && !nextSpan() && currentFrame(context) >= last().end,
    /** Too late to chain another source on. */
    hasRunDry: () => scheduledUntil < soonest() + SETUP_FRAMES,
    holds: segment => scheduled.some(each => each.holds(segment)),
    heldBytes: () => scheduled.reduce((sum, each) => sum + each.heldBytes(), 0)
  }
}
