/** The waits before a failed segment is tried again unseen. */
const RETRY_AFTER_MS = [250, 500, 1000]

/**
 * The segments that were refused or would not decode. After its unseen tries a segment has failed for good, but it
 * gets one more whenever it becomes more urgent: a prefetch that failed long ago must not stop the song.
 */
export function createFailures (readTimeMs) {
  const failures = new Map()

  function add ({ key }, error) {
    const { count = 0, urgency = Infinity } = failures.get(key) ?? {}
    failures.set(key, { error, urgency, count: count + 1, dueMs: readTimeMs() + (RETRY_AFTER_MS[count] ?? Infinity) })
  }

  /** @param {import('./load-plan.js').Load} load */
  function mayTry ({ segment, urgency }) {
    const failure = failures.get(segment.key)
    if (!failure) return true

    if (urgency < failure.urgency && failure.dueMs === Infinity) failure.dueMs = 0
    failure.urgency = urgency
    return failure.dueMs <= readTimeMs()
  }

  function lastingError ({ key }) {
    const failure = failures.get(key)
    return failure?.count > RETRY_AFTER_MS.length ? failure.error : undefined
  }

  function forget (matches) {
    for (const key of failures.keys()) if (matches(key)) failures.delete(key)
  }

  return { add, mayTry, lastingError, forget, isRetrying: () => [...failures.values()].some(({ dueMs }) => dueMs < Infinity) }
}
