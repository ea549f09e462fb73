import { RATE, toFrames } from '../../support/recording-samples.js'
import { cutSegment } from './songs.js'

/**
 * The network, in the rig's time. An answer begins `delay(segment)` seconds after its request, and all that have
 * begun share `bytesPerSecond` equally. A test may replace these, and `answer`, at any time.
 * A request made while it `isDropping` is never answered.
 */
export function createNetwork (device, lanes) {
  let waiting = []
  let lastFrame = 0

  const network = {
    requests: [],
    delay: () => 0,
    isDropping: false,
    bytesPerSecond: Infinity,
    answer: segment => cutSegment(lanes.get(`${segment.versionId}/${segment.profile}`), segment),

    fetchSegment: (segment, options) => new Promise(resolve => {
      network.requests.push({ segment, ...options })
      if (!network.isDropping) waiting.push({ segment, ...options, since: device.frame(), bytesLeft: segment.expectedBytes, resolve })
    }),

    deliver () {
      waiting = waiting.filter(request => !request.signal.aborted)
      const begun = waiting.filter(({ segment, since }) => device.frame() - since >= toFrames(network.delay(segment)))
      const seconds = (device.frame() - lastFrame) / RATE
      lastFrame = device.frame()
      for (const request of begun) request.bytesLeft -= network.bytesPerSecond * seconds / begun.length

      const due = begun.filter(request => network.bytesPerSecond === Infinity || request.bytesLeft <= 0)
      waiting = waiting.filter(request => !due.includes(request))
      return due.map(({ segment, resolve }) => {
        const answer = Promise.resolve(network.answer(segment)).then(bytes => ({ encoded: device.toEncoded(bytes), waitedMs: 0 }))
        resolve(answer)
        return answer
      })
    }
  }
  return network
}
