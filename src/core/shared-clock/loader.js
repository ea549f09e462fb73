import { toFrames } from './frames.js'
import { JUST_HEARD, RESERVE, START } from './horizons.js'
import { FETCHED_BUDGET_BYTES, planLoads } from './load-plan.js'
import { cueAt } from './moments.js'
import { rationLanes } from './rationing.js'
import { audibleSegments, segmentsBetween } from './segments.js'
import { audibleLane } from './timeline.js'

/** The segments needed to start at each of the moments, in their order, without repeats, and no more than can be held. */
function segmentsAt (moments, { timeline, choice }) {
  const segments = new Map()
  let room = FETCHED_BUDGET_BYTES

  for (const moment of moments) {
    if (room <= 0) break
    const cue = cueAt(timeline, moment, choice)
    for (const segment of cue ? audibleSegments(cue, START) : []) {
      if (!segments.has(segment.key)) room -= segment.expectedBytes
      segments.set(segment.key, segment)
    }
  }
  return [...segments.values()]
}

/** Tells the cache what to hold, from where playback is and where the next tap may lead. */
export function createLoader ({ transport, deck, cache, meter }) {
  const { wanted } = transport
  const heard = new Set()
  let expected = { shown: [], listed: [] }
  let listedFor = {}
  let isComparing = true

  /** A song can have thousands of comments, so their segments are worked out only when they or the spans change. */
  function listedSegments () {
    const { spans } = wanted.timeline
    if (listedFor.spans !== spans || listedFor.moments !== expected.listed) {
      listedFor = { spans, moments: expected.listed, segments: segmentsAt(expected.listed, wanted) }
    }
    return listedFor.segments
  }

  /** While paused there is time to load every version. */
  function ration (span) {
    const bytesPerSecond = wanted.isPlaying ? meter.bytesPerSecond() : Infinity
    const { carried, others } = rationLanes(span, { choice: wanted.choice, heard, bytesPerSecond })
    return isComparing ? { carried, others } : { carried: carried.filter(lane => lane === audibleLane(span, wanted.choice)), others: [] }
  }

  /** A new profile is loaded from where the playhead will be when it has come. Chasing the playhead would never catch up. */
  function incomingSegments (cue) {
    const bytes = audibleSegments(cue, START)[0]?.expectedBytes ?? 0
    const downloadMs = 1000 * bytes / meter.bytesPerSecond()
    const lead = Math.min(toFrames(2 * downloadMs), RESERVE)
    const passed = audibleSegments(cue, lead).length - 1
    return audibleSegments(cue, lead + RESERVE).filter((segment, index) => index >= passed || cache.isFetched(segment))
  }

  function load () {
    const playhead = transport.playhead()
    if (!playhead) return cache.want(new Map())

    const { place: { span, frame }, choice } = playhead
    heard.delete(choice.versionId)
    heard.add(choice.versionId)
    cache.touch(segmentsBetween(audibleLane(span, choice), frame - JUST_HEARD, frame))
    const awaited = transport.awaited()
    cache.want(planLoads({
      playhead,
      awaited: awaited.filter(cue => !cue.isNewProfile),
      incoming: awaited.filter(cue => cue.isNewProfile).flatMap(incomingSegments),
      shown: isComparing ? segmentsAt(expected.shown, wanted) : [],
      listed: isComparing ? listedSegments() : [],
      ration,
      isScheduled: (segment, step) => deck.run?.holds(segment, step),
      sourceBytes: deck.heldBytes()
    }))
  }

  return {
    load,
    ration,
    expect: moments => { expected = { ...expected, ...moments } },
    setComparing: isOn => { isComparing = isOn }
  }
}
