import { toSeconds } from './frames.js'
import { audibleLane } from './timeline.js'

/** The rest of the network's speed is for getting ahead, and for its ups and downs. */
const USABLE_PART = 0.85

const bytesPerSecondOf = lane => (lane.rendition?.bytes ?? 0) / toSeconds(lane.frames)

export const isTooSlowFor = (lane, bytesPerSecond) => Boolean(lane) && bytesPerSecondOf(lane) > bytesPerSecond

/**
 * Sorts a span's playable versions by how likely each is to be heard next, and splits them where the network's speed
 * runs out. Dividing a slow network among all of them would leave none ready.
 *
 * @param {import('./timeline.js').Span} span
 * @param {import('./timeline.js').Choice} options.choice
 * @param {Set<string>} options.heard The versions heard so far, the most recent last.
 * @returns {{carried: import('./timeline.js').Lane[], others: import('./timeline.js').Lane[]}}
 */
export function rationLanes (span, { choice, heard, bytesPerSecond }) {
  const audible = audibleLane(span, choice)
  const history = [...heard, audible?.id]
  const recency = lane => history.lastIndexOf(lane.id)
  const lanes = span.lanes.filter(lane => lane.rendition).reverse().sort((a, b) => recency(b) - recency(a))

  let demand = 0
  const carried = lanes.filter(lane => {
    demand += bytesPerSecondOf(lane) / bytesPerSecond
    return demand <= USABLE_PART || lane === audible
  })
  return { carried, others: lanes.slice(carried.length) }
}
