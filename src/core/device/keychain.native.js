import pLimit from 'p-limit'
import { Platform } from 'react-native'
import * as Keychain from 'react-native-keychain'

const { ACCESS_CONTROL, ACCESSIBLE, STORAGE_TYPE } = Keychain

// Writable while the phone is locked, and never part of a backup.
const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY

/**
 * iOS deletes an item before it writes the new one, so there tokens take turns in two entries. Android replaces an
 * entry whole or not at all, and a second would cost a new key at every turn.
 */
const entries = (service, options) => Platform.select({ ios: [service, `${service}.2`], android: [service] })
  .map(name => ({ ...options, service: name, accessible }))

/**
 * Read only after biometrics or the phone's passcode, and written with no prompt. Android's default cipher would prompt
 * on every write; RSA encrypts with the public key and guards only the private one. It also picks the strongest prompt
 * that the Android version has, where a named access control fails on Android 9 and 10.
 */
const GUARDED = entries('app.mixreview.sign-in.guarded', Platform.select({
  ios: { accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE },
  android: { storage: STORAGE_TYPE.RSA }
}))

/** For a phone that has nothing to check the user against. */
const OPEN = entries('app.mixreview.sign-in.open', { storage: STORAGE_TYPE.AES_GCM_NO_AUTH })

const ALL = [...GUARDED, ...OPEN]

const PROMPT = { title: 'Unlock Mix Review', cancel: 'Use password' }

async function findEntryInUse () {
  for (const entry of ALL) {
    if (await Keychain.hasGenericPassword(entry)) return entry
  }
}

async function status () {
  const entry = await findEntryInUse()
  if (!entry) return 'empty'
  return GUARDED.includes(entry) ? 'locked' : 'open'
}

async function read () {
  const entry = await findEntryInUse()
  const saved = entry && await Keychain.getGenericPassword({ ...entry, authenticationPrompt: PROMPT })
  return saved ? { userId: saved.username, refreshToken: saved.password } : null
}

/** Below Android 11 the prompt takes biometrics alone, and the library never finds a passcode. */
const canGuard = async () => await Keychain.isPasscodeAuthAvailable() || Boolean(await Keychain.getSupportedBiometryType())

const remove = unwanted => Promise.all(unwanted.map(entry => Keychain.resetGenericPassword(entry)))

async function save ({ userId, refreshToken }) {
  const last = await findEntryInUse()
  // A guarded token stays guarded: a phone that is locked out, or whose sensor is busy, says that it has no biometrics.
  const choices = GUARDED.includes(last) || await canGuard() ? GUARDED : OPEN
  const next = choices.find(entry => entry !== last) ?? last
  await Keychain.setGenericPassword(userId, refreshToken, next)
  await remove(ALL.filter(entry => entry !== next))
}

// A change is several native calls, and a sign-out must not land between those of a save.
const inTurn = pLimit(1)

/** @type {import('./device').Keychain} The only place where the refresh token is kept. */
export const keychain = {
  status,
  read,
  save: signIn => inTurn(() => save(signIn)),
  clear: () => inTurn(() => remove(ALL))
}
