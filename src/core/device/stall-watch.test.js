import { withStallWatch } from './stall-watch'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function open () {
  const context = { currentTime: 0 }
  const output = withStallWatch({ context, async start () {}, stop () {}, close () {} })
  const onStop = jest.fn()
  return { context, output, onStop, start: () => output.start(() => {}, onStop) }
}

test('a clock that pauses for a change of headphones is left alone, and one that stays still is reported once', async () => {
  const { context, onStop, start } = open()
  await start()
  for (let change = 0; change < 3; change++) {
    jest.advanceTimersByTime(1200)
    context.currentTime++
  }
  expect(onStop).not.toHaveBeenCalled()

  jest.advanceTimersByTime(10_000)
  expect(onStop.mock.calls).toEqual([[new Error('The audio engine stopped by itself')]])
})

test.each(['stop', 'close'])('a %s that was asked for is not reported, even when it overtakes the start', async end => {
  const { output, onStop, start } = open()
  await start()
  output[end]()
  jest.advanceTimersByTime(10_000)

  await Promise.all([start(), output[end]()])
  jest.advanceTimersByTime(10_000)
  expect(onStop).not.toHaveBeenCalled()
})
