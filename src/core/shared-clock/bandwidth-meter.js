/** How much the downloads so far still count when another ends. */
const MEMORY = 0.85

/** Measures the network's speed, round trips included. Downloads that overlap are each charged an equal part of the time. */
export function createBandwidthMeter (readTimeMs) {
  let underWay = 0
  let countedAtMs = 0
  /** What a download would have been charged had it always been under way. */
  let chargedMs = 0
  let recent = { bytes: 0, ms: 0, lastMs: 0 }

  function count (change) {
    const timeMs = readTimeMs()
    if (underWay > 0) chargedMs += (timeMs - countedAtMs) / underWay
    countedAtMs = timeMs
    underWay += change
    return chargedMs
  }

  /**
   * Gives the function to call when the download ends: with its size if it arrived, and the time for which the backend
   * kept it waiting, which is not the network's.
   */
  function begin () {
    const fromMs = count(1)
    const startedAtMs = countedAtMs
    return (bytes, waitedMs = 0) => {
      const charged = count(-1) - fromMs
      const ms = charged && charged * Math.max(0, 1 - waitedMs / (countedAtMs - startedAtMs))
      if (bytes) recent = { bytes: recent.bytes * MEMORY + bytes, ms: recent.ms * MEMORY + ms, lastMs: ms }
    }
  }

  return {
    begin,
    bytesPerSecond: () => recent.ms > 0 ? 1000 * recent.bytes / recent.ms : Infinity,
    lastDownloadMs: () => recent.lastMs
  }
}
