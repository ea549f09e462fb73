import { installRecorder } from './recording-page.js'
import { RATE } from './recording-samples.js'

const POLL_MS = 20
const LISTEN_FRAMES = RATE / 10
const LISTEN_LIMIT_FRAMES = 60 * RATE

function toSamples (base64) {
  return new Float32Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer)
}

/** Records what a page plays. Every `frame` is a time on the page's audio clock. */
export async function attachRecorder (page) {
  await page.addInitScript(installRecorder)

  const now = () => page.evaluate(() => window.recorder.now())

  /** The output between two frames, once it has been played. */
  async function read (from, to) {
    await page.waitForFunction(frame => window.recorder.end >= frame, to, { polling: POLL_MS })
    const [left, right] = await page.evaluate(
      range => Promise.all(['left', 'right'].map(channel => window.recorder.read(channel, ...range))),
      [from, to]
    )
    return { from, left: toSamples(left), right: toSamples(right) }
  }

  async function next (seconds) {
    const from = await now()
    return read(from, from + Math.round(seconds * RATE))
  }

  /** The first frame, from now or from `from`, at which `matches(left, right)` holds. */
  async function waitFor (matches, { from } = {}) {
    const first = from ?? await now()
    for (let frame = first; frame < first + LISTEN_LIMIT_FRAMES; frame += LISTEN_FRAMES) {
      const { left, right } = await read(frame, frame + LISTEN_FRAMES)
      const index = left.findIndex((sample, at) => matches(sample, right[at]))
      if (index >= 0) return frame + index
    }
    throw new Error(`A minute of output had no frame for which this holds: ${matches}`)
  }

  const waitForSound = options => waitFor((left, right) => left !== 0 || right !== 0, options)

  /** The latest touch-down and lift, each `{ frame, timeMs, queuedMs }`. */
  const lastTouch = () => page.evaluate(() => {
    const latest = type => window.recorder.touches.findLast(touch => touch.type === type)
    return { down: latest('pointerdown'), up: latest('pointerup') }
  })

  /** When the page first played anything, on the clock of `timeMs`. */
  async function firstSoundMs (options) {
    await page.waitForFunction(() => window.recorder.firstSoundMs !== null, null, { polling: POLL_MS, ...options })
    return page.evaluate(() => window.recorder.firstSoundMs)
  }

  return { now, read, next, waitFor, waitForSound, lastTouch, firstSoundMs }
}
