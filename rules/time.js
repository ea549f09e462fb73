import dayjs from 'dayjs'
import duration from 'dayjs/plugin/duration.js'
import relativeTime from 'dayjs/plugin/relativeTime.js'

dayjs.extend(duration)
dayjs.extend(relativeTime)

/** A place in a song, rounded down as a clock shows it: "2:14", or "1:00:00" from an hour on. */
export function formatPosition (ms) {
  const position = dayjs.duration(ms)
  return position.format(position.asHours() >= 1 ? 'H:mm:ss' : 'm:ss')
}

/** "B · 2:14", or the position alone for a stamp that names no version. */
export const formatStamp = (label, ms) => [label, formatPosition(ms)].filter(Boolean).join(' · ')

/** The backend's times can be ahead of a slow phone clock; they still read as past. */
export const formatAgo = time => dayjs().diff(time, 'minute') < 1 ? 'just now' : dayjs(time).fromNow()

export const formatDate = time => dayjs(time).format('D MMM YYYY')

export const formatDateTime = time => dayjs(time).format('D MMM YYYY, HH:mm')
