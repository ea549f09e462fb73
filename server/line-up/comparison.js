import { follow } from './follow.js'
import { rankByLikeness } from './likeness.js'
import { isNear } from './peaks.js'
import { BLOCK, BLOCKS_PER_SECOND, SKETCH_RATE } from './sketch.js'
import { smooth } from './statistics.js'

/** How a sketch fits its reference at each candidate lag, block by block. */
export class Comparison {
  constructor (reference, sketch, peaks) {
    this.reference = reference
    this.sketch = sketch
    this.candidates = rankByLikeness(reference, sketch, peaks)
    /** The candidate that leads in each block, or null. */
    this.path = follow(this.candidates, sketch.telling)
    /** Those candidates' likeness, as if they were one. */
    this.leader = { likeness: this.path.map((candidate, block) => candidate?.likeness[block]) }
    this.blocks = [...this.path.keys()].filter(block => sketch.telling[block])
    this.firstSoundsLag = sketch.firstTelling - reference.firstTelling
  }

  /** Those of the blocks at which the reference is telling too. */
  comparable ({ lag }, blocks = this.blocks) {
    return blocks.filter(block => this.reference.isTellingAt(block * BLOCK - lag))
  }

  /** Those of the blocks that match at some lag. */
  matched (blocks = this.blocks) {
    return blocks.filter(block => this.leader.likeness[block])
  }

  /** The blocks from where a candidate first leads to where it last does. The best of all may lead nowhere, and then has them all. */
  spanOf (candidate) {
    const [first, last] = [this.path.indexOf(candidate), this.path.lastIndexOf(candidate)]
    return this.comparable(candidate).filter(block => first < 0 || (block >= first && block <= last))
  }

  alignsStarts (candidate) {
    return isNear(candidate, this.firstSoundsLag, SKETCH_RATE)
  }

  alignsEnds (candidate) {
    return isNear(candidate, this.sketch.lastTelling - this.reference.lastTelling, SKETCH_RATE)
  }
}

export const likenessOf = (candidate, blocks) => blocks.map(block => candidate.likeness[block])

export const smoothLikenessOf = (candidate, blocks) => smooth(likenessOf(candidate, blocks), BLOCKS_PER_SECOND)
