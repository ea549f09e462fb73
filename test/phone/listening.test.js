import { createPhone, PLATFORM } from '../support/native'
import { rulerPosition, toFrames } from '../support/recording-samples'
import { fallSilent, hear, launchPlaying, launchSignedIn, savedTokens, useStudio } from './studio'

const FADE_FRAMES = 480
const studio = useStudio()

test('a version button switches on the same clock, and the lock screen names the new version', async () => {
  const app = await launchPlaying(studio)
  const before = await hear(app, 'B')
  await app.tap('version-A')
  const after = await hear(app, 'A')

  expect(after.position - after.at).toBe(before.position - before.at)
  await app.eventually(() => expect(app.lockScreen.read()).toEqual({
    title: 'Harbour',
    artist: 'Version A · 1.wav · Night Ferry',
    isPlaying: true,
    buttons: ['play', 'pause', 'next', 'previous']
  }))
})

test("a comment's timestamp goes to that moment in that version", async () => {
  const [song] = studio.album.songs
  const { createComment } = await global.importNative('server/comments/index.js')
  const fields = { clientId: 'a-note-on-the-snare', songId: song.id, versionId: song.versions[0].id, timestampMs: 25_000 }
  const comment = createComment(studio.backend.data, { ...fields, authorId: studio.user.id, body: 'The snare is late here.' })

  const app = await launchPlaying(studio)
  await app.tap('open-comments')
  const from = app.speaker.now()
  await app.tap(`stamp-${comment.id}`)
  await hear(app, 'A', from)

  const { position } = app.speaker.runs(from).find(run => run.label === 'A')
  expect(position - rulerPosition(25)).toBeGreaterThanOrEqual(0)
  expect(position - rulerPosition(25)).toBeLessThanOrEqual(FADE_FRAMES)
})

test('opening a song shows no controls and leaves the audio to other apps', async () => {
  const app = await launchSignedIn(studio)
  await app.tap(`project-${studio.album.id}`)
  await app.tap(`song-${studio.album.songs[0].id}`)
  await app.eventually(() => expect(app.screen.getByTestId('version-A')).toBeEnabled())

  expect(app.lockScreen.read()).toBeNull()
  expect(app.speaker.now()).toBe(0)
})

test('the lock screen pauses, plays and skips, and so does a headset', async () => {
  const app = await launchPlaying(studio)
  app.lockScreen.press('pause')
  await fallSilent(app)

  app.lockScreen.pressHeadset()
  await hear(app, 'B')

  app.lockScreen.press('next')
  await app.eventually(() => expect(app.lockScreen.read()).toMatchObject({ title: 'Wake', isPlaying: true }))
  await hear(app, 'C')

  app.lockScreen.press('previous')
  await app.eventually(() => expect(app.lockScreen.read().title).toBe('Harbour'))
})

test('the echo of a quick pause and play, and the end of the silent loop, do not stop the music', async () => {
  const app = await launchPlaying(studio)
  for (const button of ['pause', 'play', 'pause', 'play']) app.lockScreen.press(button)
  await hear(app, 'B', app.speaker.now() + toFrames(0.3))
  app.lockScreen.finishLap()

  await hear(app, 'B', app.speaker.now() + toFrames(0.5))
  expect(app.lockScreen.read().isPlaying).toBe(true)
})

test('a call pauses, its end starts nothing, and play goes on from where it stopped', async () => {
  const app = await launchPlaying(studio)
  app.beginCall()
  await fallSilent(app)
  const stopped = app.speaker.runs().at(-1)

  const from = app.speaker.now()
  app.endCall()
  await app.settle()
  await fallSilent(app)
  expect(app.speaker.now()).toBe(from)

  app.lockScreen.press('play')
  await hear(app, 'B', from)
  const [resumed] = app.speaker.runs(from)
  expect(Math.abs(resumed.position - stopped.position - stopped.frames)).toBeLessThanOrEqual(2 * FADE_FRAMES)
})

test('pulled headphones pause', async () => {
  const app = await launchPlaying(studio)
  app.pullHeadphones()

  await fallSilent(app)
  expect(app.screen.getByTestId('play-pause')).toHaveAccessibleName('Play')
})

test('an engine that stops without a word shows as paused, says why, and plays again', async () => {
  const warn = jest.spyOn(console, 'warn')
  const app = await launchPlaying(studio)
  warn.mockImplementationOnce(() => {})
  app.speaker.interrupt()

  await fallSilent(app)
  await app.screen.findByText(/The audio engine stopped by itself/)
  expect(app.screen.getByTestId('play-pause')).toHaveAccessibleName('Play')
  expect(warn).toHaveBeenCalledWith(expect.objectContaining({ kind: 'output' }))

  await app.tap('play-pause')
  await hear(app, 'B')
})

test('the position is what has come out of slow headphones, not what has gone in', async () => {
  const app = await launchPlaying(studio)
  const { selectPositionMs } = require('@core/playback')
  app.speaker.setDelay(0.5)
  await hear(app, 'B', app.speaker.now() + toFrames(0.6))

  await app.eventually(() => {
    const { position, frames } = app.speaker.runs().at(-1)
    expect((position + frames) / toFrames(1) - app.select(selectPositionMs) / 1000).toBeCloseTo(0.5, 1)
  })
})

test('a token that expires on a locked phone is replaced with no prompt, and the album plays on', async () => {
  const phone = createPhone()
  const app = await launchPlaying(studio, phone)
  const [first] = savedTokens(phone)
  phone.isLocked = true
  await studio.expireTokens()

  app.lockScreen.press('next')
  await hear(app, 'C')
  await app.eventually(() => expect(savedTokens(phone)).toEqual([expect.not.stringContaining(first)]))
  expect(phone.prompts).toBe(0)
  expect(phone.hasHeadlessTask).toBe(PLATFORM === 'android')
})

test('signing out takes the song off the lock screen', async () => {
  const phone = createPhone()
  const app = await launchPlaying(studio, phone)
  await app.signOut()

  await fallSilent(app)
  await app.eventually(() => expect(app.lockScreen.read()).toBeNull())
  expect(savedTokens(phone)).toEqual([])
})
