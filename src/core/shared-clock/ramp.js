import { PLAYBACK_RATE, RAMP_FRAMES, toSeconds } from './frames.js'

const HOLD_FRAMES = 1024

const lineTo = level => Float32Array.from({ length: RAMP_FRAMES + HOLD_FRAMES }, (_, frame) => level * Math.min(frame / RAMP_FRAMES, 1))

export const RISING = lineTo(1)
export const FALLING = lineTo(-1)

/** A source that goes from 0 in a straight line, `RISING` or `FALLING`, and then holds its level until it is stopped. */
export function createRamp (context, samples) {
  const buffer = context.createBuffer(1, samples.length, PLAYBACK_RATE)
  buffer.getChannelData(0).set(samples)

  const ramp = context.createBufferSource()
  ramp.buffer = buffer
  ramp.loop = true
  ramp.loopStart = toSeconds(RAMP_FRAMES + HOLD_FRAMES / 2)
  ramp.loopEnd = buffer.duration
  return ramp
}
