import { selectIsPreparing, selectPlayback } from '@core/playback'
import { formatPosition } from '@rules/time'

export const selectPreparation = state => selectIsPreparing(state) ? 'Preparing…' : null

/** What the sound is waiting for, in words, or null. */
export function selectWait (state) {
  const { pendingStamp, isBuffering } = selectPlayback(state)
  if (pendingStamp) return ['Loading', pendingStamp.label, `at ${formatPosition(pendingStamp.timestampMs)}…`].filter(Boolean).join(' ')
  return isBuffering ? selectPreparation(state) ?? 'Buffering…' : null
}
