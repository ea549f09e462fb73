import { openAudioOutput } from './audio-output.web'

let output

beforeEach(async () => {
  const { AudioContext } = await global.importNative('node-web-audio-api')
  global.AudioContext = function (options) { return new AudioContext({ ...options, latencyHint: 'playback', sinkId: { type: 'none' } }) }
  output = openAudioOutput()
})
afterEach(() => output.close())

test('audio that the browser suspends is reported, and starts again', async () => {
  for (let time = 0; time < 2; time++) {
    const error = await new Promise(resolve => output.start(() => output.context.suspend(), resolve))
    expect(error.message).toBe('The browser has suspended the audio')
  }
})

test.each([[0.25, 12_480], [undefined, 480]])("the delay is the context's own and the device's %s s", (outputLatency, frames) => {
  Object.defineProperties(output.context, { baseLatency: { value: 0.01 }, outputLatency: { value: outputLatency } })
  expect(output.delayFrames()).toBe(frames)
})
