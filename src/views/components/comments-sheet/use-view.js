import { useCallback, useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { commentsActions } from '@core/comments'

const NOTHING_IN_VIEW = { keys: [], isAtTop: true }

/** The rows on screen, which playback is told of so that it can decode their moments ahead. */
export function useView () {
  const dispatch = useDispatch()
  const [view, setView] = useState(NOTHING_IN_VIEW)

  useEffect(() => {
    dispatch(commentsActions.rowsShown({ keys: view.keys }))
  }, [dispatch, view])
  useEffect(() => () => {
    dispatch(commentsActions.rowsShown({ keys: [] }))
  }, [dispatch])

  const noteView = useCallback(({ viewableItems }) => {
    setView({ keys: viewableItems.map(({ key }) => key), isAtTop: viewableItems[0]?.index === 0 })
  }, [])
  return [view, noteView]
}
