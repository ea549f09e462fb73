import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useAnnouncement } from '@components/announcement'
import { selectHindrance } from '@components/playback-wait'
import { Text } from '@components/text'
import { formatPosition } from '@rules/time'

/** What the player is waiting for, in the place of the song's length. */
export function Status ({ durationMs }) {
  const status = useSelector(selectHindrance)
  useAnnouncement(status)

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
