import { useRef } from 'react'
import { useTapGuard } from '@components/touchable'
import { songMsAt } from './time-axis'

/** Responder props that report the moment under the finger as it moves, and seek once when it lifts. */
export function useScrubbing ({ axis, onScrub, onSeek }) {
  const admits = useTapGuard('scrub')
  const leftEdge = useRef(0)
  const msUnder = ({ nativeEvent }) => songMsAt(nativeEvent.pageX - leftEdge.current, axis)

  return {
    onStartShouldSetResponder: admits,
    onResponderTerminationRequest: () => false,
    onResponderGrant (event) {
      // Android reports locationX against whichever view the finger has moved over since.
      leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX
      onScrub(msUnder(event))
      // Keeps Android's scroll view from taking the gesture.
      return true
    },
    onResponderMove: event => onScrub(msUnder(event)),
    onResponderRelease (event) {
      onSeek(msUnder(event))
      onScrub(null)
    },
    onResponderTerminate: () => onScrub(null)
  }
}
