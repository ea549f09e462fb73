import { playbackActions, readMoment } from '@core/playback'

import { startPlayer, withDelivery } from '../../../test/support/app-playback'
import { selectSeams, selectTransitionSettings, transitionsActions } from '.'

const studio = withDelivery({ '1/a.wav': 20, '1/b.wav': 25, '2/a.wav': 4, '3/a.wav': 20 })

test('a seam starts a tail before the chosen version\'s own end, and a short song plays whole', async () => {
  const app = await startPlayer(studio)
  const { id: projectId, songs } = studio.project
  await app.open(songs[0])
  app.dispatch(playbackActions.selectVersion({ versionId: songs[0].versions[0].id }))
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
