import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { selectStampedThreads } from '@core/comments'
import { selectPlayback } from '@core/playback'

/** The song's stamped threads, and the pinned one with its neighbours. */
export function useStamps (songId) {
  const threads = useSelector(state => selectStampedThreads(state, songId))
  const pinnedKey = useSelector(state => selectPlayback(state).pinned?.commentKey)

  const pinned = useMemo(() => {
    const index = threads.findIndex(({ key }) => key === pinnedKey)
    return index < 0 ? null : { thread: threads[index], previous: threads[index - 1], next: threads[index + 1] }
  }, [threads, pinnedKey])

  return { threads, pinned }
}
