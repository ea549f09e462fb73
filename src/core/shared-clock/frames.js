import { CHANNELS, PLAYBACK_RATE } from '../../../rules/media.js'

export { PLAYBACK_RATE }

export const toFrames = ms => Math.round(ms * PLAYBACK_RATE / 1000)

export const toExactMs = frames => frames * 1000 / PLAYBACK_RATE

export const toMs = frames => Math.floor(toExactMs(frames))

export const toSeconds = frames => frames / PLAYBACK_RATE

/** The next frame that the context will render. */
export const currentFrame = context => Math.round(context.currentTime * PLAYBACK_RATE)

/** The audio thread renders this many at a time, and the clock moves on when it has. */
export const BLOCK_FRAMES = 128

/** Every change of gain is a straight line this long. */
export const RAMP_FRAMES = toFrames(10)

export const decodedBytes = frames => frames * CHANNELS * Float32Array.BYTES_PER_ELEMENT
