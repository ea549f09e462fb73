import { mdiLogout } from '@mdi/js'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Menu } from '@components/menu'
import { accountActions } from '@core/account'
import { selectUnsentCount } from '@core/comments'

function describeLoss (unsentCount) {
  if (unsentCount === 0) return 'Saved lists and comment drafts are removed from this device.'
  return unsentCount === 1
    ? '1 comment has not been sent. Signing out deletes it, along with your drafts.'
    : `${unsentCount} comments have not been sent. Signing out deletes them, along with your drafts.`
}

export function SignOutButton () {
  const dispatch = useDispatch()
  const unsentCount = useSelector(selectUnsentCount)
  const [isAsking, setIsAsking] = useState(false)
  const confirm = {
    label: unsentCount > 0 ? 'Delete and sign out' : 'Sign out',
    danger: true,
    testID: 'confirm-sign-out',
    onPress: () => dispatch(accountActions.signOutRequested())
  }

  return (
    <>
      <Button label='Sign out' icon={mdiLogout} testID='sign-out' onPress={() => setIsAsking(true)} />
      <Menu visible={isAsking} title='Sign out?' message={describeLoss(unsentCount)} choices={[confirm]} onClose={() => setIsAsking(false)} />
    </>
  )
}
