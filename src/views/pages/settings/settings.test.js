import { screen } from '@testing-library/react-native'

import { commentsActions, selectUnsentCount } from '@core/comments'
import { selectDefaultProfile, selectNotificationsOn } from '@core/settings'

import { startApp } from '../../../../test/support/app'
import { openSheet, queueComment } from '../../../../test/support/app-comments'
import { showApp, tap } from '../../../../test/support/app-screens'
import { failWith500 } from '../../../../test/support/test-network'

let backend, user

beforeAll(async () => {
  backend = await global.startBackend({ logLevel: 'silent' })
  user = await backend.addUser({ name: 'Producer' })
})
afterAll(() => backend.stop())

test('shows the account, and changes the default profile and notifications', async () => {
  const app = await startApp({ backend, user })
  showApp(app)
  await tap('open-settings')
  await tap('default-high')
  await tap('notifications')

  expect(screen.getByText('Producer')).toBeOnTheScreen()
  expect(screen.getByText(user.email)).toBeOnTheScreen()
  expect([app.select(selectDefaultProfile), app.select(selectNotificationsOn)]).toEqual(['high', false])
})

test("shows the account's storage as the backend counts it, and never an old figure in place of a failure", async () => {
  const { setStorageLimit } = await global.importNative('server/storage/usage.js')
  const owner = await backend.addUser()
  setStorageLimit(backend.data, owner.id, 1.5e9)
  const app = await startApp({ backend, user: owner })
  showApp(app)
  await tap('open-settings')

  expect(await screen.findByText('Storage: 0 B of 1.5 GB used')).toBeOnTheScreen()

  app.network.intercept('/account/storage', failWith500)
  app.phone.setActive(true)
  expect(await screen.findByText('Storage: The database is busy.')).toBeOnTheScreen()
})

test('signing out warns about unsent comments, and Cancel keeps them', async () => {
  const [song] = backend.addProject(user).songs
  const app = await startApp({ backend, user })
  await openSheet(app, song)
  app.network.setConnected(false)
  await queueComment(app, 'First note')
  await queueComment(app, 'Second note')
  app.dispatch(commentsActions.sheetClosed())
  showApp(app)

  await tap('open-settings')
  await tap('sign-out')
  expect(screen.getByText(/^2 comments have not been sent/)).toBeOnTheScreen()
  await tap('menu-cancel')
  expect(app.select(selectUnsentCount)).toBe(2)

  await tap('sign-out')
  await tap('confirm-sign-out')
  expect(await screen.findByTestId('sign-in')).toBeOnTheScreen()
})
