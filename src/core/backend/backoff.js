const FIRST_WAIT_MS = 500
const LONGEST_WAIT_MS = 15_000

/** The wait before try number `attempt` (from 0). It is partly random, so phones do not all return at once. */
export function backoffMs (attempt, atMostMs = LONGEST_WAIT_MS) {
  const longest = Math.min(FIRST_WAIT_MS * 2 ** attempt, atMostMs)
  return longest * (1 + Math.random()) / 2
}
