import { Comparison, likenessOf, smoothLikenessOf } from './comparison.js'
import { findEdit, findStart } from './edits.js'
import { isSameMusic } from './same-music.js'
import { expectedLags, searchLags } from './search.js'
import { BLOCKS_PER_SECOND, blocksIn, SKETCH_RATE } from './sketch.js'
import { indexOfLargest, sum } from './statistics.js'

export const LEAST_SECONDS = 1.5

// A lead of less than these together may be noise.
const TIE = { blocks: 1.5, part: 0.002 }
const EARLY = blocksIn(30)

/**
 * @typedef {object} Match
 * @property {number} lagSeconds How much later the music starts than in the reference.
 * @property {number | null} editSeconds Own time from which that no longer holds.
 * @property {number} clearSeconds An early own time at which the two are most alike.
 */

/** @returns {Match | null} Null for other music, and wherever a lag would be a guess. */
export function findMatch (reference, sketch) {
  if (Math.min(reference.tellingCount, sketch.tellingCount) < blocksIn(LEAST_SECONDS)) return null
  const peaks = searchLags(reference, sketch)
  if (peaks.length === 0) return null
  const comparison = new Comparison(reference, sketch, peaks)
  if (!isSameMusic(comparison)) return null

  const start = findStart(comparison)
  const chosen = breakTie(comparison, start)
  if (!chosen) return null

  const editBlock = findEdit(comparison, start)
  const early = comparison.spanOf(start).slice(0, EARLY)
  return {
    lagSeconds: chosen.lag / SKETCH_RATE,
    editSeconds: editBlock && editBlock / BLOCKS_PER_SECOND,
    clearSeconds: early[indexOfLargest(smoothLikenessOf(chosen, early))] / BLOCKS_PER_SECOND
  }
}

/** Where a loop fits as well in another bar, only an expected lag is taken. */
function breakTie (comparison, start) {
  const { reference, sketch, candidates } = comparison
  const blocks = start === candidates[0] ? comparison.blocks : comparison.spanOf(start)
  const least = (1 - TIE.part) * sum(likenessOf(start, blocks)) - TIE.blocks
  const tied = candidates.filter(other => sum(likenessOf(other, blocks)) >= least)
  return tied.length === 1 ? start : expectedLags(reference, sketch).map(isExpected => tied.find(isExpected)).find(Boolean)
}
