import { useCallback, useMemo } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { commentsActions, selectStampedThreads } from '@core/comments'
import { selectPlayback } from '@core/playback'

/** The song's stamped threads, the pinned one with its neighbours, and the way to go to any of them. */
export function useStamps (songId) {
  const dispatch = useDispatch()
  const threads = useSelector(state => selectStampedThreads(state, songId))
  const pinnedKey = useSelector(state => selectPlayback(state).pinned?.commentKey)
  const goTo = useCallback(({ key }) => dispatch(commentsActions.goTo({ key })), [dispatch])

  const pinned = useMemo(() => {
    const index = threads.findIndex(({ key }) => key === pinnedKey)
    return index < 0 ? null : { thread: threads[index], previous: threads[index - 1], next: threads[index + 1] }
  }, [threads, pinnedKey])

  return { threads, pinned, goTo }
}
