import { currentFrame } from './frames.js'
import { JOIN, SCHEDULE_AUDIBLE, SCHEDULE_MUTED, STALL, START } from './horizons.js'
import { createRunGain } from './run-gain.js'
import { createSchedule } from './schedule.js'
import { firstStretch } from './stretches.js'

/**
 * One unbroken spell of playback, from a start until a pause, a move or the end. All its versions have one mapping
 * from song frames to context frames, so they cannot drift. A move crossfades from one run to the next.
 *
 * @param {function(number): import('./timeline.js').Cue} options.cueAt Where to start, given the context frame.
 * @param {number} options.setupFrames The time allowed to build it before it sounds.
 */
export function createRun ({ output, cache, crossfader, cueAt, setupFrames }) {
  const { context, leadFrames } = output
  const gain = createRunGain(output)
  const startFrame = currentFrame(context) + leadFrames + setupFrames
  const cue = cueAt(startFrame)
  const schedule = createSchedule({ output, cache, destination: gain.node, timeline: cue.timeline, stretch: firstStretch(cue), startFrame })

  const after = frames => Math.max(currentFrame(context) + frames, startFrame)
  const playhead = () => after(0)
  const covers = (choice, from = after(JOIN)) => schedule.reachFrom(from, choice) >= playhead() + STALL
  const fadeIn = (choice, frame) => crossfader.handTo(schedule.gainsOf(choice), frame)
  const moveLastFade = choice => gain.endAt(schedule.reachFrom(after(JOIN), choice))

  function scheduleAudible (choice, length, onNewGain) {
    schedule.fillAudible(choice, { from: playhead(), to: playhead() + length, leadFrames, onNewGain })
  }

  /** Schedules the audible version and fades it in. False when the clock has overtaken the start meanwhile. */
  function begin () {
    scheduleAudible(cue.choice, START)
    if (!covers(cue.choice, startFrame) || after(leadFrames) > startFrame) return false
    fadeIn(cue.choice, startFrame)
    return true
  }

  /** Schedules more of the audible version, and says whether there is enough to play on. */
  function keepUp (choice) {
    scheduleAudible(choice, SCHEDULE_AUDIBLE, crossfader.include)
    moveLastFade(choice)
    return covers(choice) && !gain.isEnding()
  }

  /** A version with another lead-in moves an album's join, and that takes a new run. Close to the join there is no time for one. */
  const canSwitchTo = choice => covers(choice) &&
    (schedule.nextJoin(playhead()) > playhead() + 2 * START || schedule.keepsJoins(choice, playhead()))

  /** At once, unless the version has only just joined and its first source is still to start. */
  function switchTo (choice) {
    fadeIn(choice, [0, leadFrames].map(after).find(frame => covers(choice, frame)) ?? after(JOIN))
  }

  return {
    begin,
    keepUp,
    covers,
    canSwitchTo,
    switchTo,
    playhead,
    fillMuted: choice => schedule.fillMuted(choice, { from: playhead(), to: playhead() + SCHEDULE_MUTED, leadFrames: JOIN }),
    releasePlayed: () => schedule.releasePlayed(currentFrame(context)),
    /** Never past the last fade: after a dropout, playback resumes where the sound stopped. */
    placeAt: frame => schedule.placeAt(Math.min(frame, gain.fadeFrame())),
    adopt: (timeline, choice) => schedule.adopt(timeline, choice, playhead()),
    timeline: schedule.timeline,
    hasEnded: choice => gain.fadeFrame() === Infinity && schedule.hasEnded(choice, currentFrame(context)),
    hasRunDry: gain.isEnding,
    /** For a run that has been replaced: drops the voices that no longer sound, and says whether any is left. */
    lingers: () => schedule.keepOnly(crossfader.isSounding),
    holds: (segment, step) => schedule.holds(segment, step, playhead()),
    heldBytes: schedule.heldBytes,
    dispose () {
      gain.dispose()
      schedule.dispose()
    }
  }
}
