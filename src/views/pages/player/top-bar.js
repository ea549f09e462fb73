import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Button } from '@components/button'
import { ProfileTabs } from '@components/profile-tabs'
import { playbackActions, selectPlayback } from '@core/playback'
import { formatStamp } from '@rules/time'
import { sizes, space } from '@styles'

/** The profile picker, which marks the profile that is heard, and the way back from a jump. */
export function TopBar () {
  const dispatch = useDispatch()
  const profile = useSelector(state => selectPlayback(state).profile)
  const backTo = useSelector(state => selectPlayback(state).backTo)

  return (
    <View style={styles.bar}>
      <ProfileTabs
        label='Profile'
        testIDPrefix='profile-'
        value={profile}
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
  bar: { flexDirection: 'row', paddingLeft: space.lg, paddingRight: space.sm },
  // The link's room is kept while it is absent, so that its arrival moves nothing.
  back: { flex: 1, height: sizes.touch, alignItems: 'flex-end', justifyContent: 'center' }
})
