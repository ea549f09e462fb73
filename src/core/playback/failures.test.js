import { backendActions } from '@core/backend'

import { never, startPlayer, withDelivery } from '../../../test/support/app-playback'
import { failWith500 } from '../../../test/support/test-network'
import { playbackActions, selectPositionMs } from '.'

const studio = withDelivery({ '1/a.wav': 20, '1/b.wav': 20, '2/a.wav': 4 })

async function openFirstSong (prepare) {
  const app = await startPlayer(studio)
  const mend = prepare?.(app.network)
  await app.open(studio.project.songs[0])
  return [app, mend]
}

function playToTheJoin (app) {
  app.dispatch(playbackActions.seek({ songMs: 19_300 }))
  app.dispatch(playbackActions.play())
}

test('a version whose audio is refused fails alone, and Retry loads it', async () => {
  const app = await startPlayer(studio)
  const [song] = studio.project.songs
  const [refused, sound] = song.versions
  const mend = app.network.intercept(`${refused.id}/audio`, failWith500)
  app.dispatch(playbackActions.playFrom({ projectId: song.projectId, songId: song.id }))

  await app.untilPlayback(({ versionStates }) => versionStates[refused.id] === 'failed')
  await app.until(selectPositionMs)
  expect(app.playback()).toMatchObject({ versionId: sound.id, error: null })
  expect(app.audioErrors[0]).toMatchObject({ kind: 'segment', cause: { status: 500 } })

  mend()
  app.dispatch(playbackActions.retryVersion({ versionId: refused.id }))
  await app.untilLoaded()
})

test('High that keeps failing is given up with its cause, and Standard plays on', async () => {
  const [app] = await openFirstSong(network => network.intercept(/audio\?profile=high/, failWith500))
  app.dispatch(playbackActions.play())
  await app.until(selectPositionMs)
  app.dispatch(playbackActions.toggleLoop())

  app.dispatch(playbackActions.chooseProfile({ profile: 'high' }))

  await app.untilPlayback(({ profileNotice }) => profileNotice?.startsWith('The High profile could not be prepared.'))
  await app.untilPlayback(({ error }) => !error)
  expect(app.playback()).toMatchObject({ profile: 'standard', pendingProfile: null, isPlaying: true })
})

describe.each(['audio', 'renditions'])('a 500 for the next song\'s %s', route => {
  const pattern = () => `${studio.project.songs[1].versions[0].id}/${route}`
  const untilNextSong = app => app.untilPlayback(({ songId }) => songId === studio.project.songs[1].id)

  test('is tried again unseen', async () => {
    const answer = jest.fn(send => send()).mockImplementationOnce(failWith500)
    const [app] = await openFirstSong(network => network.intercept(pattern(), answer))
    const errors = new Set()
    app.store.subscribe(() => errors.add(app.playback().error))

    playToTheJoin(app)

    await untilNextSong(app)
    expect([...errors]).toEqual([null])
  })

  test('is said with its cause if it lasts, and Play tries again', async () => {
    const [app, mend] = await openFirstSong(network => network.intercept(pattern(), failWith500))

    playToTheJoin(app)
    expect(await app.untilPlayback(({ error }) => error)).toMatch(/^“.+” could not be loaded\. .*The database is busy\.$/)
    expect(app.playback().isBuffering).toBe(false)

    mend()
    app.dispatch(playbackActions.play())
    await untilNextSong(app)
    expect(app.playback().error).toBeNull()
  })
})

test('a request for a rendition that gets no answer is made again without going offline', async () => {
  const answer = jest.fn(send => send()).mockImplementationOnce(never)

  const [app] = await openFirstSong(network => network.intercept('/renditions', answer))

  expect(app.actions.filter(backendActions.reachChanged.match)).toEqual([])
})

test('offline, what is not loaded says so instead of loading, and comes by itself afterwards', async () => {
  const [app] = await openFirstSong()

  app.network.setConnected(false)
  app.dispatch(playbackActions.nextSong())
  app.dispatch(playbackActions.play())
  expect([app.playback().isOffline, Object.values(app.playback().versionStates)]).toEqual([true, ['offline']])

  app.network.setConnected(true)
  await app.until(selectPositionMs)
  expect(app.playback()).toMatchObject({ isOffline: false, error: null })
})

test('a fault in prefetching or in a command is reported, and the clock stays open', async () => {
  const [app] = await openFirstSong()
  app.dispatch(playbackActions.play())

  app.dispatch(playbackActions.stampsShown({ place: 'player', stamps: [null] }))
  app.dispatch(playbackActions.seek(null))
  expect(app.faults.splice(0)).toHaveLength(2)
  expect(app.playback().isPlaying).toBe(true)

  app.dispatch(playbackActions.pause())
  expect(app.playback()).toMatchObject({ isPlaying: false, songId: studio.project.songs[0].id })
})

test('an audio node that throws pauses the player and names the cause, until Play works', async () => {
  const [app] = await openFirstSong()
  const { AudioBufferSourceNode } = await global.importNative('node-web-audio-api')
  const cause = new Error('No route')
  const connect = jest.spyOn(AudioBufferSourceNode.prototype, 'connect').mockImplementation(() => { throw cause })

  app.dispatch(playbackActions.play())
  await app.untilPlayback(({ error }) => error)
  connect.mockRestore()
  expect(app.playback()).toMatchObject({ isPlaying: false, error: 'The audio output failed (No route). Tap play to try again.' })
  expect(app.audioErrors.map(error => error.cause)).toContain(cause)

  app.dispatch(playbackActions.play())
  await app.until(selectPositionMs)
  expect(app.playback().error).toBeNull()
})
