import { inJobSlot, MAX_JOBS } from '../../server/audio/ffmpeg.js'

/** Takes every job slot, so that renditions stay `preparing` until the returned function is called. */
export function holdEncoders (t) {
  let release
  const held = new Promise(resolve => { release = resolve })
  for (let slot = 0; slot < MAX_JOBS; slot++) inJobSlot(() => held)
  t.after(release)
  return release
}
