import { mdiFingerprint, mdiWaveform } from '@mdi/js'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Icon } from '@components/icon'
import { useList } from '@components/refreshing-list'
import { Text } from '@components/text'
import { accountActions, selectAccountStatus, selectSignInState } from '@core/account'
import { lists } from '@core/lists'
import { Page } from '@layouts/page'
import { space } from '@styles'

import { PasswordForm } from './password-form'

const MARK_SIZE = 64

/** Asks once by itself. The password form stays below it as the way back. */
function UnlockButton ({ disabled }) {
  const dispatch = useDispatch()
  const unlock = () => dispatch(accountActions.unlockRequested())

  useEffect(() => { dispatch(accountActions.unlockRequested()) }, [dispatch])

  return (
    <>
      <Button label='Unlock' icon={mdiFingerprint} testID='unlock' disabled={disabled} onPress={unlock} />
      <Text variant='label' tone='secondary'>Or sign in with your password:</Text>
    </>
  )
}

export function SignInPage () {
  const dispatch = useDispatch()
  const isLocked = useSelector(selectAccountStatus) === 'locked'
  const { isBusy, message } = useSelector(selectSignInState)
  const providerName = useList(lists.provider)?.name

  return (
    <Page title='Mix Review' testID='page-sign-in' scroll>
      <View style={styles.welcome}>
        <Icon path={mdiWaveform} size={MARK_SIZE} tone='graphic' />
        <Text tone='secondary' style={styles.purpose}>Compare mixes, and leave each note at its moment.</Text>
      </View>
      {isLocked && <UnlockButton disabled={isBusy} />}
      <PasswordForm isBusy={isBusy} message={message} onSubmit={fields => dispatch(accountActions.signInRequested(fields))} />
      {Boolean(providerName) && (
        <Button
          label={`Continue with ${providerName}`}
          testID='provider-sign-in'
          disabled={isBusy}
          onPress={() => dispatch(accountActions.providerLoginRequested())}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  purpose: { textAlign: 'center' }
})
