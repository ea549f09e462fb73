import { indexOfLargest } from './statistics.js'

/** The likeness that other music stays under. */
export const BY_CHANCE = 0.1
// As much as three blocks of an exact copy gain.
const CHANGE_COST = 3

/**
 * The candidate that holds in each block, or null where none does: the path with the most likeness for the fewest changes,
 * by the Viterbi algorithm.
 * @param {{ likeness: Float32Array }[]} candidates
 * @param {boolean[]} telling
 */
export function follow (candidates, telling) {
  const states = [null, ...candidates]
  const totals = new Float64Array(states.length)
  const cameFrom = new Uint8Array(telling.length * states.length)

  telling.forEach((isTelling, block) => {
    const best = indexOfLargest(totals)
    const afterChange = totals[best] - CHANGE_COST
    states.forEach((candidate, state) => {
      cameFrom[block * states.length + state] = afterChange > totals[state] ? best : state
      totals[state] = Math.max(afterChange, totals[state]) + (isTelling ? candidate?.likeness[block] ?? BY_CHANCE : 0)
    })
  })

  const path = Array(telling.length)
  for (let block = telling.length - 1, state = indexOfLargest(totals); block >= 0; block--) {
    path[block] = states[state]
    state = cameFrom[block * states.length + state]
  }
  return path
}
