import { smoothLikenessOf } from './comparison.js'
import { BY_CHANCE } from './follow.js'
import { LIKENESS } from './likeness.js'
import { blocksIn } from './sketch.js'
import { quantile } from './statistics.js'

const SHORTEST_EDIT = { toOtherBars: blocksIn(2), toOtherMusic: blocksIn(5) }
// How much of the right bar's likeness a wrong bar keeps.
const WRONG_BAR = { usually: 1 / 3, inLoop: 0.88 }

/** The best candidate, unless it takes over at an edit from one that is nearer to the first sounds' lag. */
export function findStart (comparison) {
  const { path, blocks, firstSoundsLag } = comparison
  const distance = ({ lag }) => Math.abs(lag - firstSoundsLag)

  return [...new Set(path)].filter(Boolean).reduceRight((start, other) => {
    const entry = path.indexOf(start)
    const isEarlierStart = path.indexOf(other) < entry && distance(other) < distance(start) &&
      losesToOtherBars(comparison, start, blocks.filter(block => block < entry), { mayBeLoop: true })
    return isEarlierStart ? other : start
  }, comparison.candidates[0])
}

/** The block from which a candidate never holds again, or null if it holds for as long as both versions sound. */
export function findEdit (comparison, candidate) {
  const last = comparison.spanOf(candidate).at(-1)
  const rest = comparison.blocks.filter(block => block > last)
  const mayBeLoop = !comparison.alignsEnds(candidate)
  if (!losesToOtherBars(comparison, candidate, rest, { mayBeLoop }) && !meetsOtherMusic(comparison, candidate, rest)) return null

  const isStillAlike = block => candidate.likeness[block] >= WRONG_BAR.inLoop * comparison.leader.likeness[block]
  return (rest[rest.findIndex(block => !isStillAlike(block)) - 1] ?? last) + 1
}

/** An instrumental loop is most like the bars that have no vocal, so a small loss counts only if it is also unusual. */
function losesToOtherBars (comparison, candidate, blocks, { mayBeLoop }) {
  const matched = comparison.matched(blocks)
  const usual = usualLikeness(comparison, candidate)
  const least = smoothLikenessOf(comparison.leader, matched).map(best =>
    Math.max(WRONG_BAR.usually * best, mayBeLoop && best >= LIKENESS.mix ? WRONG_BAR.inLoop * Math.min(best, usual) : 0))
  return smoothLikenessOf(candidate, matched).filter((likeness, index) => likeness < least[index]).length >= SHORTEST_EDIT.toOtherBars
}

function meetsOtherMusic (comparison, candidate, blocks) {
  const unlike = smoothLikenessOf(candidate, comparison.comparable(candidate, blocks)).filter(likeness => likeness < BY_CHANCE)
  return usualLikeness(comparison, candidate) > 2 * BY_CHANCE && unlike.length >= SHORTEST_EDIT.toOtherMusic
}

/** What a candidate reaches nine tenths of the time where it holds. */
const usualLikeness = (comparison, candidate) => quantile(smoothLikenessOf(candidate, comparison.spanOf(candidate)), 0.1)
