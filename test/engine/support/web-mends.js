// Where node-web-audio-api departs from the standard, and from Chromium, these bring it back.

import { execa } from 'execa'

import { RATE } from '../../support/recording-samples.js'
import { splitChannels } from '../../support/renditions.js'

const OGG_PAGE = 'OggS'

/** It plays a frame too many of most durations, and warns about each buffer set to null, which it keeps anyway. */
export function mendSource (source) {
  const prototype = Object.getPrototypeOf(source)
  const start = source.start.bind(source)
  source.start = (when, offset, duration) => start(when, offset, duration - 0.5 / RATE)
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

/**
 * It leaves a held ramp at its old place in the queue, so that a later event overtakes it and the
 * gain jumps. This does what the standard says: it replaces the ramp with the part that comes before the hold.
 */
export function mendHold (node) {
  const { gain } = node
  let points = []

  for (const method of ['setValueAtTime', 'linearRampToValueAtTime']) {
    const original = gain[method].bind(gain)
    gain[method] = (value, time) => {
      points.push({ value, time, isRamp: method !== 'setValueAtTime' })
      return original(value, time)
    }
  }

  gain.cancelAndHoldAtTime = time => {
    const next = points.find(point => point.time > time)
    if (!next) return
    points = points.filter(point => point.time <= time)
    const last = points.at(-1)
    gain.cancelScheduledValues(time + 0.5 / RATE)
    if (!next.isRamp || last.time === time) return
    gain.linearRampToValueAtTime(last.value + (next.value - last.value) * (time - last.time) / (next.time - last.time), time)
  }
  return node
}
