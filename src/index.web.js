import { AppRegistry, StyleSheet, View } from 'react-native'

import { device } from '@core/device/index.web'
import { createStore } from '@core/store'
import { sizes } from '@styles'
import { Root } from '@views/root'

const store = createStore(device, { onError: error => window.reportError(error) })

function Preview () {
  return <View style={styles.column}><Root store={store} /></View>
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.column, overflow: 'hidden' }
})

AppRegistry.registerComponent('MixReview', () => Preview)
AppRegistry.runApplication('MixReview', { rootTag: document.getElementById('root') })
