import { playbackActions, readMoment } from '@core/playback'
import { projectsActions } from '@core/projects'
import { selectToast } from '@core/toasts'

import { never, pick, stamp, startPlayer, startSilentPlayer, versionOf, withDelivery } from '../../../test/support/app-playback'
import { selectSeams, selectTransitionSettings, transitionsActions } from '.'

const studio = withDelivery({ '1/a.wav': 20, '1/b.wav': 25, '2/a.wav': 4, '3/a.wav': 20 })

const namedVersions = (app, projectId) => app.select(selectSeams, projectId).map(seam => seam.fromVersion.label + seam.toVersion.label)

test('a seam starts a tail before the chosen version\'s own end, and a short song plays whole', async () => {
  const app = await startPlayer(studio)
  const { id: projectId, songs } = studio.project
  await app.open(songs[0])
  app.dispatch(pick(songs[0], 'A'))
  expect(app.select(selectSeams, projectId).map(({ from, to }) => `${from.position}→${to.position}`)).toEqual(['1→2', '2→3'])

  app.dispatch(transitionsActions.play({ projectId }))
  app.dispatch(playbackActions.pause())
  expect(await app.run(readMoment)).toMatchObject({ songId: songs[0].id, versionLabel: 'A', timestampMs: 10_000 })

  app.dispatch(transitionsActions.play({ projectId, seamIndex: 1 }))
  app.dispatch(playbackActions.pause())
  expect(await app.run(readMoment)).toMatchObject({ songId: songs[1].id, timestampMs: 0 })
  expect(app.playback()).toMatchObject({ mode: 'transitions', seamIndex: 1 })
})

test('settings are held to their limits, apply to the seam being heard and survive a restart', async () => {
  const app = await startPlayer(studio)
  app.dispatch(transitionsActions.play({ projectId: studio.project.id }))
  app.dispatch(playbackActions.pause())

  app.dispatch(transitionsActions.change({ tailSeconds: 1, headSeconds: 99, gap: false }))

  expect(await app.run(readMoment)).toMatchObject({ versionLabel: 'B', timestampMs: 22_000 })
  expect(app.playback().isPlaying).toBe(false)
  await app.until(() => [...app.phone.stored.keys()].some(key => key.includes('transitions')))
  const restarted = await app.restart()
  await restarted.until(state => !selectTransitionSettings(state).gap)
  expect(restarted.select(selectTransitionSettings)).toEqual({ tailSeconds: 3, headSeconds: 30, gap: false })
})

test('seams play the latest versions as delivered, whatever note was tapped', async () => {
  const [app, first] = await startSilentPlayer(studio, { songCount: 2, durationMs: 60_000, offsets: { B: 72_000 } })
  app.dispatch(stamp(first, 'A', 5000))

  app.dispatch(transitionsActions.play({ projectId: first.projectId }))

  expect(await app.heard()).toEqual(['B', 50_000])
  expect(namedVersions(app, first.projectId)).toEqual(['BB'])
})

test.each([['as it is', []], ['after a change of setting', [transitionsActions.change({ gap: false })]]])(
  'after the last seam, Play starts from the first: %s', async (_, changes) => {
    const app = await startPlayer(studio)
    const { id: projectId, songs } = studio.project
    app.dispatch(transitionsActions.play({ projectId, seamIndex: 1 }))
    let skipped
    await app.untilPlayback(({ isPlaying, excerpts, excerptId }) => {
      const { to } = excerpts.find(({ id }) => id === excerptId)
      if (isPlaying && excerptId !== skipped) app.dispatch(playbackActions.seek({ songMs: to / 48 - 100 }))
      skipped = excerptId
      return !isPlaying
    })

    changes.forEach(app.dispatch)
    app.dispatch(playbackActions.togglePlay())

    expect(app.playback()).toMatchObject({ isPlaying: true, seamIndex: 0, songId: songs[0].id })
  })

test('a seam plays on when revisions and a new first song are imported', async () => {
  const { makeDelivery, tone, writeFiles } = global.audioFiles
  const folder = await makeDelivery('Growing', { '1/a.wav': tone(1), '2/a.wav': tone(2), '3/a.wav': tone(3) })
  const project = await studio.backend.importFolder(folder, studio.owner)
  const app = await startPlayer({ ...studio, project })
  app.network.intercept('/renditions', never)
  app.dispatch(transitionsActions.play({ projectId: project.id, seamIndex: 1 }))
  app.dispatch(playbackActions.seek({ songMs: 1234 }))

  await writeFiles(folder, { '0/a.wav': tone(0.5), '2/b.wav': tone(1.5), '3/b.wav': tone(2.5) })
  await studio.backend.importFolder(folder, studio.owner)
  app.dispatch(projectsActions.refresh({ projectId: project.id }))
  await app.until(state => selectSeams(state, project.id).length === 3)

  expect(await app.heard()).toEqual(['A', 1234])
  expect(app.playback()).toMatchObject({ isPlaying: true, songId: project.songs[1].id, seamIndex: 2 })
  expect(namedVersions(app, project.id)).toEqual(['AA', 'AB', 'AB'])
})

test('a seam whose version is deleted goes on in the latest, and says so', async () => {
  const [app, first] = await startSilentPlayer(studio, { songCount: 2, durationMs: 60_000 })
  app.dispatch(transitionsActions.play({ projectId: first.projectId }))

  await app.deleteVersion(versionOf(first, 'B'))

  expect(await app.heard()).toEqual(['A', 50_000])
  expect(app.select(selectToast).text).toBe('Version B was deleted. This is A.')
})
