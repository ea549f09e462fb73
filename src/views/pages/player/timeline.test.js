import { fireEvent, screen } from '@testing-library/react-native'
import { makeThread, makeVersion, showScreen } from '../../../../test/support/player-screens'
import { playbackActions } from '@core/playback'
import { PlayerPage } from './player'

const HIDDEN_TOO = { includeHiddenElements: true }

const showPlayer = initial => showScreen(<PlayerPage />, initial)
const waveform = () => screen.getByTestId('waveform')
const touch = (name, x) => fireEvent(waveform(), name, { nativeEvent: { pageX: x + 16, locationX: x } })
const adjust = actionName => fireEvent(waveform(), 'accessibilityAction', { nativeEvent: { actionName } })

test('sixty scrub events show their place and make one seek, when the finger lifts', () => {
  const { sent } = showPlayer()

  touch('responderGrant', 74)
  for (let x = 75; x <= 134; x++) touch('responderMove', x)
  expect(screen.getByTestId('position')).toHaveTextContent('2:14')
  expect(sent(playbackActions.seek)).toEqual([])

  touch('responderRelease', 134)
  expect(sent(playbackActions.seek)).toEqual([{ songMs: 134_000 }])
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

  expect(sent(playbackActions.seek)).toEqual([{ songMs: 7000 }, { songMs: 0 }])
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

describe('with a version that has a 20 s longer lead-in', () => {
  const song = {
    versions: [makeVersion('A', { durationMs: 280_000 }), makeVersion('B', { offsetFrames: 20 * 48_000 })],
    threads: [makeThread('first', 'A', 100), makeThread('second', 'B', 220)],
    songPositionMs: 100_000
  }

  test('markers, playhead and loop follow the music, and a switch moves none of them', () => {
    const { changePlayback } = showPlayer({ ...song, playback: { loop: { fromSongMs: 97_000, toSongMs: 105_000 } } })

    for (const versionId of ['a', 'b']) {
      changePlayback({ versionId })
      expect(screen.getByTestId('playhead', HIDDEN_TOO)).toHaveStyle({ transform: [{ translateX: 120 }] })
      expect(screen.getByTestId('looped-passage', HIDDEN_TOO)).toHaveStyle({ left: 117, width: 8 })
      expect(screen.getByTestId('marker-0')).toHaveStyle({ left: 112 })
      expect(screen.getByTestId('marker-1')).toHaveStyle({ left: 212 })
    }
  })

  test.each([['a', '1:40', '4:40'], ['b', '2:00', '5:00']])("a scrub on %s reads the file's own time, and seeks to the same bar", (versionId, time, end) => {
    const { sent } = showPlayer({ ...song, playback: { versionId } })

    touch('responderGrant', 120)
    expect(screen.getByTestId('position')).toHaveTextContent(time)
    touch('responderRelease', 120)

    expect(sent(playbackActions.seek)).toEqual([{ songMs: 100_000 }])
    expect(screen.getByTestId('duration')).toHaveTextContent(end)
    expect(waveform()).toHaveAccessibilityValue({ text: `${time} of ${end}` })
  })

  test('the other version says where it starts, and reads 0:00 until then', () => {
    const { sent, changePlayback } = showPlayer(song)
    expect(screen.getByText('A starts 20 s in', HIDDEN_TOO)).toBeOnTheScreen()

    touch('responderGrant', 5)
    expect(screen.getByTestId('position')).toHaveTextContent('0:00')
    touch('responderRelease', 5)
    expect(sent(playbackActions.seek)).toEqual([{ songMs: -15_000 }])

    changePlayback({ versionId: 'b' })
    expect(screen.queryByText(/starts|ends/, HIDDEN_TOO)).toBeNull()
  })
})
