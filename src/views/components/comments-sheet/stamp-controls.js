import { mdiClockOutline } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Button } from '@components/button'
import { StampChip } from '@components/stamp-chip'
import { commentsActions } from '@core/comments'
import { selectPlayback } from '@core/playback'
import { formatStamp } from '@rules/time'
import { sizes } from '@styles'

const SECOND_MS = 1000

/** The draft's stamp. Using any of these controls stops it following the sound. */
export function StampControls ({ songId, stamp }) {
  const dispatch = useDispatch()
  const isInPlayer = useSelector(state => selectPlayback(state).songId === songId)
  const nudge = byMs => () => dispatch(commentsActions.nudgeStamp({ byMs }))

  return (
    <View style={styles.controls}>
      {stamp && (
        <>
          <StampChip
            label={stamp.versionLabel}
            timestampMs={stamp.timestampMs}
            aria-label={`Hear your timestamp, ${formatStamp(stamp.versionLabel, stamp.timestampMs)}`}
            testID='draft-stamp'
            onPress={() => dispatch(commentsActions.hearStamp())}
            removeTestID='remove-stamp'
            onRemove={() => dispatch(commentsActions.stampSet({ stamp: null }))}
          />
          <Button kind='quiet' label='−1 s' aria-label='One second earlier' testID='nudge-earlier' onPress={nudge(-SECOND_MS)} />
          <Button kind='quiet' label='+1 s' aria-label='One second later' testID='nudge-later' onPress={nudge(SECOND_MS)} />
        </>
      )}
      <Button
        kind='quiet'
        label={stamp ? 'Use now' : 'Add a timestamp'}
        icon={stamp ? undefined : mdiClockOutline}
        disabled={!isInPlayer}
        testID='use-now'
        onPress={() => dispatch(commentsActions.stampNow())}
        style={styles.now}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // Its words break before it takes a line of its own from the comments.
  now: { flexGrow: 1, flexBasis: sizes.touch, justifyContent: 'flex-start', paddingRight: 0 }
})
