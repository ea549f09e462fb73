import { URGENCY } from '../../rules/media.js'
import { inTurn, MAX_JOBS } from '../../server/audio/ffmpeg.js'

/**
 * Takes every job slot and every spare one, so that nothing is prepared until the returned function is called.
 * With a number, that function gives back only so many.
 */
export function holdEncoders (t) {
  const releases = []
  for (let slot = 0; slot < 2 * MAX_JOBS; slot++) {
    const held = new Promise(resolve => releases.push(resolve))
    inTurn({ requester: Symbol('holder'), urgency: URGENCY.waiting }, () => held)
  }
  const release = (count = releases.length) => releases.splice(0, count).forEach(resolve => resolve())
  t.after(() => release())
  return release
}
