import { createPhone, launch } from '../support/native'

const SONG_SECONDS = 40

/**
 * A real backend for one test file, whose user owns the album "Night Ferry": "Harbour" in versions A and B, and
 * "Wake" in A, all rulers. `expireTokens` has every access token issued so far refused.
 */
export function useStudio (settings) {
  const studio = {}

  beforeAll(async () => {
    const { makeDelivery, ruler } = global.audioFiles
    const { addSwitches } = await global.importNative('server/stand-in/switches.js')
    const backend = await global.startBackend({ prepare: addSwitches, ...settings })
    const user = await backend.addUser()
    const folder = await makeDelivery('Night Ferry', {
      'Harbour/1.wav': ruler('A', SONG_SECONDS),
      'Harbour/2.wav': ruler('B', SONG_SECONDS),
      'Wake/1.wav': ruler('C', SONG_SECONDS)
    })
    const album = await backend.importFolder(folder, user)
    const expireTokens = () => backend.request(null, 'POST', '/stand-in/expire-tokens')
    Object.assign(studio, { backend, user, album, expireTokens })
  })
  afterAll(() => studio.backend.stop())

  return studio
}

export async function launchSignedIn ({ backend, user }, phone = createPhone()) {
  const app = await launch(backend, phone)
  app.show()
  await app.signIn(user)
  await app.screen.findByText('Night Ferry')
  return app
}

/** Waits until a ruler is heard at full level from a frame on, and gives its latest unbroken run. */
export const hear = (app, label, from = app.speaker.now()) => app.eventually(() => {
  const run = app.speaker.runs(from).at(-1)
  expect(run?.label).toBe(label)
  return run
})

/** Leaves version B of "Harbour" playing on the Player screen, in the profile that carries rulers exactly. */
export async function playHarbour (studio, app) {
  await app.tap(`project-${studio.album.id}`)
  await app.tap(`song-${studio.album.songs[0].id}`)
  await app.tap('profile-high')
  await app.tap('play-pause')
  await hear(app, 'B')
  await app.eventually(() => expect(app.screen.getByTestId('version-A')).toBeEnabled())
  return app
}

export const launchPlaying = async (studio, phone) => playHarbour(studio, await launchSignedIn(studio, phone))

export const fallSilent = app => app.eventually(() => {
  expect(app.lockScreen.read()?.isPlaying).toBeFalsy()
  expect(app.speaker.isOn()).toBe(false)
})

export const savedTokens = phone => [...phone.keychain.values()].map(item => item.password)
