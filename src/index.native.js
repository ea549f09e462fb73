import { AppRegistry } from 'react-native'

import { device } from '@core/device/index.native'
import { createStore } from '@core/store'
import { Root } from '@views/root'

import { name } from '../app.json'

// The store starts with the bundle, not with a screen: a car can start the app with none.
const store = createStore(device)

function App () {
  return <Root store={store} />
}

AppRegistry.registerComponent(name, () => App)
