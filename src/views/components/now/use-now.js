import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectIsForeground } from '@core/backend'

const TICK_MS = 15_000

/** Draws a component again as time passes, so that words such as "just now" stay true, and at the time `dueAt`. */
export function useNow (dueAt) {
  const isForeground = useSelector(selectIsForeground)
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    if (!isForeground) return
    const dueMs = Date.parse(dueAt)
    const nextMs = Math.min(now + TICK_MS, dueMs > now ? dueMs : Infinity)
    const timer = setInterval(() => setNow(Date.now()), nextMs - Date.now())
    return () => clearInterval(timer)
  }, [isForeground, now, dueAt])

  return now
}
