import { screen, userEvent } from '@testing-library/react-native'
import { makeThread, makeVersion, showScreen } from '../../../../test/support/player-screens'
import { playbackActions } from '@core/playback'
import { PlayerPage } from './player'

const threads = [makeThread('intro', 'A', 20), makeThread('verse', 'B', 134), makeThread('chorus', 'C', 140)]

const showPlayer = initial => showScreen(<PlayerPage />, initial)
const press = testID => userEvent.press(screen.getByTestId(testID))
const drawnBy = testID => screen.getByTestId(testID).props

describe('redrawing', () => {
  const STILL_ON_SWITCH = ['version-C', 'play-pause', 'loop', 'profile-high', 'open-comments', 'replay', 'marker-1']

  test('as time passes, only the readout and the playhead are drawn again', () => {
    const { change, redraws } = showPlayer({ threads, playback: { isPlaying: true, pinned: { commentKey: 'verse' } } })
    const still = [...STILL_ON_SWITCH, 'version-A', 'waveform', 'marker-0', 'duration']
    const before = still.map(drawnBy)
    redraws.mockClear()

    for (let positionMs = 100; positionMs <= 3000; positionMs += 100) change({ positionMs })

    expect(screen.getByTestId('position')).toHaveTextContent('0:03')
    expect(redraws).toHaveBeenCalledTimes(6)
    expect(still.filter((testID, index) => drawnBy(testID) !== before[index])).toEqual([])
  })

  test('a version switch leaves the other controls alone', () => {
    const { changePlayback } = showPlayer({ threads, playback: { pinned: { commentKey: 'verse' } } })
    const before = STILL_ON_SWITCH.map(drawnBy)

    changePlayback({ versionId: 'b', flipVersionId: 'a' })

    expect(screen.getByTestId('version-B')).toBeChecked()
    expect(STILL_ON_SWITCH.filter((testID, index) => drawnBy(testID) !== before[index])).toEqual([])
  })
})

test.each([
  ['Loading B at 2:14…', { playback: { pendingStamp: { label: 'B', timestampMs: 134_000 }, isBuffering: true } }],
  ['Offline', { playback: { isOffline: true } }],
  ['Offline', { isPreparing: true, playback: { isOffline: true, isBuffering: true } }],
  ['Loading High…', { playback: { pendingProfile: 'high' } }],
  ['Network too slow for High', { playback: { profile: 'high', isBuffering: true, isTooSlow: true } }],
  ['Buffering…', { playback: { isBuffering: true } }],
  ['Preparing…', { isPreparing: true }],
  ['Slow network. Pause to load all.', { playback: { isRationed: true } }],
  ['Back to A · 0:30', { playback: { backTo: { label: 'A', positionMs: 30_000 } } }],
  ['No room.', { playback: { profileNotice: 'No room.' } }],
  ['No sound.', { playback: { error: 'No sound.' } }],
  ['Nothing is playing. Go back and choose a song.', { song: null, playback: { songId: null } }]
])('the Player says "%s"', (text, state) => {
  showPlayer(state)

  expect(screen.getByText(text)).toBeOnTheScreen()
})

test('the selected profile is the one heard, and a tap on it calls off the other', async () => {
  const { sent } = showPlayer({ playback: { pendingProfile: 'high' } })

  await press('profile-standard')

  expect(screen.getByTestId('profile-standard')).toBeChecked()
  expect(sent(playbackActions.chooseProfile)).toEqual([{ profile: 'standard' }])
})

test('a failure offers Retry, also beside a notice about the profile', async () => {
  const { sent, changePlayback } = showPlayer({ playback: { profileNotice: 'No room.' } })
  expect(screen.queryByText('Retry')).toBeNull()

  changePlayback({ error: 'No sound.' })
  await userEvent.press(screen.getByText('Retry'))

  expect(screen.getByTestId('player-problem')).toHaveTextContent('No room.No sound.Retry')
  expect(sent(playbackActions.play)).toHaveLength(1)
})

test('Loop is on while a passage repeats', async () => {
  const { sent, changePlayback } = showPlayer()

  await userEvent.press(screen.getByRole('switch', { name: 'Loop', checked: false }))
  changePlayback({ loop: { fromSongMs: 0, toSongMs: 5000 } })

  expect(sent(playbackActions.toggleLoop)).toHaveLength(1)
  expect(screen.getByTestId('loop')).toBeChecked()
})

describe('the line by the version buttons', () => {
  const versions = [
    makeVersion('A', { name: 'Mix 1.wav' }),
    makeVersion('B', { name: 'Master.wav', offsetFrames: 72_000 }),
    makeVersion('C', { name: 'Radio.wav', offsetFrames: -21_600, editFromMs: 68_000 }),
    makeVersion('D', { name: 'Ref.mp3', offsetFrames: 1105 })
  ]

  test.each([
    ['a', 'Mix 1.wav · 9 Mar 2026'],
    ['b', 'Master.wav · 9 Mar 2026Lined up by 1.5 s'],
    ['c', 'Radio.wav · 9 Mar 2026Different edit from 1:08Lined up by 0.45 s'],
    ['d', 'Ref.mp3 · 9 Mar 2026Lined up by 23 ms']
  ])('on %s says "%s"', (versionId, text) => {
    showPlayer({ versions, playback: { versionId } })

    expect(screen.getByTestId('audible-version')).toHaveTextContent(text)
  })

  test('claims no lining up when the versions that are left start together', () => {
    showPlayer({ versions: [versions[1], makeVersion('E', { offsetFrames: 72_000 })], playback: { versionId: 'b' } })

    expect(screen.getByTestId('audible-version')).toHaveTextContent('Master.wav · 9 Mar 2026')
  })

  test('leads to the song as delivered, and back from any version', async () => {
    const { sent, changePlayback } = showPlayer({ versions, playback: { versionId: 'b' } })

    await userEvent.press(screen.getByText('Lined up by 1.5 s'))
    changePlayback({ isLinedUp: false, versionId: 'a' })
    await userEvent.press(screen.getByText('As delivered'))

    expect(sent(playbackActions.toggleLineUp)).toHaveLength(2)
  })
})

test('Flip waits for a second version to have been heard, then flips once for each tap', async () => {
  const { sent, changePlayback } = showPlayer()
  expect(screen.getByTestId('flip')).toBeDisabled()

  changePlayback({ flipVersionId: 'c' })
  await userEvent.press(screen.getByText('Flip to C'))

  expect(sent(playbackActions.flip)).toHaveLength(1)
})

test('a single does not repeat its title under itself', () => {
  showPlayer({ project: { title: 'Slow Wake', type: 'single' } })

  expect(screen.getAllByText('Slow Wake')).toHaveLength(1)
  expect(screen.getByText('Single')).toBeOnTheScreen()
})

test('only an album has previous and next song', async () => {
  showPlayer()
  expect(screen.queryByTestId('next-song')).toBeNull()

  const { sent } = showPlayer({ type: 'album', playback: { hasNext: true } })
  await press('next-song')

  expect(sent(playbackActions.nextSong)).toHaveLength(1)
  expect(screen.getByTestId('previous-song')).toBeDisabled()
})
