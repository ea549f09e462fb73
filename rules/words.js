import { formatPosition } from './time.js'

export const PROFILE_NAMES = { standard: 'Standard', high: 'High' }

export const TYPE_NAMES = { album: 'Album', single: 'Single' }

/** "1 version", "2 versions". */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`

/** A short length of time: "1.5 s", "0.45 s", or "23 ms" under a tenth of a second. */
export const formatLength = ms => ms < 100 ? `${Math.round(ms)} ms` : `${Math.round(ms / 10) / 100} s`

/** Where a version stops matching the song, in words, or null if it never does. */
export const describeEdit = ({ editFromMs = null }) => editFromMs === null ? null : `Different edit from ${formatPosition(editFromMs)}`
