import { toSeconds } from './frames.js'
import { audibleLane } from './timeline.js'

/** The rest of the network is for getting ahead, and for its ups and downs. */
const USABLE_SHARE = 0.85

/**
 * Sorts a span's prepared versions by how likely each is to be heard next, and splits them where the network runs out.
 * Sharing a slow network among all of them would leave none ready.
 *
 * @param {import('./timeline.js').Span} span
 * @param {import('./timeline.js').Choice} options.choice
 * @param {Set<string>} options.heard The versions heard so far, the most recent last.
 * @returns {{carried: import('./timeline.js').Lane[], others: import('./timeline.js').Lane[]}}
 */
export function rationLanes (span, { choice, heard, bytesPerSecond }) {
  const audible = audibleLane(span, choice)
  const history = [...heard, audible?.versionId]
  const recency = lane => history.lastIndexOf(lane.versionId)
  const lanes = span.lanes.filter(lane => lane.rendition).reverse().sort((a, b) => recency(b) - recency(a))

  let demand = 0
  const carried = lanes.filter(lane => {
    demand += (lane.rendition.bytes ?? 0) / toSeconds(lane.frames) / bytesPerSecond
    return demand <= USABLE_SHARE || lane === audible
  })
  return { carried, others: lanes.slice(carried.length) }
}
