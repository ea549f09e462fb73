import { mdiAlertCircleOutline } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '@components/announcement'
import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { sizes, space } from '@styles'

/** What went wrong, beside the thing it concerns. Shows nothing without a message. */
export function ErrorText ({ children, style, ...props }) {
  useAnnouncement(children)
  if (!children) return null

  return (
    <View role='alert' aria-live='assertive' accessible style={[styles.error, style]} {...props}>
      <Icon path={mdiAlertCircleOutline} size={sizes.smallIcon} tone='error' />
      <Text variant='label' tone='error' style={styles.message}>{children}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: space.xs },
  message: { flex: 1 }
})
