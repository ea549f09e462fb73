import { Linking } from 'react-native'

import { unsubscribeFrom } from './subscriptions'

const RETURN_LINK = 'mixreview://sign-in?'

/** A provider login happens in the phone's browser, which comes back through the app's own URL scheme. */
export const browser = {
  returnTo: 'app',
  open: url => Linking.openURL(url),
  onReturn (listener) {
    function report (url) {
      if (url?.startsWith(RETURN_LINK)) listener(url)
    }
    Linking.getInitialURL().then(report)
    return unsubscribeFrom(Linking.addEventListener('url', ({ url }) => report(url)))
  }
}
