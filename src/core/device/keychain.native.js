import pLimit from 'p-limit'
import { Platform } from 'react-native'
import * as Keychain from 'react-native-keychain'

const { ACCESS_CONTROL, ACCESSIBLE, STORAGE_TYPE } = Keychain

// Writable while the phone is locked, and never part of a backup.
const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY

/**
 * Read only after biometrics or the phone's passcode, and written with no prompt. Android's default cipher would prompt
 * on every write; RSA encrypts with the public key and guards only the private one. It also picks the strongest prompt
 * that the Android version has, where a named access control fails on Android 9 and 10.
 */
const GUARDED = {
  service: 'app.mixreview.sign-in.guarded',
  accessible,
  ...Platform.select({
    ios: { accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE },
    android: { storage: STORAGE_TYPE.RSA }
  })
}

/** For a phone with no screen lock, which has nothing to check the user against. */
const OPEN = { service: 'app.mixreview.sign-in.open', accessible, storage: STORAGE_TYPE.AES_GCM_NO_AUTH }

const PROMPT = { title: 'Unlock Mix Review', cancel: 'Use password' }

async function status () {
  if (await Keychain.hasGenericPassword(GUARDED)) return 'locked'
  return await Keychain.hasGenericPassword(OPEN) ? 'open' : 'empty'
}

async function read () {
  const entry = await status() === 'locked' ? GUARDED : OPEN
  const saved = await Keychain.getGenericPassword({ ...entry, authenticationPrompt: PROMPT })
  return saved ? { userId: saved.username, refreshToken: saved.password } : null
}

async function save ({ userId, refreshToken }) {
  // Not getSupportedBiometryType: it answers "none" during a lock-out, and the token would lose its guard.
  const [entry, other] = await Keychain.isPasscodeAuthAvailable() ? [GUARDED, OPEN] : [OPEN, GUARDED]
  await Keychain.setGenericPassword(userId, refreshToken, entry)
  await Keychain.resetGenericPassword(other)
}

async function clear () {
  await Promise.all([GUARDED, OPEN].map(entry => Keychain.resetGenericPassword(entry)))
}

// A change is several native calls, and a sign-out must not land between those of a save.
const inTurn = pLimit(1)

/** The only place where the refresh token is kept. */
export const keychain = {
  status,
  read,
  save: signIn => inTurn(() => save(signIn)),
  clear: () => inTurn(clear)
}
