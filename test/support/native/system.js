// The smaller native modules, each after its library's spec file.

import { randomBytes } from 'node:crypto'

/** `phone` has `stored` (a Map) and the lists `shared`, `copied` and `permissionRequests`. */
export const createSystemModules = phone => ({
  RNAsyncStorage: {
    legacy_multiGet: async keys => keys.map(key => [key, phone.stored.get(key) ?? null]),
    legacy_multiSet: async pairs => pairs.forEach(([key, text]) => phone.stored.set(key, text)),
    legacy_multiRemove: async keys => keys.forEach(key => phone.stored.delete(key)),
    legacy_getAllKeys: async () => [...phone.stored.keys()]
  },
  RNCNetInfo: {
    configure () {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true })
  },
  RNCClipboard: { setString: text => phone.copied.push(text) },
  RNGetRandomValues: { getRandomBase64: length => randomBytes(length).toString('base64') },
  RNPermissions: {
    async request (permission) {
      phone.permissionRequests.push(permission)
      return 'granted'
    },
    async requestNotifications (options) {
      phone.permissionRequests.push(options)
      return { status: 'granted', settings: {} }
    }
  },
  // Android's date and time dialogs, which the library looks for as it loads.
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  // React Native's own: the share sheet on iOS, the same on Android, and Android's headless tasks.
  ActionSheetManager: {
    showShareActionSheetWithOptions (options, onFailure, onSuccess) {
      phone.shared.push(options.url)
      onSuccess(true)
    }
  },
  ShareModule: {
    async share (content) {
      phone.shared.push(content.message)
      return { action: 'sharedAction' }
    }
  },
  HeadlessJsTaskSupport: { notifyTaskFinished: () => { phone.hasHeadlessTask = false } }
})
