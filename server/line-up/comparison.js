import { BY_CHANCE, follow } from './follow.js'
import { rankByLikeness } from './likeness.js'
import { isNear } from './peaks.js'
import { expectedLags, searchLags } from './search.js'
import { BLOCK, BLOCKS_PER_SECOND, SKETCH_RATE } from './sketch.js'
import { indexOfLargest, mean, quantile, smooth, sum } from './statistics.js'

export const LEAST_SECONDS = 1.5

const blocksIn = seconds => seconds * BLOCKS_PER_SECOND

// The least likeness of one part to its mix, and of one mix to another.
const LIKENESS = { part: 0.15, mix: 0.55 }
// A match is this part of the shorter version, or else this long.
const COVERAGE = { part: 0.6, blocks: blocksIn(15) }
const EDIT = { toOtherBars: blocksIn(2), toOtherMusic: blocksIn(5) }
// In music that repeats, the wrong bar may keep this much of the right one's likeness.
const WRONG_BAR = 0.88
const RIVAL = { leadingSomewhere: 0.6, leadingNowhere: 0.75 }
const TIE = { blocks: 1.5, part: 0.002 }

/**
 * @typedef {object} Match
 * @property {number} lagSeconds How much later the music starts than in the reference.
 * @property {number | null} editSeconds Own time from which that no longer holds.
 * @property {number} clearSeconds An early own time at which the two are most alike.
 */

/** @returns {Match | null} Null for other music, and wherever a lag would be a guess. */
export function compare (reference, sketch) {
  if (Math.min(reference.tellingCount, sketch.tellingCount) < blocksIn(LEAST_SECONDS)) return null
  const peaks = searchLags(reference, sketch)
  return peaks.length > 0 ? new Comparison(reference, sketch, peaks).match() : null
}

class Comparison {
  constructor (reference, sketch, peaks) {
    this.reference = reference
    this.sketch = sketch
    this.candidates = rankByLikeness(reference, sketch, peaks)
    this.path = follow(this.candidates, sketch.telling)
    this.blocks = [...this.path.keys()].filter(block => sketch.telling[block])
    globalThis.debugLine?.(this)
  }

  match () {
    const start = this.#findStart()
    const span = this.#spanOf(start)
    const chosen = this.#isSameMusic() && this.#breakTie(start, span)
    if (!chosen) return null

    const early = span.slice(0, blocksIn(30))
    return {
      lagSeconds: chosen.lag / SKETCH_RATE,
      editSeconds: this.#findEdit(start, span),
      clearSeconds: early[indexOfLargest(smoothed(start, early))] / BLOCKS_PER_SECOND
    }
  }

  /** The best candidate, unless one nearer to the first sounds' lag holds before it. */
  #findStart () {
    const distance = ({ lag }) => Math.abs(lag - this.sketch.firstTelling + this.reference.firstTelling)
    const inOrder = [...new Set(this.path)].filter(Boolean)
    return inOrder.reduceRight((start, earlier) => {
      const head = this.blocks.filter(block => block < this.path.indexOf(start))
      const isBefore = inOrder.indexOf(earlier) < inOrder.indexOf(start)
      return isBefore && distance(earlier) < distance(start) && this.#losesToOtherBars(start, head, true) ? earlier : start
    }, this.candidates[0])
  }

  #isSameMusic () {
    const [best, ...others] = this.candidates
    const held = this.#spanOf(best).filter(block => this.path[block])
    const likeness = mean(likenessOf(best, held))
    if (likeness >= LIKENESS.mix && held.length >= COVERAGE.blocks) return true

    const matched = this.blocks.filter(block => this.#isMatched(block))
    if (matched.length < COVERAGE.part * Math.min(this.reference.tellingCount, this.sketch.tellingCount)) return false
    if (mean(this.#likenessOfPath(matched)) >= LIKENESS.mix) return true

    // Other songs made of the same samples can be as alike as a part is, but at many lags. At another tempo the lag creeps.
    const comparable = this.blocks.filter(block => this.#canCompare(best, block))
    const alike = smoothed(best, comparable).flatMap((value, index) => value > BY_CHANCE ? comparable[index] : [])
    const leaders = others.filter(other => this.path.includes(other))
    const most = (leaders.length > 0 ? RIVAL.leadingSomewhere : RIVAL.leadingNowhere) * sum(likenessOf(best, alike))
    const hasRival = others.some(other => sum(likenessOf(other, alike)) > most)
    const creeps = leaders.some(other => isNear(other, best.lag, SKETCH_RATE))
    const fits = this.#alignsEnds(best) && isNear(best, this.sketch.firstTelling - this.reference.firstTelling, SKETCH_RATE)
    return likeness >= LIKENESS.part && !creeps && (fits || !hasRival)
  }

  /** Where a loop fits as well in another bar, only an expected lag is taken. */
  #breakTie (start, span) {
    const blocks = start === this.candidates[0] ? this.blocks : span
    const least = (1 - TIE.part) * sum(likenessOf(start, blocks)) - TIE.blocks
    const tied = this.candidates.filter(other => sum(likenessOf(other, blocks)) >= least)
    return tied.length === 1 ? start : expectedLags(this.reference, this.sketch).map(isExpected => tied.find(isExpected)).find(Boolean)
  }

  #findEdit (start, span) {
    const rest = this.blocks.filter(block => block > span.at(-1))
    if (!this.#losesToOtherBars(start, rest, !this.#alignsEnds(start)) && !this.#meetsOtherMusic(start, rest)) return null
    const stillAlike = rest.findIndex(block => !this.path[block] || start.likeness[block] < WRONG_BAR * this.path[block].likeness[block])
    return ((rest[stillAlike - 1] ?? span.at(-1)) + 1) / BLOCKS_PER_SECOND
  }

  /** `mayBeClose` also counts a loss as small as that of a wrong bar in a loop. */
  #losesToOtherBars (candidate, blocks, mayBeClose) {
    const matched = blocks.filter(block => this.#isMatched(block))
    const best = smooth(this.#likenessOfPath(matched), BLOCKS_PER_SECOND)
    const usual = this.#usualLikeness(candidate)
    const least = winner => Math.max(winner / 3, mayBeClose && winner >= LIKENESS.mix ? WRONG_BAR * Math.min(winner, usual) : 0)
    return smoothed(candidate, matched).filter((likeness, index) => likeness < least(best[index])).length >= EDIT.toOtherBars
  }

  #meetsOtherMusic (candidate, blocks) {
    const unlike = smoothed(candidate, blocks.filter(block => this.#canCompare(candidate, block))).filter(likeness => likeness < BY_CHANCE)
    return this.#usualLikeness(candidate) > 2 * BY_CHANCE && unlike.length >= EDIT.toOtherMusic
  }

  /** What it reaches nine tenths of the time. */
  #usualLikeness = candidate => quantile(smoothed(candidate, this.#spanOf(candidate)), 0.1)

  /** The blocks from where a candidate first holds to where it last does. The best of all may lead nowhere, and has them all. */
  #spanOf (candidate) {
    const [first, last] = [this.path.indexOf(candidate), this.path.lastIndexOf(candidate)]
    return this.blocks.filter(block => (first < 0 || (block >= first && block <= last)) && this.#canCompare(candidate, block))
  }

  #alignsEnds = candidate => isNear(candidate, this.sketch.lastTelling - this.reference.lastTelling, SKETCH_RATE)

  #canCompare = ({ lag }, block) => this.reference.isTellingAt(block * BLOCK - lag)

  #isMatched = block => this.path[block] && this.#canCompare(this.path[block], block)

  #likenessOfPath = blocks => blocks.map(block => this.path[block].likeness[block])
}

const likenessOf = (candidate, blocks) => blocks.map(block => candidate.likeness[block])

const smoothed = (candidate, blocks) => smooth(likenessOf(candidate, blocks), BLOCKS_PER_SECOND)
