import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { makeThread, makeVersion, showScreen } from '../../../../test/support/player-screens'
import { commentsActions } from '@core/comments'
import { playbackActions } from '@core/playback'
import { PlayerPage } from './player'

const threads = [makeThread('intro', 'A', 20), makeThread('verse', 'B', 134), makeThread('chorus', 'C', 140)]
const pinnedAt = commentKey => ({ threads, playback: { pinned: { commentKey } } })

const showPlayer = initial => showScreen(<PlayerPage />, initial)
const waveform = () => screen.getByTestId('waveform')
const touch = (name, x) => fireEvent(waveform(), name, { nativeEvent: { pageX: x + 16, locationX: x } })
const adjust = actionName => fireEvent(waveform(), 'accessibilityAction', { nativeEvent: { actionName } })
const press = testID => userEvent.press(screen.getByTestId(testID))
const drawnBy = testID => screen.getByTestId(testID).props

describe('the waveform', () => {
  test('sixty scrub events show their place and make one seek, when the finger lifts', () => {
    const { sent } = showPlayer()

    touch('responderGrant', 74)
    for (let x = 75; x <= 134; x++) touch('responderMove', x)
    expect(screen.getByTestId('position')).toHaveTextContent('2:14')
    expect(sent(playbackActions.seek)).toEqual([])

    touch('responderRelease', 134)
    expect(sent(playbackActions.seek)).toEqual([{ positionMs: 134_000 }])
  })

  test('a scrub that the system interrupts seeks nowhere', () => {
    const { sent } = showPlayer()

    touch('responderGrant', 74)
    touch('responderTerminate', 74)

    expect(sent(playbackActions.seek)).toEqual([])
    expect(screen.getByTestId('position')).toHaveTextContent('0:00')
  })

  test('a screen reader moves it five seconds at a time, within the song', () => {
    const { sent } = showPlayer({ positionMs: 2000 })

    adjust('increment')
    adjust('decrement')

    expect(sent(playbackActions.seek)).toEqual([{ positionMs: 7000 }, { positionMs: 0 }])
  })

  test('its spoken value follows jumps and pauses, but not the ticking position', () => {
    const { change, changePlayback } = showPlayer({ playback: { isPlaying: true } })

    for (const positionMs of [900, 1800, 2700]) change({ positionMs })
    expect(waveform()).toHaveAccessibilityValue({ now: 0, text: 'Playing from 0:00 of 5:00' })

    change({ positionMs: 134_000 })
    change({ positionMs: 135_000 })
    expect(waveform()).toHaveAccessibilityValue({ text: 'Playing from 2:14 of 5:00' })

    changePlayback({ isPlaying: false })
    expect(waveform()).toHaveAccessibilityValue({ text: '2:15 of 5:00' })
  })

  test('it says where a shorter version ends', () => {
    const { changePlayback } = showPlayer({ versions: [makeVersion('A'), makeVersion('B', { durationMs: 290_000 })] })
    const end = () => screen.queryByText(/ends at/, { includeHiddenElements: true })
    expect(end()).toBeNull()

    changePlayback({ versionId: 'b' })
    expect(end()).toHaveTextContent('B ends at 4:50')
  })
})

describe('redrawing', () => {
  const STILL_ON_SWITCH = ['version-C', 'play-pause', 'profile-high', 'open-comments', 'replay', 'marker-1']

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
    const { changePlayback } = showPlayer(pinnedAt('verse'))
    const before = STILL_ON_SWITCH.map(drawnBy)

    changePlayback({ versionId: 'b', flipVersionId: 'a' })

    expect(screen.getByTestId('version-B')).toBeChecked()
    expect(STILL_ON_SWITCH.filter((testID, index) => drawnBy(testID) !== before[index])).toEqual([])
  })
})

describe('comments', () => {
  test('markers say where they lead, and go there', async () => {
    const { sent } = showPlayer({ threads })

    await userEvent.press(screen.getByRole('button', { name: 'Comment by Artist. Go to 0:20 in version A' }))
    await userEvent.press(screen.getByRole('button', { name: '2 comments. Go to 2:14 in version B' }))

    expect(sent(commentsActions.goTo)).toEqual([{ key: 'intro' }, { key: 'verse' }])
  })

  test('the pinned comment leads to its neighbours in song order, and replays', async () => {
    const { sent, changePlayback } = showPlayer(pinnedAt('verse'))
    expect(screen.getByText('Note verse')).toBeOnTheScreen()

    for (const testID of ['pinned-previous', 'pinned-next', 'replay']) await press(testID)
    expect(sent(commentsActions.goTo)).toEqual([{ key: 'intro' }, { key: 'chorus' }])
    expect(sent(playbackActions.replayStamp)).toHaveLength(1)

    changePlayback({ pinned: { commentKey: 'chorus' } })
    expect(screen.getByTestId('pinned-next')).toBeDisabled()
  })

  test('a pinned comment that is deleted goes away', () => {
    const { change } = showPlayer(pinnedAt('verse'))

    change({ threads: [threads[0]] })

    expect(screen.queryByTestId('pinned-comment')).toBeNull()
  })

  test('playback is told the moments that one tap can reach, until the Player closes', () => {
    const { sent } = showPlayer(pinnedAt('verse'))
    const shown = () => sent(playbackActions.stampsShown).at(-1).stamps.map(({ timestampMs }) => timestampMs)
    expect(shown()).toEqual([140_000, 134_000, 20_000])

    screen.unmount()
    expect(shown()).toEqual([])
  })

  test('the Comments button counts what is new, and opens the sheet', async () => {
    const { sent } = showPlayer({ newCount: 3 })

    await userEvent.press(screen.getByRole('button', { name: 'Comments, 3 new' }))

    expect(screen.getByTestId('comments-new')).toBeOnTheScreen()
    expect(sent(commentsActions.sheetOpened)).toEqual([{ songId: 'song' }])
  })
})

test.each([
  ['Loading B at 2:14…', { playback: { pendingStamp: { label: 'B', timestampMs: 134_000 }, isBuffering: true } }],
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
