import { mdiPause, mdiPlay } from '@mdi/js'
import { useDispatch, useSelector } from 'react-redux'
import { IconButton } from '@components/icon-button'
import { playbackActions, selectPlayback } from '@core/playback'

export function PlayButton ({ testIDPrefix = '', ...props }) {
  const dispatch = useDispatch()
  const isPlaying = useSelector(state => selectPlayback(state).isPlaying)

  return (
    <IconButton
      kind='ring'
      icon={isPlaying ? mdiPause : mdiPlay}
      label={isPlaying ? 'Pause' : 'Play'}
      meaning='play or pause'
      testID={`${testIDPrefix}play-pause`}
      onPress={() => dispatch(playbackActions.togglePlay())}
      {...props}
    />
  )
}
