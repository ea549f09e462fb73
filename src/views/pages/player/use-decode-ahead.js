import { useEffect } from 'react'
import { useDispatch } from 'react-redux'
import { targetOf } from '@components/comment-markers'
import { playbackActions } from '@core/playback'

const shown = stamps => playbackActions.stampsShown({ place: 'player', stamps })

const stampOf = (thread, isStep = false) => thread && { versionId: thread.versionId, timestampMs: thread.timestampMs, isStep }

/** Tells playback which moments one tap can reach, the likeliest first, so that they sound at once. */
export function useDecodeAhead (markers, pinned) {
  const dispatch = useDispatch()

  useEffect(() => {
    const targets = markers.map(marker => targetOf(marker, pinned?.thread.key)).filter(thread => thread !== pinned?.thread)
    const nearby = [stampOf(pinned?.next, true), stampOf(pinned?.thread), stampOf(pinned?.previous, true)]
    dispatch(shown([...nearby, ...targets.map(thread => stampOf(thread))].filter(Boolean)))
  }, [dispatch, markers, pinned])

  useEffect(() => () => { dispatch(shown([])) }, [dispatch])
}
