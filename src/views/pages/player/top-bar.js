import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Button } from '@components/button'
import { Tabs } from '@components/tabs'
import { playbackActions, selectPlayback } from '@core/playback'
import { formatStamp } from '@rules/time'
import { sizes, space, withTextSize } from '@styles'

const PROFILES = [
  { value: 'standard', label: 'Standard', testID: 'profile-standard' },
  { value: 'high', label: 'High', testID: 'profile-high' }
]
const BACK_LINK_WIDTH = 124

/** The profile picker, and the way back from a jump. */
export function TopBar () {
  const dispatch = useDispatch()
  const pickedProfile = useSelector(state => selectPlayback(state).pickedProfile)
  const backTo = useSelector(state => selectPlayback(state).backTo)

  return (
    <View style={styles.bar}>
      <Tabs
        role='radio'
        label='Profile'
        options={PROFILES}
        value={pickedProfile}
        onChange={profile => dispatch(playbackActions.chooseProfile({ profile }))}
      />
      <View style={styles.back}>
        {backTo && (
          <Button
            kind='link'
            label={`Back to ${formatStamp(backTo.label, backTo.positionMs)}`}
            testID='go-back'
            onPress={() => dispatch(playbackActions.goBack())}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: space.lg, paddingRight: space.sm },
  // The link's room is kept while it is absent, so that its arrival moves nothing.
  back: { flexGrow: 1, flexBasis: withTextSize(BACK_LINK_WIDTH), height: sizes.touch, alignItems: 'flex-end' }
})
