import { useEffect } from 'react'
import { useDispatch } from 'react-redux'
import { targetOf } from '@components/comment-markers'
import { playbackActions } from '@core/playback'

const shown = stamps => playbackActions.stampsShown({ place: 'player', stamps })

/** Tells playback which moments one tap can reach, the likeliest first, so that they sound at once. */
export function useDecodeAhead (markers, pinned) {
  const dispatch = useDispatch()

  useEffect(() => {
    const targets = markers.map(marker => targetOf(marker, pinned?.thread.key))
    const reachable = new Set([pinned?.next, pinned?.thread, pinned?.previous, ...targets].filter(Boolean))
    dispatch(shown([...reachable].map(({ versionId, timestampMs }) => ({ versionId, timestampMs }))))
  }, [dispatch, markers, pinned])

  useEffect(() => () => { dispatch(shown([])) }, [dispatch])
}
