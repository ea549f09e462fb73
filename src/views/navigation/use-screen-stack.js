import { useMemo, useState } from 'react'
import { createPath } from 'react-router-native'

let screensOpened = 0

const toLocation = (to, state) => ({ search: '', hash: '', ...to, state, key: String(++screensOpened) })

/** A screen is in the stack once, so a double tap opens it once. */
function withOnTop (stack, location) {
  const open = stack.find(other => other.pathname === location.pathname)
  return [...stack.filter(other => other !== open), open ?? location]
}

/**
 * The open screens' locations, Projects first, and the router's `navigator` that changes them. The router's own
 * memory history does not show its entries, and they are needed to keep earlier screens mounted.
 */
export function useScreenStack () {
  const [stack, setStack] = useState(() => [toLocation({ pathname: '/' })])

  const navigator = useMemo(() => ({
    createHref: createPath,
    push: (to, state) => setStack(stack => withOnTop(stack, toLocation(to, state))),
    replace: (to, state) => setStack(stack => withOnTop(stack.slice(0, -1), toLocation(to, state))),
    go: steps => setStack(stack => stack.slice(0, Math.max(1, stack.length + steps))),
    close: locations => setStack(stack => stack.filter(location => !locations.includes(location)))
  }), [])

  return { stack, navigator }
}
