import { screen, waitFor, within } from '@testing-library/react-native'

import { startPlayer, withDelivery } from '../../../../test/support/app-playback'
import { showApp, tap } from '../../../../test/support/app-screens'
import { RATE } from '../../../../test/support/recording-samples'

const studio = withDelivery({ 'Harbour/v1.wav': 12, 'Undertow/v1.wav': 12, 'Wake/v1.wav': 4, 'Wake/v2.wav': 12 })

async function start () {
  const app = await startPlayer(studio)
  showApp(app)
  await tap(`project-${studio.project.id}`)
  await tap('open-transitions')
  await screen.findByTestId('seam-1')
  return app
}

const untilSeamSays = (index, text) => within(screen.getByTestId(`seam-${index}`)).findByText(text)

test('each pair of songs is listed with its versions, under 10 s of tail and head and the gap on', async () => {
  await start()

  expect(screen.getAllByTestId(/^seam-/)).toHaveLength(2)
  expect(screen.getByTestId('seam-0')).toHaveTextContent('1→2Harbour · Ainto Undertow · A')
  expect(screen.getByTestId('seam-1')).toHaveTextContent('2→3Undertow · Ainto Wake · B')
  expect(screen.getAllByText('10 s')).toHaveLength(2)
  expect(screen.getByTestId('gap')).toBeChecked()
  expect(screen.getByTestId('gap')).toHaveTextContent('CD gap2 s of silence between songs')
})

test('a tapped seam plays and is marked, and the button pauses and resumes it there', async () => {
  const app = await start()

  await tap('seam-1')
  await untilSeamSays(1, 'Playing')
  expect(app.playback()).toMatchObject({ mode: 'transitions', songId: studio.project.songs[1].id })
  expect(screen.getByTestId('seam-0')).not.toHaveTextContent(/Playing|Paused/)

  await tap('play-transitions')
  await untilSeamSays(1, 'Paused')
  await tap('play-transitions')
  await untilSeamSays(1, 'Playing')
})

test('the tail stops at 3 s, and new lengths reach the seam being heard', async () => {
  const app = await start()
  await tap('play-transitions')
  await untilSeamSays(0, 'Playing')

  for (let seconds = 9; seconds >= 3; seconds--) {
    await tap('tail-less')
    await waitFor(() => expect(screen.getByTestId('tail-seconds')).toHaveTextContent(`${seconds} s`))
  }
  await tap('head-more')

  expect(screen.getByTestId('tail-less')).toBeDisabled()
  await waitFor(() => expect(app.playback().excerpts.slice(0, 3))
    .toMatchObject([{ from: 9 * RATE, to: 12 * RATE }, { isSilent: true }, { from: 0, to: 11 * RATE }]))
})

test('the gap can be turned off', async () => {
  const app = await start()
  await tap('play-transitions')
  await untilSeamSays(0, 'Playing')
  const gaps = () => app.playback().excerpts.filter(excerpt => excerpt.isSilent)
  expect(gaps()).toHaveLength(2)

  await tap('gap')

  await waitFor(() => expect(screen.getByTestId('gap')).not.toBeChecked())
  await waitFor(() => expect(gaps()).toEqual([]))
})
