import { mdiContentCopy, mdiLinkVariantOff, mdiShareVariantOutline } from '@mdi/js'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Menu } from '@components/menu'
import { Text } from '@components/text'
import { linksActions, selectIsRevoking } from '@core/links'
import { space, withTextSize } from '@styles'

const NARROWEST_BUTTON = 110

/** A working link's address, and what can be done with it. */
export function LinkControls ({ link }) {
  const dispatch = useDispatch()
  const isRevoking = useSelector(state => selectIsRevoking(state, link.id))
  const [isConfirming, setIsConfirming] = useState(false)
  const send = action => () => dispatch(action({ link }))
  const button = [styles.button, { flexBasis: withTextSize(NARROWEST_BUTTON) }]

  return (
    <View style={styles.controls}>
      <Text variant='time' tone='secondary' selectable testID='link-url' style={styles.address}>{link.url}</Text>
      <Button label='Share' icon={mdiShareVariantOutline} kind='primary' testID='share-link' onPress={send(linksActions.share)} style={button} />
      <Button label='Copy' icon={mdiContentCopy} testID='copy-link' onPress={send(linksActions.copy)} style={button} />
      <Button label='Revoke' kind='danger' testID='revoke-link' busy={isRevoking} onPress={() => setIsConfirming(true)} style={styles.revoke} />
      <Menu
        visible={isConfirming}
        title='Revoke this link?'
        message='It stops working at once for everyone who has it. This cannot be undone.'
        choices={[{ label: 'Revoke link', icon: mdiLinkVariantOff, danger: true, testID: 'confirm-revoke', onPress: send(linksActions.revoke) }]}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.lg },
  address: { width: '100%', marginBottom: space.xs },
  button: { flexGrow: 1 },
  revoke: { width: '100%' }
})
