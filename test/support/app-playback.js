import { playbackActions, readMoment, selectPlayback } from '@core/playback'
import { projectsActions, selectSong } from '@core/projects'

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

export const versionOf = (song, label) => song.versions.find(version => version.label === label)

/** A tap on a comment. Without a label, its stamp names no version. */
export const stamp = (song, label, timestampMs, fields) => playbackActions.goToStamp({
  projectId: song.projectId, songId: song.id, versionId: versionOf(song, label)?.id ?? null, timestampMs, commentKey: 'note', ...fields
})

export const pick = (song, label) => playbackActions.selectVersion({ versionId: versionOf(song, label).id })

export const never = () => new Promise(() => {})

/** The app, signed in with the project open, and shorthands for its player. */
export async function startPlayer ({ backend, owner, project, device }) {
  const app = await startApp({ backend, user: owner, device })
  await app.openProject(project)
  app.dispatch(playbackActions.versionButtonsShown({ place: 'player', isShown: true }))

  const playback = () => app.select(selectPlayback)
  const untilPlayback = check => app.until(Object.assign(() => check(playback()), { toString: () => String(check) }))
  const untilLoaded = () => untilPlayback(({ versionStates }) => Object.values(versionStates).every(state => state === 'ready'))

  async function open (song) {
    app.dispatch(playbackActions.openSong({ projectId: song.projectId, songId: song.id }))
    await untilPlayback(({ songId }) => songId === song.id)
    await untilLoaded()
  }

  /** The label and own time on the audio clock. */
  async function heard () {
    const { versionLabel, timestampMs } = await app.run(readMoment)
    return [versionLabel, timestampMs]
  }

  async function deleteVersion ({ id, songId }) {
    await (await global.importNative('./server/importer/index.js')).deleteVersion(backend.data, id)
    app.dispatch(projectsActions.refresh({ projectId: project.id }))
    await app.until(state => selectSong(state, songId).versions.every(version => version.id !== id))
  }

  return { ...app, playback, untilPlayback, untilLoaded, open, heard, deleteVersion }
}

/** A player paused on the first song of a project whose audio never comes. Gives the app, then the songs. */
export async function startSilentPlayer ({ backend, owner }, options) {
  const project = backend.addProject(owner, options)
  const app = await startPlayer({ backend, owner, project })
  app.network.intercept('/renditions', never)
  app.dispatch(playbackActions.openSong({ projectId: project.id, songId: project.songs[0].id }))
  return [app, ...project.songs]
}
