import { Linking, Platform } from 'react-native'
import { InAppBrowser } from 'react-native-inappbrowser-reborn'

import { unsubscribeFrom } from './subscriptions'

const RETURN_LINK = 'mixreview://sign-in?'

let onReturn = null

function report (url) {
  if (url?.startsWith(RETURN_LINK)) onReturn(url)
}

const open = Platform.select({
  // No cookie of the provider's stays behind for the phone's next user.
  ios: async address => report((await InAppBrowser.openAuth(address, RETURN_LINK, { ephemeralWebSession: true })).url),
  // The return link opens the app, which closes the tab. The library's openAuth never ends if the app's icon does that.
  // A tab that is not shown in Recents closes when its user leaves to fetch a one-time code.
  android: address => InAppBrowser.open(address, { showInRecents: true })
})

/**
 * A provider login happens in the system's sign-in session, over the app, and ends at the app's own URL scheme.
 * @type {import('./device').Browser}
 */
export const browser = {
  returnTo: 'app',
  open,
  onReturn (listener) {
    onReturn = listener
    Linking.getInitialURL().then(report)
    return unsubscribeFrom(Linking.addEventListener('url', ({ url }) => report(url)))
  }
}
