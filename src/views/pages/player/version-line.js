import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { playbackActions, selectPlayback } from '@core/playback'
import { selectSong } from '@core/projects'
import { toOwnMs, toSongMs } from '@rules/song-time'
import { versionOrLatest } from '@rules/songs'
import { formatDate } from '@rules/time'
import { describeEdit, formatLength } from '@rules/words'
import { sizes, space } from '@styles'

/** Against the oldest version that is left, since the one that song time counts from may have been deleted. */
const shiftMsOf = (version, [oldest]) => Math.abs(toOwnMs(version, toSongMs(oldest, 0)))

function LineUpToggle ({ shiftMs }) {
  const dispatch = useDispatch()
  const isLinedUp = useSelector(state => selectPlayback(state).isLinedUp)
  if (isLinedUp && shiftMs === 0) return null

  return (
    <Touchable
      meaning='line up or not'
      accessibilityHint={isLinedUp ? 'Plays the versions as delivered' : 'Lines the versions up'}
      testID='line-up'
      onPress={() => dispatch(playbackActions.toggleLineUp())}
      style={styles.toggle}
    >
      <Text variant={isLinedUp ? 'caption' : 'tag'} tone='accent' style={styles.toggleWords}>
        {isLinedUp ? `Lined up by ${formatLength(shiftMs)}` : 'As delivered'}
      </Text>
    </Touchable>
  )
}

/** Names the audible version, and says how it is lined up. It is equally high for all of a song's versions. */
export function VersionLine ({ songId }) {
  const versions = useSelector(state => selectSong(state, songId)?.versions)
  const versionId = useSelector(state => selectPlayback(state).versionId)
  const version = versionOrLatest(versions, { versionId })
  const edit = describeEdit(version)
  const isTall = versions.some(each => shiftMsOf(each, versions) > 0 || describeEdit(each))

  return (
    <View testID='audible-version' style={[styles.line, isTall ? styles.tall : styles.low]}>
      <View accessible style={styles.words}>
        <Text variant='caption' tone='secondary' numberOfLines={isTall && !edit ? 2 : 1}>
          {[version.name, formatDate(version.createdAt)].filter(Boolean).join(' · ')}
        </Text>
        {edit && <Text variant='caption' tone='changes' numberOfLines={1}>{edit}</Text>}
      </View>
      {isTall && <LineUpToggle shiftMs={shiftMsOf(version, versions)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  low: { paddingVertical: space.xs },
  tall: { height: sizes.touch },
  words: { flex: 1 },
  toggle: { maxWidth: '33%' },
  toggleWords: { textAlign: 'right' }
})
