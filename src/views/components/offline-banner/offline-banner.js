import { mdiCloudOffOutline } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { selectIsOffline } from '@core/backend'
import { colors, sizes, space } from '@styles'

/** Goes above a list while it shows what is saved on the device. */
export function OfflineBanner () {
  if (!useSelector(selectIsOffline)) return null

  return (
    <View role='alert' testID='offline-banner' style={styles.banner}>
      <Icon path={mdiCloudOffOutline} size={sizes.smallIcon} tone='text' />
      <Text variant='strong'>Offline</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.divider
  }
})
