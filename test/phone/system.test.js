import { createPhone, PLATFORM } from '../support/native'
import { launchSignedIn, useStudio } from './studio'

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

if (PLATFORM === 'android') {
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
