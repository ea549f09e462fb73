import { useRef } from 'react'

// A browser reports the press some time after the release, and not at all if the finger slid away.
const PRESS_FOLLOWS_RELEASE_MS = 1000
// A finger that slid out and back in would otherwise land twice.
const WHOLE_SCREEN = 2000

/**
 * Pressable props that call `act` once for each activation: when a finger or key goes down, or on
 * a press that nothing went down for, which is how a screen reader activates a control.
 */
export function useTouchDown (act) {
  const answeredUntil = useRef(0)

  return {
    delayPressIn: 0,
    pressRetentionOffset: WHOLE_SCREEN,
    onPressIn (event) {
      answeredUntil.current = Infinity
      act(event)
    },
    onPressOut () {
      answeredUntil.current = Math.min(answeredUntil.current, Date.now() + PRESS_FOLLOWS_RELEASE_MS)
    },
    onPress (event) {
      if (Date.now() > answeredUntil.current) act(event)
      answeredUntil.current = 0
    }
  }
}
