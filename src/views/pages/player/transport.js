import { mdiSkipNext, mdiSkipPrevious } from '@mdi/js'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { IconButton } from '@components/icon-button'
import { PlayButton } from '@components/play-button'
import { playbackActions, selectPlayback } from '@core/playback'
import { sizes, space } from '@styles'

const LARGE_PLAY_BUTTON = 68

export function Transport ({ isAlbum }) {
  const dispatch = useDispatch()
  const hasPrevious = useSelector(state => selectPlayback(state).hasPrevious)
  const hasNext = useSelector(state => selectPlayback(state).hasNext)
  const isTall = useWindowDimensions().height >= sizes.tallScreen

  return (
    <View style={[styles.transport, isTall && styles.roomy]}>
      {isAlbum && (
        <IconButton
          icon={mdiSkipPrevious}
          label='Previous song'
          testID='previous-song'
          disabled={!hasPrevious}
          onPress={() => dispatch(playbackActions.previousSong())}
        />
      )}
      <PlayButton size={isTall ? LARGE_PLAY_BUTTON : sizes.touch} />
      {isAlbum && (
        <IconButton
          icon={mdiSkipNext}
          label='Next song'
          testID='next-song'
          disabled={!hasNext}
          onPress={() => dispatch(playbackActions.nextSong())}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xxl, paddingVertical: space.sm },
  roomy: { paddingVertical: space.lg }
})
