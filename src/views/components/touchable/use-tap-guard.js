import { useLayoutEffect, useRef } from 'react'
import { sizes } from '@styles'

const DOUBLE_TAP_MS = 400
const SAME_PLACE = sizes.touch / 2

let lastTap = null

/** Timed by the event and not by the clock, since drawing what the first tap opened can hold up the second. */
function readTap ({ pageX, pageY, timestamp, timeStamp } = {}) {
  // A key or a screen reader presses at no place. A browser's click spells its time differently from a touch.
  return pageX || pageY ? { x: pageX, y: pageY, at: timestamp ?? timeStamp } : null
}

const repeats = (first, second) =>
  second.at - first.at < DOUBLE_TAP_MS && Math.hypot(second.x - first.x, second.y - first.y) <= SAME_PLACE

function hasChangedSince (tap, control) {
  const meansTheSame = Boolean(control.meaning) && control.meaning === tap.control.meaning
  return !meansTheSame && (control.cameAfter === tap.at || tap.control.isGone)
}

/**
 * Keeps the second half of a double tap from a control that came, was uncovered or changed its `meaning` after the first.
 * @param {string} [meaning] What a tap does here. Controls that mean the same, as every Back does, count as one.
 * @returns {(event: object) => boolean} Says whether the control may act on this press.
 */
export function useTapGuard (meaning) {
  const control = useRef(null)

  useLayoutEffect(() => {
    const shown = { meaning, cameAfter: lastTap?.at, isGone: false }
    control.current = shown
    return () => { shown.isGone = true }
  }, [meaning])

  return event => {
    const tap = readTap(event?.nativeEvent)
    if (tap && lastTap && repeats(lastTap, tap) && hasChangedSince(lastTap, control.current)) return false
    lastTap = tap && { ...tap, control: control.current }
    return true
  }
}
