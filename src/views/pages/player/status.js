import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Text } from '@components/text'
import { selectIsPreparing, selectPlayback } from '@core/playback'
import { formatPosition } from '@rules/time'
import { sizes } from '@styles'

function selectStatus (state) {
  const { pendingStamp, isBuffering } = selectPlayback(state)
  if (pendingStamp) return ['Loading', pendingStamp.label, `at ${formatPosition(pendingStamp.timestampMs)}…`].filter(Boolean).join(' ')
  if (selectIsPreparing(state)) return 'Preparing…'
  return isBuffering ? 'Buffering…' : ''
}

/** What the player is waiting for, in the place of the song's length. */
export function Status ({ durationMs }) {
  const status = useSelector(selectStatus)

  return (
    <View style={styles.status}>
      <View role='status' aria-live='polite' testID='player-status' style={styles.live}>
        {Boolean(status) && <Text variant='tag' tone='accent' numberOfLines={2} maxFontSizeMultiplier={sizes.barTextScale} style={styles.words}>{status}</Text>}
      </View>
      {!status && <Text testID='duration' variant='time' tone='secondary'>{formatPosition(durationMs)}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  live: { flexShrink: 1 },
  words: { textAlign: 'right' }
})
