// Where node-web-audio-api departs from the standard, and from Chromium, these bring it back.

import { execa } from 'execa'

import { RATE } from '../../support/recording-samples.js'
import { splitChannels } from '../../support/renditions.js'

const OGG_PAGE = 'OggS'

/** It plays a frame too many of most durations, and warns about each buffer set to null, which it keeps anyway. */
export function mendSource (source) {
  const prototype = Object.getPrototypeOf(source)
  const start = source.start.bind(source)
  source.start = (when, offset, duration) => duration ? start(when, offset, duration - 0.5 / RATE) : start(when)
  return Object.defineProperty(source, 'buffer', {
    get: () => Reflect.get(prototype, 'buffer', source),
    set: buffer => buffer && Reflect.set(prototype, 'buffer', buffer, source)
  })
}

/** Its Vorbis decoder clips at full scale and runs past the stated length, so Ogg goes to FFmpeg, as in Chromium. */
export async function decode (context, bytes) {
  const input = Buffer.from(bytes)
  if (input.indexOf(OGG_PAGE) !== 0) return context.decodeAudioData(bytes)

  const { stdout } = await execa('ffmpeg', ['-v', 'error', '-i', '-', '-f', 'f32le', '-'], { input, encoding: 'buffer', stripFinalNewline: false })
  const { left, right } = splitChannels(stdout)
  const buffer = context.createBuffer(2, left.length, RATE)
  buffer.copyToChannel(left, 0)
  buffer.copyToChannel(right, 1)
  return buffer
}
