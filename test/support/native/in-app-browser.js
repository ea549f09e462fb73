// react-native-inappbrowser-reborn's native module, after RNInAppBrowser.m and RNInAppBrowser.java.

/** Returns the `module`, and the sign-in `page` as its user leaves it. `openLink` is Android opening the app by a URL. */
export function createInAppBrowser (platform, { openLink }) {
  const opened = []
  let settle = null

  function end (result) {
    settle(result)
    settle = null
  }

  const present = (url, options) => new Promise((resolve, reject) => {
    if (settle) return reject(new Error('Another InAppBrowser is already being presented.'))
    opened.push({ ...options, url })
    settle = resolve
  })

  const module = {
    ios: { openAuth: (url, returnLink, options) => present(url, options) },
    android: { open: options => present(options.url, options) }
  }[platform]

  const page = {
    opened,
    /** On Android, by a tap on the app's icon. */
    close: () => end({ type: platform === 'ios' ? 'cancel' : 'dismiss' }),
    /** iOS gives the link to the session alone, and Android to the app alone. */
    redirectTo (url) {
      if (platform === 'ios') return end({ type: 'success', url })
      openLink(url)
      page.close()
    }
  }

  return { module, page }
}
