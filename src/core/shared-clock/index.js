export { PLAYBACK_RATE, toFrames } from './frames.js'
export { createSharedClock } from './shared-clock.js'
export { IDLE } from './status.js'
