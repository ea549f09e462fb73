import { xOf } from './time-axis'

export const BAR_WIDTH = 2
const BAR_PITCH = 3
// Silence inside a version still shows as a line, unlike the time after its end.
const THINNEST = 1

/**
 * An SVG path of upright bars for one version on the song's axis. Full scale is the full height,
 * whatever the version's own loudest peak, so that a quieter version looks quieter.
 */
export function waveformPath ({ waveformPeaks: peaks, durationMs }, axis, height) {
  const length = xOf(durationMs, axis)
  const peakAt = x => x * peaks.length / length
  const bars = []

  for (let x = 0; x < length; x += BAR_PITCH) {
    const loudest = Math.max(0, ...peaks.slice(Math.floor(peakAt(x)), Math.ceil(peakAt(x + BAR_PITCH))))
    const bar = Math.max(THINNEST, Math.min(loudest, 1) * height)
    bars.push(`M${x + BAR_WIDTH / 2} ${((height - bar) / 2).toFixed(1)}v${bar.toFixed(1)}`)
  }
  return bars.join('')
}
