import { xOf } from '@components/waveform'
import { stampSongMs } from '@rules/song-time'
import { sizes, space } from '@styles'

// A marker at either end keeps its whole touch target on screen, using the page's margin.
const EDGE = sizes.touch / 2 - space.lg

/**
 * Groups threads, given in the order of the music, into markers whose touch targets never overlap.
 * A marker stands at its first thread.
 * @returns {{ x: number, threads: object[] }[]}
 */
export function mergeMarkers (threads, song, axis) {
  const markers = []

  for (const thread of threads) {
    const x = Math.max(EDGE, Math.min(xOf(stampSongMs(song, thread), axis), axis.width - EDGE))
    const last = markers.at(-1)
    if (last && x - last.x < sizes.touch) last.threads.push(thread)
    else markers.push({ x, threads: [thread] })
  }
  return markers
}

/** The thread that a tap on the marker goes to: taps step through a merged marker's threads, round and round. */
export function targetOf ({ threads }, pinnedKey) {
  const pinnedIndex = threads.findIndex(({ key }) => key === pinnedKey)
  return threads[(pinnedIndex + 1) % threads.length]
}
