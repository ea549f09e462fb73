/** Every rendition is cut at this rate, and the audio context must run at it. */
export const SAMPLE_RATE = 48000

export const toFrames = ms => Math.round(ms * SAMPLE_RATE / 1000)

export const toMs = frames => Math.floor(frames * 1000 / SAMPLE_RATE)

export const toSeconds = frames => frames / SAMPLE_RATE

/** The next frame that the context will render. */
export const currentFrame = context => Math.round(context.currentTime * SAMPLE_RATE)

/** The audio thread renders this many at a time, and the clock moves on when it has. */
export const BLOCK_FRAMES = 128

/** Every change of gain is a straight line this long. */
export const RAMP_FRAMES = toFrames(10)

/** Stereo, in 32-bit floats. */
export const decodedBytes = frames => frames * 2 * Float32Array.BYTES_PER_ELEMENT
