import { mdiFingerprint } from '@mdi/js'
import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Text } from '@components/text'
import { accountActions, selectAccountStatus, selectSignInState } from '@core/account'
import { Page } from '@layouts/page'

import { PasswordForm } from './password-form'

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
  const { isBusy, message, providerName } = useSelector(selectSignInState)

  useEffect(() => { dispatch(accountActions.signInShown()) }, [dispatch])

  return (
    <Page title='Mix Review' subtitle='Compare mixes and leave notes at the moment' testID='page-sign-in' scroll>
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
