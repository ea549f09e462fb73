import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { commentsActions, selectComment, selectHasList, selectLoadError, selectSheet } from '@core/comments'

// A thread's replies follow it, and what a reply answers lies above it.
const [TOP, MIDDLE] = [0, 0.5]

/** Scrolls to the comment that the sheet is asked to show, lifting a filter that hides it. Returns the list's `onLoad`. */
export function useReveal (list, { songId, filter, rows }) {
  const dispatch = useDispatch()
  const [isLaidOut, setIsLaidOut] = useState(false)
  const atKey = useSelector(state => selectComment(state, selectSheet(state).atKey)?.key)
  const awaitsList = useSelector(state => !selectHasList(state, songId) && !selectLoadError(state, songId))

  useEffect(() => {
    if (!atKey || awaitsList) return
    const index = rows.findIndex(row => row.key === atKey)
    if (index < 0 && filter !== 'all') dispatch(commentsActions.filterChosen({ filter: 'all' }))
    if (index < 0 || !isLaidOut) return
    // On the way of an animated scroll, rows are measured and the place that it aims for moves.
    list.current.scrollToIndex({ index, animated: false, viewPosition: rows[index].threadKey === atKey ? TOP : MIDDLE })
    dispatch(commentsActions.scrolledTo())
  }, [dispatch, list, filter, rows, atKey, awaitsList, isLaidOut])

  return () => setIsLaidOut(true)
}
