import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { selectPreparation, selectWait } from '@components/playback-wait'
import { Text } from '@components/text'
import { selectPlayback } from '@core/playback'
import { formatPosition } from '@rules/time'

const selectRationing = state => selectPlayback(state).isRationed ? 'Slow network. Pause to load all.' : null

/** What the player is waiting for, in the place of the song's length. */
export function Status ({ durationMs }) {
  const status = useSelector(state => selectWait(state) ?? selectPreparation(state) ?? selectRationing(state))

  return (
    <View style={styles.status}>
      <View role='status' aria-live='polite' testID='player-status' style={styles.live}>
        {status && <Text variant='tag' tone='accent' numberOfLines={2} style={styles.words}>{status}</Text>}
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
