import { URGENCY } from '../../rules/media.js'

/** The urgency of work that nobody is waiting for. A higher one comes later still. */
export const UNAWAITED = URGENCY.prefetch + 1

/**
 * @typedef {object} Claim
 * @property {?string} requester The user or link that the work is for, or null for the backend itself.
 * @property {number} urgency It is read at each turn, so it may change while the work waits.
 * @property {number} [order] Among a requester's claims of one urgency, the lowest goes first, and then the oldest.
 * @property {AbortSignal} [signal] Withdraws the claim.
 */

const isAwaited = ({ claim }) => claim.urgency < UNAWAITED

const isWaitedForInSilence = ({ claim }) => claim.urgency === URGENCY.waiting

const comesBefore = ({ claim: one }, { claim: other }) => (one.urgency - other.urgency || (one.order ?? 0) - (other.order ?? 0)) < 0

/**
 * Deals out the processor in short turns. Requesters are served in rotation, each with its own most urgent work, and
 * work that somebody awaits never waits for work that nobody does.
 * @returns {(claim: Claim, task: () => Promise) => Promise} Runs a task in its turn.
 */
export function createTurns (slots) {
  /** By requester, in the order that they are served. */
  const waiting = new Map()
  const running = new Set()

  /**
   * One who has no slot gets a spare one, so that another's long or stuck work is not waited for.
   * One who awaits some work starts none that is unawaited, and one who waits in silence leaves half the slots idle.
   */
  function hasRoom (turn) {
    const rivals = isAwaited(turn) ? [...running].filter(isAwaited) : [...running]
    const own = rivals.filter(rival => rival.claim.requester === turn.claim.requester)
    if (!isAwaited(turn) && own.some(isAwaited)) return false
    if (!isWaitedForInSilence(turn) && own.some(isWaitedForInSilence) && own.length >= slots / 2) return false
    return rivals.length < (own.length > 0 ? slots : 2 * slots)
  }

  function nextTurn () {
    const firsts = [...waiting.values()].map(turns => [...turns].reduce((first, turn) => comesBefore(turn, first) ? turn : first))
    const possible = firsts.filter(hasRoom)
    return possible.find(isAwaited) ?? possible[0]
  }

  /** Takes a turn out of the queue, and sends its requester to the back. */
  function leave (turn) {
    const { requester, signal } = turn.claim
    const turns = waiting.get(requester)
    signal?.removeEventListener('abort', turn.withdraw)
    turns.delete(turn)
    waiting.delete(requester)
    if (turns.size > 0) waiting.set(requester, turns)
  }

  function deal () {
    for (let turn; (turn = nextTurn());) {
      leave(turn)
      running.add(turn)
      turn.begin()
    }
  }

  return async function inTurn (claim, task) {
    const { requester, signal } = claim
    const turn = { claim }
    signal?.throwIfAborted()
    await new Promise((resolve, reject) => {
      turn.begin = resolve
      turn.withdraw = () => {
        leave(turn)
        reject(signal.reason)
      }
      signal?.addEventListener('abort', turn.withdraw)
      waiting.set(requester, (waiting.get(requester) ?? new Set()).add(turn))
      deal()
    })
    try {
      return await task()
    } finally {
      running.delete(turn)
      // Whoever had this turn first gets to claim the next.
      setImmediate(deal)
    }
  }
}
