import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { ProfileTabs } from '@components/profile-tabs'
import { Text } from '@components/text'
import { Toggle } from '@components/toggle'
import { selectUser } from '@core/account'
import { selectDefaultProfile, selectNotificationsOn, settingsActions } from '@core/settings'
import { Page } from '@layouts/page'
import { hairline, space } from '@styles'

import { SignOutButton } from './sign-out-button'
import { StorageUse } from './storage-use'

function Section ({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role='heading' aria-level={2} variant='strong' tone='secondary'>{title}</Text>
      {children}
    </View>
  )
}

export function SettingsPage () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const user = useSelector(selectUser)
  const defaultProfile = useSelector(selectDefaultProfile)
  const notificationsOn = useSelector(selectNotificationsOn)
  const change = name => value => dispatch(settingsActions.change({ [name]: value }))

  return (
    <Page title='Settings' testID='page-settings' scroll onBack={() => navigate(-1)}>
      <Section title='Account'>
        <Text>{user.displayName}</Text>
        <Text variant='label' tone='secondary'>{user.email}</Text>
        <StorageUse />
      </Section>
      <Section title='Default profile'>
        <ProfileTabs label='Default profile' testIDPrefix='default-' value={defaultProfile} onChange={change('defaultProfile')} />
        <Text variant='caption' tone='secondary'>
          Standard uses less data. High is lossless, and takes more of the project owner's storage.
        </Text>
      </Section>
      <Section title='Alerts'>
        <Toggle
          label='Notifications'
          hint='Show an alert when someone comments'
          testID='notifications'
          value={notificationsOn}
          onChange={change('notificationsOn')}
        />
      </Section>
      <SignOutButton />
    </Page>
  )
}

const styles = StyleSheet.create({
  section: { gap: space.xs, paddingBottom: space.lg, ...hairline.below }
})
