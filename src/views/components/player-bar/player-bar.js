import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { PlayButton } from '@components/play-button'
import { selectWait } from '@components/playback-wait'
import { PositionReadout } from '@components/position-readout'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { xOf } from '@components/waveform'
import { selectCurrentSong, selectPlayback, selectSongPositionMs } from '@core/playback'
import { selectProject } from '@core/projects'
import { songExtentMs } from '@rules/song-time'
import { colors, sizes, space, textScale } from '@styles'

const PROGRESS_STEPS = 400
const PROGRESS_HEIGHT = 3
const lettering = { numberOfLines: 1, maxFontSizeMultiplier: textScale.bar }

function Progress ({ song }) {
  const axis = { width: PROGRESS_STEPS, ...songExtentMs(song.versions) }
  const progress = useSelector(state => Math.round(xOf(selectSongPositionMs(state), axis)) / PROGRESS_STEPS)

  return (
    <View style={styles.track}>
      <View style={[styles.played, { transform: [{ scaleX: progress }] }]} />
    </View>
  )
}

function NowPlaying ({ song }) {
  const navigate = useNavigate()
  const { mode, versionId, error } = useSelector(selectPlayback)
  const wait = useSelector(selectWait)
  const projectTitle = useSelector(state => selectProject(state, song.projectId)?.title)

  const isSeam = mode === 'transitions'
  const destination = isSeam ? `/projects/${song.projectId}/transitions` : '/player'
  const version = song.versions.find(({ id }) => id === versionId)
  const source = [isSeam && 'Transitions', version && `Version ${version.label}`, projectTitle !== song.title && projectTitle]
  const detail = error ?? wait ?? source.filter(Boolean).join(' · ')

  return (
    <View role='region' aria-label='Now playing'>
      <Progress song={song} />
      <View style={styles.controls}>
        <Touchable
          accessibilityHint={isSeam ? 'Opens Transitions' : 'Opens the player'}
          testID='player-bar'
          onPress={() => navigate(destination)}
          style={styles.song}
        >
          <Text {...lettering}>{song.title}</Text>
          <Text variant='caption' tone={error ? 'error' : 'secondary'} {...lettering}>{detail}</Text>
        </Touchable>
        <PositionReadout variant='time' tone='secondary' testIDPrefix='bar-' {...lettering} />
        <PlayButton testIDPrefix='bar-' />
      </View>
    </View>
  )
}

/** Sits under a page and keeps it clear of the home bar, also when there is no song to show. */
export function PlayerBar () {
  const insets = useSafeAreaInsets()
  const song = useSelector(selectCurrentSong)

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {song && <NowPlaying song={song} />}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.page },
  track: { height: PROGRESS_HEIGHT, backgroundColor: colors.divider },
  played: { flex: 1, transformOrigin: 'left', backgroundColor: colors.graphic },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingRight: space.lg },
  song: { flex: 1, minHeight: sizes.row, paddingLeft: space.lg }
})
