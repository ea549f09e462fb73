import { createPhone, launch, PLATFORM } from '../support/native'
import { launchSignedIn, savedTokens, useStudio } from './studio'

const provider = { name: 'Studio ID', issuer: 'https://id.example.com', clientId: 'mix-review', clientSecret: 'unused' }
const studio = useStudio({ provider })

async function relaunch (phone, options) {
  const app = await launch(studio.backend, phone, options)
  app.show()
  return app
}

test('signing in keeps the token behind biometrics and nowhere else, with no prompt', async () => {
  const phone = createPhone()
  await launchSignedIn(studio, phone)

  expect([...phone.keychain.values()]).toEqual([expect.objectContaining({ username: studio.user.id, isGuarded: true })])
  expect([...phone.stored.values()].join()).not.toContain(savedTokens(phone)[0])
  expect(phone.prompts).toBe(0)
  expect(phone.requests.filter(url => !url.startsWith(studio.backend.url))).toEqual([])
})

test('the next launch takes one biometric check, and saves the rotated token without another', async () => {
  const phone = createPhone()
  await launchSignedIn(studio, phone)
  const [first] = savedTokens(phone)

  const app = await relaunch(phone)
  await app.screen.findByText('Night Ferry')
  await app.eventually(() => expect(savedTokens(phone)).toEqual([expect.not.stringContaining(first)]))
  expect(phone.prompts).toBe(1)
})

test('a failed biometric check shows nothing of the account, and the password still works', async () => {
  const phone = createPhone()
  await launchSignedIn(studio, phone)
  phone.isRecognised = false

  const app = await relaunch(phone)
  await app.screen.findByText(/Not unlocked/)
  expect(app.screen.queryByText('Night Ferry')).toBeNull()

  await app.signIn(studio.user)
  await app.screen.findByText('Night Ferry')
})

test('a phone with no screen lock stays signed in, and the token is guarded once it has one', async () => {
  const phone = createPhone({ hasPasscode: false })
  await launchSignedIn(studio, phone)
  phone.hasPasscode = true

  const app = await relaunch(phone)
  await app.screen.findByText('Night Ferry')
  await app.eventually(() => expect([...phone.keychain.values()].map(item => item.isGuarded)).toEqual([true]))
  expect(phone.prompts).toBe(0)
})

test('a sign-out that follows a save at once leaves the keychain empty', async () => {
  const phone = createPhone()
  const { device: { keychain } } = await launch(studio.backend, phone)

  await Promise.all([keychain.save({ userId: 'user', refreshToken: 'token' }), keychain.clear()])
  expect(await keychain.status()).toBe('empty')
})

test('a save that fails, or finds the screen lock out of reach, leaves the last token behind its guard', async () => {
  const phone = createPhone()
  const { device: { keychain } } = await launch(studio.backend, phone)

  for (const refreshToken of ['first', 'second', 'third']) {
    await keychain.save({ userId: 'user', refreshToken })
    for (const fault of [{ keychainWritesLeft: 0 }, { hasPasscode: false }]) {
      Object.assign(phone, fault)
      await expect(keychain.save({ userId: 'user', refreshToken: 'unsaved' })).rejects.toThrow()
      Object.assign(phone, { keychainWritesLeft: Infinity, hasPasscode: true })

      expect([...phone.keychain.values()]).toEqual([{ username: 'user', password: refreshToken, isGuarded: true }])
      expect(await keychain.read()).toEqual({ userId: 'user', refreshToken })
    }
  }
})

if (PLATFORM === 'android') {
  test('Android 10, whose prompt takes no passcode, guards the token as soon as it has a fingerprint', async () => {
    const phone = createPhone({ apiLevel: 29 })
    const { device: { keychain } } = await launch(studio.backend, phone)

    for (const [hasBiometrics, status] of [[false, 'open'], [true, 'locked']]) {
      phone.hasBiometrics = hasBiometrics
      await keychain.save({ userId: 'user', refreshToken: status })
      expect([await keychain.status(), (await keychain.read()).refreshToken, phone.keychain.size]).toEqual([status, status, 1])
    }
  })
}

describe('a provider login', () => {
  const link = 'mixreview://sign-in?error=The+login+was+cancelled.'
  const options = { ios: { ephemeralWebSession: true }, android: { showInRecents: true } }[PLATFORM]

  async function continueWithProvider (app) {
    const { opened } = app.signInPage
    opened.length = 0
    await app.tap('provider-sign-in')
    await app.eventually(() => expect(opened).toEqual([
      expect.objectContaining({ url: expect.stringMatching(/\/auth\/provider\/start\?returnTo=app&challenge=[\w-]{43}$/), ...options })
    ]))
  }

  test('opens over the app, also after it was closed or tapped twice, and returns once, among other links', async () => {
    const phone = createPhone()
    const app = await relaunch(phone)
    await continueWithProvider(app)
    app.signInPage.close()
    await app.settle()

    await continueWithProvider(app)
    const withVerifier = [...phone.stored]
    await app.tap('provider-sign-in')
    await app.settle()
    expect([...phone.stored]).toEqual(withVerifier)

    app.emit('url', { url: 'trackplayer://notification.click?error=Not+ours' })
    await app.settle()
    app.signInPage.redirectTo(link)
    await app.screen.findByText('The login was cancelled.')
    await app.settle()
    expect(app.screen.getByText('The login was cancelled.')).toBeOnTheScreen()
    expect(app.native.Linking.openURL).not.toHaveBeenCalled()
  })

  test('returns to an app that was closed meanwhile', async () => {
    const phone = createPhone()
    await continueWithProvider(await relaunch(phone))

    const app = await relaunch(phone, { link })
    await app.screen.findByText('The login was cancelled.')
  })
})
