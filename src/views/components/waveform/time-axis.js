import { toOwnMs } from '@rules/song-time'

/**
 * @typedef {object} TimeAxis The whole song laid across a width, in song time, so a switch moves nothing on it.
 * @property {number} width
 * @property {number} fromMs The earliest start of any version.
 * @property {number} toMs The latest end.
 */

export const clampToSong = (songMs, { fromMs, toMs }) => Math.min(Math.max(songMs, fromMs), toMs)

/** What the readout shows at a place on the axis: the version's own time, which waits at zero until it starts. */
export const readoutMs = (version, songMs) => Math.max(0, Math.round(toOwnMs(version, songMs)))

export function xOf (songMs, axis) {
  const { width, fromMs, toMs } = axis
  return toMs > fromMs ? (clampToSong(songMs, axis) - fromMs) * width / (toMs - fromMs) : 0
}

export function songMsAt (x, axis) {
  const { width, fromMs, toMs } = axis
  return width > 0 ? clampToSong(Math.round(fromMs + x / width * (toMs - fromMs)), axis) : fromMs
}
