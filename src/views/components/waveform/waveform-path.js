import { songExtentMs } from '@rules/song-time'
import { xOf } from './time-axis'

export const BAR_WIDTH = 2
const BAR_PITCH = 3
// Silence inside a version still shows as a line, unlike the time after its end.
const THINNEST = 1

/**
 * An SVG path of upright bars for one version on the song's axis. Full scale is the full height,
 * whatever the version's own loudest peak, so that a quieter version looks quieter.
 */
export function waveformPath (version, axis, height) {
  const peaks = version.waveformPeaks
  const { fromMs, toMs } = songExtentMs([version])
  const [start, end] = [xOf(fromMs, axis), xOf(toMs, axis)]
  const peakAt = x => Math.max(0, x - start) * peaks.length / (end - start)
  const bars = []

  // Every version's bars stand on one grid, so a switch changes only their heights.
  for (let x = Math.round(start / BAR_PITCH) * BAR_PITCH; x < end; x += BAR_PITCH) {
    const loudest = Math.max(0, ...peaks.slice(Math.floor(peakAt(x)), Math.ceil(peakAt(x + BAR_PITCH))))
    const bar = Math.max(THINNEST, Math.min(loudest, 1) * height)
    bars.push(`M${x + BAR_WIDTH / 2} ${((height - bar) / 2).toFixed(1)}v${bar.toFixed(1)}`)
  }
  return bars.join('')
}
