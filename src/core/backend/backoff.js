const FIRST_WAIT_MS = 500
const LONGEST_WAIT_MS = 15_000

/** The wait before try number `attempt` (from 0). It is partly random, so phones do not all return at once. */
export function backoffMs (attempt) {
  const longest = Math.min(FIRST_WAIT_MS * 2 ** attempt, LONGEST_WAIT_MS)
  return longest * (1 + Math.random()) / 2
}
