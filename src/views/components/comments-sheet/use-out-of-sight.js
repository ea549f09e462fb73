import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { commentsActions, selectUnseenRows } from '@core/comments'

/**
 * The new comments that have arrived where they cannot be seen: outside the rows in view, or outside the list's `rows`.
 * Also returns the callback through which the list reports the rows that can be read.
 */
export function useOutOfSight (rows) {
  const dispatch = useDispatch()
  const unseen = useSelector(selectUnseenRows)
  // A row that has only just come may yet turn out to be in view.
  const [passedOver, setPassedOver] = useState(() => new Set())

  function noteReadable ({ viewableItems }) {
    if (unseen.length === 0) return
    dispatch(commentsActions.rowsSeen({ keys: viewableItems.map(({ key }) => key) }))
    setPassedOver(new Set(unseen.map(({ key }) => key)))
  }

  return [unseen.filter(row => passedOver.has(row.key) || !rows.includes(row)), noteReadable]
}
