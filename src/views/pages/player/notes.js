import { ScrollView, StyleSheet, View } from 'react-native'
import { PinnedComment } from '@components/pinned-comment'
import { PlaybackProblems } from '@components/playback-problems'
import { Text } from '@components/text'
import { space, textScale, withTextSize } from '@styles'
import { useStamps } from './use-stamps'

const LEAST_HEIGHT = 76

/** The room under the waveform, for problems and the pinned comment. What it holds never changes its size. */
export function Notes ({ songId }) {
  const { threads, pinned } = useStamps(songId)

  return (
    <View style={styles.room}>
      <ScrollView nestedScrollEnabled tabIndex={0} alwaysBounceVertical={false} style={StyleSheet.absoluteFill}>
        <PlaybackProblems />
        {pinned && <PinnedComment {...pinned} />}
        {!pinned && threads.length > 0 && (
          <Text variant='caption' tone='secondary' maxFontSizeMultiplier={textScale.bar} style={styles.hint}>Tap a marker to go to its comment.</Text>
        )}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, height: withTextSize(LEAST_HEIGHT, textScale.control) },
  problem: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.xs },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: withTextSize(160) },
  hint: { padding: space.lg, textAlign: 'center' }
})
