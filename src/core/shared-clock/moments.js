import { toFrames } from './frames.js'
import { START } from './horizons.js'
import { findSpan, placeIn } from './timeline.js'
import { audibleSegments } from './load-plan.js'

/**
 * @typedef {{spanId: string, ms: number, versionId: ?string}} Moment
 *   A place as the app names it. Without a version it means the one being heard.
 */

export function chooseVersion (span, versionId) {
  const lane = span.lanes.find(lane => lane.versionId === versionId)
  return lane && { versionId, label: lane.label }
}

/** @returns {import('./load-plan.js').Cue|undefined} Nothing when the timeline has no such span. */
export function cueAt (spans, { spanId, ms, versionId }, choice) {
  const span = findSpan(spans, spanId)
  return span && { spans, place: placeIn(span, toFrames(ms)), choice: chooseVersion(span, versionId) ?? choice }
}

/** The segments needed to start at each of the moments, in their order and without repeats. */
export function segmentsAt (spans, moments, choice) {
  const segments = moments
    .map(moment => cueAt(spans, moment, choice))
    .flatMap(cue => cue ? audibleSegments(cue, START) : [])
  return [...new Map(segments.map(segment => [segment.key, segment])).values()]
}
