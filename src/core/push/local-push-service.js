/**
 * @typedef {object} PushService
 * @property {() => Promise<boolean>} requestPermission
 * @property {() => Promise<string|null>} getToken The address that a push vendor would deliver to
 * @property {(listener: (message: { comment: object }) => void) => () => void} onMessage Returns an unsubscribe function
 */

/**
 * The PushService with no vendor behind it. It has no token, and its messages are the socket's, passed to `deliver`.
 * @returns {PushService & { deliver: (message: object) => void }}
 */
export function createLocalPushService (notifications) {
  const listeners = new Set()

  return {
    requestPermission: () => notifications.requestPermission(),
    getToken: async () => null,
    onMessage (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    deliver: message => listeners.forEach(listener => listener(message))
  }
}
