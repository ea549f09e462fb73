// The app's audio output for phones, on the library's C++ core.

import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { execa } from 'execa'

import { RATE, toFrames } from '../support/recording-samples.js'
import { BLOCK, PHONE } from './support/engines.js'

const open = () => PHONE.open({ frames: toFrames(1), block: BLOCK, stepBlocks: Math.ceil(toFrames(0.1) / BLOCK) + 1 })

const ffmpeg = async (args, input) => (await execa('ffmpeg', [...args, '-'], { input, encoding: 'buffer', stripFinalNewline: false })).stdout

const encodeNoise = (...encoder) => ffmpeg(['-f', 'lavfi', '-i', `anoisesrc=r=${RATE}:a=0.5:seed=1:d=0.25`, ...encoder])

describe("the phone's output", () => {
  for (const [name, tolerance, ...encoder] of [['FLAC', 0, '-f', 'flac'], ['Vorbis', 1e-6, '-c:a', 'libvorbis', '-f', 'ogg']]) {
    it(`decodes ${name} from base64 to the samples that ffmpeg finds`, async () => {
      const { output, toEncoded } = open()
      const bytes = await encodeNoise(...encoder)
      const expected = new Float32Array(Uint8Array.from(await ffmpeg(['-i', '-', '-f', 'f32le'], bytes)).buffer, 0, toFrames(0.2))

      const samples = (await output.decode(toEncoded(bytes))).getChannelData(0)
      assert.equal(expected.findIndex((sample, frame) => !(Math.abs(sample - samples[frame]) <= tolerance)), -1)
    })
  }

  it("refuses an empty answer, a web page and a file cut inside its header, with the decoder's reason", async () => {
    const { output, toEncoded } = open()
    const answers = [
      toEncoded(Buffer.alloc(0)),
      { dataUrl: `data:text/html, text/html;base64,${btoa('<h1>Sign in to the Wi-Fi</h1>')}` },
      toEncoded((await encodeNoise('-f', 'flac')).subarray(0, 30))
    ]
    for (const encoded of answers) await assert.rejects(output.decode(encoded), /Failed to open memory block/)
  })

  it('follows the delay that the system reports, and keeps it while the system cannot tell', async () => {
    const device = open()
    await device.output.start(() => {})

    const delays = []
    for (const seconds of [0.01, 0.25, 0]) {
      device.setDelay(seconds)
      await device.step()
      device.sendPulses()
      delays.push(device.output.delayFrames())
    }
    assert.deepEqual(delays, [480, 12_000, 12_000])
  })
})
