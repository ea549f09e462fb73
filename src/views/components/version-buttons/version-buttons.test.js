import { fireEvent, screen, userEvent, within } from '@testing-library/react-native'
import { makeVersion, showScreen } from '../../../../test/support/player-screens'
import { playbackActions } from '@core/playback'
import { VersionButtons } from './version-buttons'

const button = label => screen.getByTestId(`version-${label}`)
const alphabet = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map(label => makeVersion(label))

test('a version is chosen as the finger lands, and not again when it lifts', () => {
  const { sent } = showScreen(<VersionButtons />)

  fireEvent(button('B'), 'pressIn')
  expect(sent(playbackActions.selectVersion)).toEqual([{ versionId: 'b' }])

  fireEvent(button('B'), 'pressOut')
  fireEvent.press(button('B'))
  expect(sent(playbackActions.selectVersion)).toHaveLength(1)
})

test("a screen reader's activation chooses a version, also straight after a tap", async () => {
  const { sent } = showScreen(<VersionButtons />)

  await userEvent.press(button('B'))
  fireEvent.press(button('B'))
  fireEvent.press(button('C'))

  expect(sent(playbackActions.selectVersion).map(({ versionId }) => versionId)).toEqual(['b', 'b', 'c'])
})

test('each button shows and speaks its verdict, speaks its name, and the audible one is checked', () => {
  showScreen(<VersionButtons />, {
    versions: [makeVersion('A', { verdict: 'changes_requested' }), makeVersion('B', { verdict: 'approved', name: 'A cappella.wav' })]
  })

  expect(screen.getByRole('radio', { name: 'Version A, changes requested' })).toBeChecked()
  expect(screen.getByRole('radio', { name: 'Version B, approved, A cappella.wav' })).not.toBeChecked()
  expect(within(button('B')).getByText('Approved')).toBeOnTheScreen()
})

test('a version that is loading cannot be chosen, and a failed one offers Retry', async () => {
  const { sent } = showScreen(<VersionButtons />, { playback: { versionStates: { b: 'loading', c: 'failed' } } })

  await userEvent.press(button('B'))
  await userEvent.press(button('C'))

  expect(within(button('C')).getByText('Retry')).toBeOnTheScreen()
  expect(button('B')).toBeDisabled()
  expect(sent(playbackActions.selectVersion)).toEqual([])
  expect(sent(playbackActions.retryVersion)).toEqual([{ versionId: 'c' }])
})

test('offline, a version that is not loaded is disabled and does not claim to be loading', () => {
  showScreen(<VersionButtons />, { playback: { versionStates: { b: 'offline' } } })

  expect(screen.getByRole('radio', { name: 'Version B, open, not loaded, offline' })).toBeDisabled()
})

test("playback hears that the buttons are on screen, but not under another song's sheet or once they are gone", () => {
  const { sent, change } = showScreen(<VersionButtons />)
  const reports = () => sent(playbackActions.versionButtonsShown).map(({ isShown }) => isShown)

  change({ sheetSongId: 'song' })
  expect(reports()).toEqual([true])

  change({ sheetSongId: 'another' })
  change({ sheetSongId: null })
  screen.unmount()
  expect(reports()).toEqual([true, false, true, false])
})

test('a compact row that overflows waits for the finger to lift, so that scrolling it never switches', () => {
  const { sent } = showScreen(<VersionButtons compact />, { versions: alphabet })
  fireEvent(screen.getByLabelText('Versions'), 'layout', { nativeEvent: { layout: { width: 170 } } })

  fireEvent(button('B'), 'pressIn')
  expect(sent(playbackActions.selectVersion)).toEqual([])

  fireEvent.press(button('Z'))
  expect(sent(playbackActions.selectVersion)).toEqual([{ versionId: 'z' }])
})
