import { createPhone, launch, PLATFORM } from '../support/native'
import { toFrames } from '../support/recording-samples'
import { fallSilent, hear, launchPlaying, launchSignedIn, playHarbour, useStudio } from './studio'

const studio = useStudio()

test('opening a project asks for notification permission', async () => {
  const phone = createPhone()
  const app = await launchSignedIn(studio, phone)
  expect(phone.permissionRequests).toEqual([])

  await app.tap(`project-${studio.album.id}`)
  const request = { ios: ['alert'], android: 'android.permission.POST_NOTIFICATIONS' }[PLATFORM]
  await app.eventually(() => expect(phone.permissionRequests).toEqual([request]))
})

test("a link's address reaches the share sheet and the clipboard", async () => {
  const phone = createPhone()
  const { device: { sharing } } = await launchSignedIn(studio, phone)
  const url = 'https://mixes.example.com/l/abc'

  await sharing.share({ title: 'For the label', url })
  await sharing.copy(url)
  expect(phone).toMatchObject({ shared: [url], copied: [url] })
})

test('audio reaches the engine without JavaScript decoding its base64, and none stays in the native store', async () => {
  const phone = createPhone()
  const app = await launchSignedIn(studio, phone)
  const decodeInJavaScript = jest.spyOn(require('base64-js'), 'toByteArray')
  await playHarbour(studio, app)

  expect(decodeInJavaScript.mock.calls.length).toBe(0)
  await app.eventually(() => expect([...phone.blobs.values()].some(({ type }) => type.startsWith('audio/'))).toBe(false))
})

test('a moment with nothing to show on the lock screen does not cost the audio session', async () => {
  const app = await launchPlaying(studio)
  app.device.lockScreen.show(null)
  await app.settle()
  app.device.lockScreen.show({ title: 'Next', subtitle: '', isPlaying: true, canSkip: false })

  await app.eventually(() => expect(app.lockScreen.read()).toMatchObject({ title: 'Next', isPlaying: true }))
  await hear(app, 'B', app.speaker.now() + toFrames(0.1))
})

test("a failure of the lock screen's own player is reported with its cause", async () => {
  const app = await launch(studio.backend, createPhone())
  const cause = { message: 'The media services were reset' }
  app.emit('playback-error', cause)

  expect(await app.nextFault()).toContain(cause)
})

if (PLATFORM === 'android') {
  test('three paused minutes in the background let go of the phone, and Play or the car wakes the app', async () => {
    const phone = createPhone()
    const app = await launchPlaying(studio, phone)

    async function isAwakeAfter (minutes) {
      await app.settle()
      app.passMinutes(minutes)
      await app.settle()
      return phone.hasHeadlessTask
    }

    async function pause () {
      app.lockScreen.press('pause')
      await fallSilent(app)
    }

    await pause()
    expect(await isAwakeAfter(3)).toBe(true)
    app.putAway()
    expect([await isAwakeAfter(2), await isAwakeAfter(1)]).toEqual([true, false])

    app.lockScreen.press('next')
    app.lockScreen.press('play')
    await hear(app, 'C')
    expect(await isAwakeAfter(3)).toBe(true)
    await pause()
    expect(await isAwakeAfter(3)).toBe(false)

    app.car.connect()
    expect(await isAwakeAfter(2)).toBe(true)
    await app.eventually(() => app.car.tap('Night Ferry'))
    expect([await isAwakeAfter(2), await isAwakeAfter(3)]).toEqual([true, false])
  })

  test('the back button leaves a project, and then the app', async () => {
    const app = await launchSignedIn(studio)
    const exit = jest.spyOn(app.native.BackHandler, 'exitApp')
    await app.tap(`project-${studio.album.id}`)
    await app.screen.findByTestId('page-project')

    app.emit('hardwareBackPress')
    await app.eventually(() => expect(app.screen.queryByTestId('page-project')).toBeNull())
    expect(exit).not.toHaveBeenCalled()

    app.emit('hardwareBackPress')
    await app.eventually(() => expect(exit).toHaveBeenCalled())
  })
}
