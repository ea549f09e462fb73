import { mdiAlertCircleOutline } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/button'
import { Icon } from '@components/icon'
import { Spinner } from '@components/spinner'
import { Text } from '@components/text'
import { sizes, space } from '@styles'

/** Stands in for content that is loading, empty or failed. `action` holds a Button's props. */
export function Notice ({ kind = 'empty', text, icon, action }) {
  const isError = kind === 'error'
  const picture = isError ? mdiAlertCircleOutline : icon

  return (
    <View role={isError ? 'alert' : 'status'} aria-live='polite' style={styles.notice}>
      {kind === 'loading' && <Spinner size='large' label={text ? undefined : 'Loading'} />}
      {picture && <Icon path={picture} size={sizes.touch} tone={isError ? 'error' : 'outline'} />}
      {Boolean(text) && <Text tone='secondary' style={styles.text}>{text}</Text>}
      {action && <Button style={styles.action} {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  text: { textAlign: 'center' },
  action: { paddingHorizontal: space.xl }
})
