import { playbackActions, selectPlayback } from '@core/playback'

import { startApp } from './app'

/**
 * Starts the real backend for a test file and imports `{ 'Song/v1.wav': seconds }` as a project.
 * Gives an object that holds `backend`, `owner` and `project` while the tests run.
 */
export function withDelivery (secondsByFile) {
  const studio = {}

  studio.deliver = async () => {
    const { makeDelivery, tone } = global.audioFiles
    const files = Object.entries(secondsByFile).map(([name, seconds], index) => [name, tone(seconds, { hertz: 220 + index })])
    const owner = await studio.backend.addUser()
    const folder = await makeDelivery('Delivery', Object.fromEntries(files))
    return { owner, folder, project: await studio.backend.importFolder(folder, owner) }
  }

  beforeAll(async () => {
    studio.backend = await global.startBackend()
    Object.assign(studio, await studio.deliver())
  })
  afterAll(() => studio.backend.stop())
  return studio
}

/** The app, signed in with the project open, and shorthands for its player. */
export async function startPlayer ({ backend, owner, project }) {
  const app = await startApp({ backend, user: owner })
  await app.openProject(project)
  app.dispatch(playbackActions.versionButtonsShown({ place: 'player', isShown: true }))

  const playback = () => app.select(selectPlayback)
  const untilPlayback = check => app.until(Object.assign(() => check(playback()), { toString: () => String(check) }))
  const untilLoaded = () => untilPlayback(({ versionStates }) => Object.values(versionStates).every(state => state === 'ready'))

  async function open (song) {
    app.dispatch(playbackActions.openSong({ projectId: project.id, songId: song.id }))
    await untilLoaded()
  }

  return { ...app, playback, untilPlayback, untilLoaded, open }
}
