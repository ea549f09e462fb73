import { useEffect, useState } from 'react'
import { useSelector, useStore } from 'react-redux'
import { selectPlayback, selectSongPositionMs } from '@core/playback'
import { formatPosition } from '@rules/time'
import { clampToSong, readoutMs } from './time-axis'

const STEP_MS = 5000
const LONGEST_TICK_MS = 2000
const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1, Home: -Infinity, End: Infinity }
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** The position after the last pause or jump. A screen reader would read out every change of a ticking one. */
function useSettledPosition () {
  const store = useStore()
  const [settledMs, setSettledMs] = useState(() => selectSongPositionMs(store.getState()))

  useEffect(() => {
    let previousMs = selectSongPositionMs(store.getState())
    return store.subscribe(() => {
      const state = store.getState()
      const positionMs = selectSongPositionMs(state)
      const isTick = selectPlayback(state).isPlaying && positionMs >= previousMs && positionMs - previousMs < LONGEST_TICK_MS
      if (!isTick) setSettledMs(positionMs)
      previousMs = positionMs
    })
  }, [store])

  return settledMs
}

/** Props that make the waveform a slider for screen readers and the keyboard. */
export function useAdjustable ({ version, axis, onSeek }) {
  const store = useStore()
  const settledMs = useSettledPosition()
  const isPlaying = useSelector(state => selectPlayback(state).isPlaying)
  const place = `${formatPosition(readoutMs(version, settledMs))} of ${formatPosition(readoutMs(version, axis.toMs))}`

  const step = name => onSeek(clampToSong(selectSongPositionMs(store.getState()) + STEPS[name] * STEP_MS, axis))

  return {
    accessible: true,
    // Not role 'slider': on iOS that gives no adjusting gesture, and it would override this.
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': 'Position',
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(axis.toMs - axis.fromMs),
    'aria-valuenow': Math.round(clampToSong(settledMs, axis) - axis.fromMs),
    'aria-valuetext': isPlaying ? `Playing from ${place}` : place,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName),
    onKeyDown (event) {
      if (!(event.key in STEPS)) return
      event.preventDefault()
      step(event.key)
    }
  }
}
