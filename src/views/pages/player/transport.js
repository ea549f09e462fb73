import { mdiSkipNext, mdiSkipPrevious } from '@mdi/js'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { IconButton } from '@components/icon-button'
import { PlayButton } from '@components/play-button'
import { playbackActions, selectPlayback } from '@core/playback'
import { sizes, space } from '@styles'

const LARGE_PLAY_BUTTON = 68

const SKIPS = {
  previous: { icon: mdiSkipPrevious, label: 'Previous song', isPossible: 'hasPrevious', action: playbackActions.previousSong },
  next: { icon: mdiSkipNext, label: 'Next song', isPossible: 'hasNext', action: playbackActions.nextSong }
}

function SkipButton ({ to }) {
  const dispatch = useDispatch()
  const { icon, label, isPossible, action } = SKIPS[to]
  const disabled = useSelector(state => !selectPlayback(state)[isPossible])
  return <IconButton icon={icon} label={label} testID={`${to}-song`} disabled={disabled} onPress={() => dispatch(action())} />
}

export function Transport ({ isAlbum }) {
  const isTall = useWindowDimensions().height >= sizes.tallScreen

  return (
    <View style={[styles.transport, isTall && styles.roomy]}>
      {isAlbum && <SkipButton to='previous' />}
      <PlayButton size={isTall ? LARGE_PLAY_BUTTON : sizes.touch} />
      {isAlbum && <SkipButton to='next' />}
    </View>
  )
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xxl, paddingVertical: space.xs },
  roomy: { paddingVertical: space.lg }
})
