// react-native-keychain's native module, after RNKeychainManager.mm and KeychainModule.kt.

const RSA_LIMIT_BYTES = 245
const ANDROID_11 = 30
const WRITABLE_WHILE_LOCKED = /^AccessibleAfterFirstUnlock/

const refusal = code => Object.assign(new Error(code), { code })

/**
 * `phone` has `keychain` (a Map by service), `apiLevel`, `hasPasscode`, `hasBiometrics`, `isLocked`, `isRecognised`,
 * `prompts`, and `keychainWritesLeft` before writing fails.
 */
export function createKeychainModule (platform, phone) {
  const takesPasscode = platform === 'ios' || phone.apiLevel >= ANDROID_11

  function prompt () {
    phone.prompts++
    if (!takesPasscode && !phone.hasBiometrics) throw refusal('E_BIOMETRIC_NOT_ENROLLED')
    if (phone.isLocked) throw refusal('E_AUTH_INTERACTION_NOT_ALLOWED')
    if (!phone.isRecognised) throw refusal('E_AUTH_CANCELED')
  }

  /** Each writer says whether reading the item will take a prompt. */
  const writers = {
    ios ({ service, accessControl, accessible = 'AccessibleAfterFirstUnlock' }) {
      // The old item goes first, whatever becomes of the new one.
      phone.keychain.delete(service)
      if (accessControl && !phone.hasPasscode) throw refusal('E_PASSCODE_NOT_SET')
      if (phone.isLocked && !WRITABLE_WHILE_LOCKED.test(accessible)) throw refusal('E_AUTH_INTERACTION_NOT_ALLOWED')
      return Boolean(accessControl)
    },
    android ({ accessControl, storage }, password) {
      const cipher = storage ?? (accessControl ? 'KeystoreAESGCM' : 'KeystoreAESGCM_NoAuth')
      const isGuarded = ['KeystoreAESGCM', 'KeystoreRSAECB'].includes(cipher)
      if (isGuarded && !phone.hasPasscode) throw refusal('E_INTERNAL_ERROR')
      if (cipher === 'KeystoreRSAECB' && password.length > RSA_LIMIT_BYTES) throw refusal('E_INTERNAL_ERROR')
      if (cipher === 'KeystoreAESGCM') prompt()
      return isGuarded
    }
  }

  return {
    isPasscodeAuthAvailable: async () => takesPasscode && phone.hasPasscode,
    getSupportedBiometryType: async () => phone.hasBiometrics ? 'Fingerprint' : null,
    hasGenericPasswordForOptions: async ({ service }) => phone.keychain.has(service),
    resetGenericPasswordForOptions: async ({ service }) => phone.keychain.delete(service),

    async setGenericPasswordForOptions (options, username, password) {
      const isGuarded = writers[platform](options, password)
      if (phone.keychainWritesLeft-- <= 0) throw refusal('E_INTERNAL_ERROR')
      phone.keychain.set(options.service, { username, password, isGuarded })
      return { service: options.service }
    },

    async getGenericPasswordForOptions ({ service }) {
      const item = phone.keychain.get(service)
      if (item?.isGuarded) prompt()
      return item ? { service, username: item.username, password: item.password } : false
    }
  }
}
