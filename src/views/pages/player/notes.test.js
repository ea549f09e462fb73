import { screen, userEvent, within } from '@testing-library/react-native'
import { makeThread, makeVersion, showScreen } from '../../../../test/support/player-screens'
import { commentsActions } from '@core/comments'
import { playbackActions } from '@core/playback'
import { PlayerPage } from './player'

const replies = [{ key: 'older', body: 'Which one?' }, { key: 'newer', authorName: 'Engineer', body: 'Lifted it, also at 3:10.' }]
const threads = [makeThread('intro', 'A', 20, { body: 'Harsh at 0:18-0:25' }), makeThread('verse', 'B', 134, { replies }), makeThread('chorus', 'C', 140)]
const pinnedAt = commentKey => ({ threads, playback: { pinned: { commentKey } } })

const showPlayer = initial => showScreen(<PlayerPage />, initial)
const press = testID => userEvent.press(screen.getByTestId(testID))

test('markers say where they lead, and go there', async () => {
  const { sent } = showPlayer({ threads })

  await userEvent.press(screen.getByRole('button', { name: 'Comment by Artist. Go to 0:20 in version A' }))
  await userEvent.press(screen.getByRole('button', { name: '2 comments. Go to 2:14 in version B' }))

  expect(sent(commentsActions.goTo)).toEqual([{ key: 'intro' }, { key: 'verse' }])
})

test('the pinned comment leads to its neighbours in song order, and replays', async () => {
  const { sent, changePlayback } = showPlayer(pinnedAt('verse'))
  expect(screen.getByText('Note verse')).toBeOnTheScreen()

  for (const testID of ['pinned-previous', 'pinned-next', 'pinned-stamp', 'replay']) await press(testID)
  expect(sent(commentsActions.goTo)).toEqual([{ key: 'intro', isStep: true }, { key: 'chorus', isStep: true }, { key: 'verse' }])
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
  const shown = () => sent(playbackActions.stampsShown).at(-1).stamps.map(({ timestampMs, isStep }) => [timestampMs, isStep])
  expect(shown()).toEqual([[140_000, true], [134_000, false], [20_000, true], [20_000, false], [140_000, false]])

  screen.unmount()
  expect(shown()).toEqual([])
})

test('the Comments button counts what is new, and opens the sheet', async () => {
  const { sent } = showPlayer({ newCount: 3 })

  await userEvent.press(screen.getByRole('button', { name: 'Comments, 3 new' }))

  expect(screen.getByTestId('comments-new')).toBeOnTheScreen()
  expect(sent(commentsActions.sheetOpened)).toEqual([{ songId: 'song' }])
})

test('an unsent comment shows on the Comments button until it has gone', () => {
  const { change } = showPlayer({ unsentCount: 1 })
  expect(screen.getByRole('button', { name: 'Comments, 1 unsent' })).toHaveTextContent(/1 unsent/)

  change({ unsentCount: 0 })
  expect(screen.queryByText(/unsent/)).toBeNull()
})

test('the pinned comment shows its newest reply, and Reply opens the sheet on its thread', async () => {
  const { sent } = showPlayer(pinnedAt('verse'))

  await press('pinned-reply')

  expect(screen.getByTestId('pinned-newest-reply')).toHaveTextContent('EngineerLifted it, also at 3:10.')
  expect(sent(commentsActions.sheetOpened)).toEqual([{ songId: 'song', replyToKey: 'verse' }])
})

test('times typed in the pinned comment and in its reply can be tapped', async () => {
  const { sent, changePlayback } = showPlayer(pinnedAt('intro'))

  await userEvent.press(screen.getByText('0:18-0:25'))
  changePlayback({ pinned: { commentKey: 'verse' } })
  await userEvent.press(screen.getByText('3:10'))

  expect(sent(commentsActions.goToTime)).toMatchObject([{ key: 'intro', timestampMs: 18_000, endMs: 25_000 }, { key: 'newer', timestampMs: 190_000 }])
})

test.each([
  ['verse', 'c', 'Different edit from 1:08'],
  ['chorus', 'a', 'Different edit from 1:08 in C'],
  ['intro', 'c', undefined],
  ['verse', 'a', undefined],
  ['chorus', 'c', undefined]
])('with C edited, the %s note heard in %s warns: %s', (commentKey, versionId, warning) => {
  const versions = [makeVersion('A'), makeVersion('B'), makeVersion('C', { editFromMs: 68_000 })]
  showPlayer({ versions, threads, playback: { versionId, pinned: { commentKey, ...threads.find(({ key }) => key === commentKey) } } })

  expect(within(screen.getByTestId('pinned-comment')).queryByText(/Different edit/)?.props.children).toBe(warning)
})
