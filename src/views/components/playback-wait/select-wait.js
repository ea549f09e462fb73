import { selectIsPreparing, selectPlayback } from '@core/playback'
import { formatPosition } from '@rules/time'
import { PROFILE_NAMES } from '@rules/words'

/** The most telling thing that stands between the listener and what they asked for, in words, or null. */
export function selectHindrance (state) {
  const { isOffline, pendingStamp, isTooSlow, profile, pendingProfile, isBuffering, isRationed } = selectPlayback(state)
  if (isOffline) return 'Offline'
  if (pendingStamp) return ['Loading', pendingStamp.label, `at ${formatPosition(pendingStamp.timestampMs)}…`].filter(Boolean).join(' ')
  if (selectIsPreparing(state)) return 'Preparing…'
  if (isTooSlow) return `Network too slow for ${PROFILE_NAMES[profile]}`
  if (isBuffering) return 'Buffering…'
  if (pendingProfile) return `Loading ${PROFILE_NAMES[pendingProfile]}…`
  return isRationed ? 'Slow network. Pause to load all.' : null
}

/** The hindrance, but only while the sound itself waits. */
export function selectWait (state) {
  const { pendingStamp, isBuffering } = selectPlayback(state)
  return pendingStamp || isBuffering ? selectHindrance(state) : null
}
