import { PLAYBACK_RATE } from '@core/shared-clock'

const PULSE_MS = 100
const LEAST_LEAD_FRAMES = 256

/** The browser's audio device, as the shared clock's Output. Browsers keep the timers of an audible tab running. */
export function openAudioOutput () {
  // The smallest buffer on offer: the clock moves a buffer at a time, and nothing is heard before the next one.
  const context = new AudioContext({ sampleRate: PLAYBACK_RATE, latencyHint: 0 })
  let timer

  function stop () {
    clearInterval(timer)
    context.onstatechange = null
  }

  async function start (onPulse, onStop) {
    await context.resume()
    stop()
    timer = setInterval(onPulse, PULSE_MS)
    context.onstatechange = () => {
      if (context.state === 'running') return
      stop()
      onStop(new Error(`The browser has ${context.state} the audio`))
    }
  }

  function close () {
    stop()
    return context.close()
  }

  return {
    context,
    leadFrames: Math.max(LEAST_LEAD_FRAMES, Math.round(context.baseLatency * PLAYBACK_RATE)),
    // Chromium renders without the newest connections for as long as the page holds the graph's lock.
    canPutOffChanges: true,
    frameBias: 0,
    createGain: options => new GainNode(context, options),
    // Browsers take away the buffer that they decode.
    decode: bytes => context.decodeAudioData(bytes.slice(0)),
    // Older versions of Safari have no outputLatency.
    delayFrames: () => Math.round((context.baseLatency + (context.outputLatency ?? 0)) * PLAYBACK_RATE),
    start,
    stop,
    close
  }
}
