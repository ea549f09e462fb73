import { mdiMinus, mdiPlus } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { IconButton } from '@components/icon-button'
import { Text } from '@components/text'
import { Toggle } from '@components/toggle'
import { SEAM_SECONDS, selectTransitionSettings, transitionsActions } from '@core/transitions'
import { formatLength } from '@rules/words'
import { hairline, sizes, space, withTextSize } from '@styles'

function Seconds ({ label, hint, value, onChange }) {
  const name = label.toLowerCase()

  return (
    <View style={styles.seconds}>
      <View style={styles.words}>
        <Text>{label}</Text>
        <Text variant='caption' tone='secondary'>{hint}</Text>
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon={mdiMinus}
          label={`Shorter ${name}`}
          testID={`${name}-less`}
          disabled={value <= SEAM_SECONDS.min}
          onPress={() => onChange(value - 1)}
        />
        <View aria-live='polite' style={styles.value}>
          <Text variant='clock' testID={`${name}-seconds`}>{`${value} s`}</Text>
        </View>
        <IconButton
          icon={mdiPlus}
          label={`Longer ${name}`}
          testID={`${name}-more`}
          disabled={value >= SEAM_SECONDS.max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  )
}

/** Each song has a gap of its own, though they seldom differ. */
function describeGaps (seams) {
  const gaps = seams.map(({ from }) => from.gapAfterMs)
  const range = new Set([Math.min(...gaps), Math.max(...gaps)])
  return `${[...range].map(formatLength).join(' to ')} of silence between songs`
}

export function SeamSettings ({ seams }) {
  const dispatch = useDispatch()
  const { tailSeconds, headSeconds, gap } = useSelector(selectTransitionSettings)
  const change = setting => value => dispatch(transitionsActions.change({ [setting]: value }))

  return (
    <View style={styles.settings}>
      <Seconds label='Tail' hint='End of each song' value={tailSeconds} onChange={change('tailSeconds')} />
      <Seconds label='Head' hint='Start of the next' value={headSeconds} onChange={change('headSeconds')} />
      <Toggle label='CD gap' hint={describeGaps(seams)} testID='gap' value={gap} onChange={change('gap')} />
    </View>
  )
}

const styles = StyleSheet.create({
  settings: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md, ...hairline.below },
  seconds: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  words: { flexGrow: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: withTextSize(sizes.touch), alignItems: 'center' }
})
