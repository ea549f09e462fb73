import pLimit from 'p-limit'
import { AudioContext, GainNode } from 'react-native-audio-api'
import { PLAYBACK_RATE, toFrames } from '@core/shared-clock'

const PULSE_FRAMES = toFrames(100)

/**
 * Android pauses JavaScript timers in the background, so the pulse comes from the audio thread: one silent loop with
 * one listener for the life of the context.
 */
function startPulse (context, onPulse) {
  const loop = context.createBufferSource()
  loop.buffer = context.createBuffer(2, PULSE_FRAMES, PLAYBACK_RATE)
  loop.loop = true
  loop.onLoopEnded = onPulse
  loop.connect(context.destination)
  loop.start()
  return loop
}

/**
 * The phone's audio device, as the shared clock's Output. It is suspended whenever nothing plays. `outputLatency` and
 * the decoding of data URLs come from our patch.
 */
export function openAudioOutput () {
  const context = new AudioContext({ sampleRate: PLAYBACK_RATE })
  let loop = null
  let listener = null
  let delayFrames = 0
  // The library runs resume and suspend on a thread pool, where they could overtake each other.
  const inTurn = pLimit(1)

  function pulse () {
    // Read here, so that no tap waits for the system's answer. Android says 0 whenever it cannot tell.
    delayFrames = Math.max(0, Math.round(context.outputLatency * PLAYBACK_RATE)) || delayFrames
    listener?.()
  }

  async function start (onPulse) {
    await inTurn(() => context.resume())
    listener = onPulse
    loop ??= startPulse(context, pulse)
  }

  function stop () {
    listener = null
    return inTurn(() => context.suspend())
  }

  function close () {
    listener = null
    if (loop) loop.onLoopEnded = null
    return inTurn(() => context.close())
  }

  return {
    context,
    leadFrames: 256,
    // The engine truncates times to frames, so the middle of a frame is the only time sure to land in it.
    frameBias: 0.5,
    createGain: options => new GainNode(context, options),
    decode: ({ dataUrl }) => context.decodeAudioData(dataUrl),
    delayFrames: () => delayFrames,
    start,
    stop,
    close
  }
}
