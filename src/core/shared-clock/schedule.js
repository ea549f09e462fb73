import { STALL } from './horizons.js'
import { createScheduledStretch } from './scheduled-stretch.js'
import { stretchAfter, stretchAt } from './stretches.js'
import { carryPlace, isOutsideLoop } from './timeline.js'

/**
 * A run's stretches, end to end on the context's clock, from the one sounding to a few seconds ahead.
 * Every frame passed in or out is the context's.
 */
export function createSchedule ({ output, cache, destination, timeline, stretch: first, startFrame }) {
  const lay = (stretch, start) => createScheduledStretch({ output, cache, destination, stretch, start })
  const laid = [lay(first, startFrame)]

  const last = () => laid[laid.length - 1]
  const following = choice => stretchAfter(last().stretch(), timeline, choice)
  const laidFrom = frame => laid.filter(each => frame < each.end() || each === last())
  const placeAt = frame => laidFrom(frame)[0].placeAt(frame)

  function fillAudible (choice, window) {
    while (last().end() < window.to && following(choice)) laid.push(lay(following(choice), last().end()))
    for (const each of laid) each.fillAudible(choice, window)
  }

  /** The frame up to which a choice would play without a break, or Infinity when that is to the end of playback. */
  function reachFrom (from, choice) {
    let frame = from
    for (const each of laid.filter(each => from < each.end())) {
      frame = each.reachFrom(frame, choice)
      if (frame < each.end()) return frame
    }
    return following(choice) ? frame : Infinity
  }

  function releasePlayed (now) {
    while (laid.length > 1 && laid[0].soundEnd() < now) laid.shift().dispose()
    for (const each of laid) each.releasePlayed(now)
  }

  /** The stretches from `frame` on as a timeline and a choice would have them, or null where they differ from what is scheduled. */
  function replan (newer, choice, frame) {
    const place = carryPlace(placeAt(frame), newer.spans, choice)
    if (!place || isOutsideLoop(newer, place)) return null

    const stretches = []
    for (const each of laidFrom(frame)) {
      const before = stretches.at(-1)
      const stretch = before ? stretchAfter(before, newer, choice) : stretchAt({ timeline: newer, place, choice })
      const startsAlike = !before || (stretch?.from === each.stretch().from && stretch.fadesIn === each.stretch().fadesIn)
      if (!startsAlike || !each.fits(stretch, choice, frame + STALL)) return null
      stretches.push(stretch)
    }
    return stretches
  }

  /** Takes on a timeline and a choice if they agree with all that is scheduled, and says whether they did. */
  function adopt (newer, choice, frame) {
    const stretches = replan(newer, choice, frame)
    if (!stretches) return false

    timeline = newer
    laidFrom(frame).forEach((each, index) => each.adopt(stretches[index]))
    return true
  }

  /** Drops the voices whose gain is not kept, and says whether any is left. */
  function keepOnly (isKept) {
    for (const each of laid) each.keepOnly(isKept)
    return laid.some(each => !each.isEmpty())
  }

  return {
    fillAudible,
    reachFrom,
    releasePlayed,
    adopt,
    keepOnly,
    placeAt,
    fillMuted: (choice, window) => laid.forEach(each => each.fillMuted(choice, window)),
    gainsOf: choice => laid.map(each => each.gainOf(choice)).filter(Boolean),
    timeline: () => timeline,
    /** Whether a choice would have the joins where they are scheduled. */
    keepsJoins: (choice, frame) => Boolean(replan(timeline, choice, frame)),
    nextJoin: frame => laidFrom(frame)[0].end(),
    hasEnded: (choice, frame) => frame >= last().end() && !following(choice),
    /** `step` counts stretches from the one at `frame`: a loop needs a segment again for each turn. */
    holds: (segment, step, frame) => laidFrom(frame)[step]?.holds(segment) ?? false,
    heldBytes: () => laid.reduce((sum, each) => sum + each.heldBytes(), 0),
    dispose: () => laid.forEach(each => each.dispose())
  }
}
