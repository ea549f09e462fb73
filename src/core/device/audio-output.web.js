import { PLAYBACK_RATE } from '@core/shared-clock'

const PULSE_MS = 100
const LEAST_LEAD_FRAMES = 256

/** The browser's audio device, as the shared clock's Output. Browsers keep the timers of an audible tab running. */
export function openAudioOutput () {
  // The smallest buffer on offer: the clock moves a buffer at a time, and nothing is heard before the next one.
  const context = new AudioContext({ sampleRate: PLAYBACK_RATE, latencyHint: 0 })
  let timer

  const stop = () => clearInterval(timer)

  async function start (pulse) {
    await context.resume()
    stop()
    timer = setInterval(pulse, PULSE_MS)
  }

  function close () {
    stop()
    return context.close()
  }

  return {
    context,
    leadFrames: Math.max(LEAST_LEAD_FRAMES, Math.round(context.baseLatency * PLAYBACK_RATE)),
    frameBias: 0,
    createGain: options => new GainNode(context, options),
    // Browsers take away the buffer that they decode.
    decode: bytes => context.decodeAudioData(bytes.slice(0)),
    delayFrames: () => 0,
    start,
    stop,
    close
  }
}
