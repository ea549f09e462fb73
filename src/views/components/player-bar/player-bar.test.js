import { screen, userEvent } from '@testing-library/react-native'
import { showScreen } from '../../../../test/support/player-screens'
import { playbackActions } from '@core/playback'
import { PlayerBar } from './player-bar'

async function openedBy (state) {
  const { navigator } = showScreen(<PlayerBar />, state)
  await userEvent.press(screen.getByTestId('player-bar'))
  return navigator.push.mock.lastCall[0].pathname
}

test('the bar names what is in the player, and plays it without leaving the page', async () => {
  const { sent, navigator } = showScreen(<PlayerBar />, { positionMs: 134_000 })

  await userEvent.press(screen.getByRole('button', { name: 'Play' }))

  expect(screen.getByText('Version A · Night Ferry')).toBeOnTheScreen()
  expect(screen.getByTestId('bar-position')).toHaveTextContent('2:14')
  expect(sent(playbackActions.togglePlay)).toHaveLength(1)
  expect(navigator.push).not.toHaveBeenCalled()
})

test.each([
  ['Version A', { project: { title: 'Slow Wake' } }],
  ['Version A · Night Ferry', { isPreparing: true }],
  ['Preparing…', { isPreparing: true, playback: { isBuffering: true } }],
  ['Offline', { playback: { isOffline: true, isBuffering: true } }],
  ['No sound.', { playback: { error: 'No sound.' } }],
  ['Loading at 2:14…', { playback: { pendingStamp: { label: null, timestampMs: 134_000 } } }]
])('under the title it says "%s"', (text, state) => {
  showScreen(<PlayerBar />, state)

  expect(screen.getByText(text)).toBeOnTheScreen()
})

test('it opens the Player, or Transitions while seams play', async () => {
  expect(await openedBy({})).toBe('/player')
  expect(await openedBy({ playback: { mode: 'transitions' } })).toBe('/projects/project/transitions')
})

test('it is absent until a song is opened', () => {
  showScreen(<PlayerBar />, { song: null })

  expect(screen.queryByTestId('player-bar')).toBeNull()
})
