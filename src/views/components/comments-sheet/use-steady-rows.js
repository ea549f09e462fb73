import { useMemo, useState } from 'react'

const NONE = new Set()

const keysOf = rows => new Set(rows.map(row => row.key))

/** Of the waiting rows, those whose place is on screen with rows below it. The list makes up for the rest by scrolling. */
function stillInTheWay (rows, waiting, view) {
  if (waiting.size === 0 || view.keys.length === 0) return NONE
  const indexOf = key => rows.findIndex(row => row.key === key)
  const inSight = rows.slice(view.isAtTop ? 0 : indexOf(view.keys[0]), Math.max(0, indexOf(view.keys.at(-1))))
  const held = keysOf(inSight.filter(row => waiting.has(row.key)))
  return held.size === 0 ? NONE : held
}

/**
 * Holds back other people's comments for as long as showing them would push rows that are being read.
 * @param {{ keys: string[], isAtTop: boolean }} view the rows on screen
 * @returns `shown` and `held` rows, and `release()` to show them all
 */
export function useSteadyRows (rows, view) {
  const [state, setState] = useState({ rows, view, held: NONE })

  if (state.rows !== rows || (state.view !== view && state.held !== NONE)) {
    const known = keysOf(state.rows)
    const added = rows.filter(row => !known.has(row.key))
    const waiting = new Set([...state.held, ...keysOf(added)])
    // One's own comment moves the list anyway.
    setState({ rows, view, held: added.some(row => row.id === null) ? NONE : stillInTheWay(rows, waiting, view) })
  }

  const { shown, held } = useMemo(() => ({
    shown: state.held === NONE ? state.rows : state.rows.filter(row => !state.held.has(row.key)),
    held: state.held === NONE ? [] : state.rows.filter(row => state.held.has(row.key))
  }), [state.rows, state.held])

  return { shown, held, release: () => setState({ ...state, held: NONE }) }
}
