// Where node-web-audio-api departs from the standard, and from Chromium, these bring it back.

import { RATE } from '../../support/recording-samples.js'

const OGG_PAGE = 'OggS'
const OGG_LENGTH_OFFSET = 6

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

/** It decodes Ogg Vorbis to the end of the last block, past the length that the last page states. */
export async function decodeToLength (context, bytes) {
  const file = Buffer.from(bytes.slice(0))
  const decoded = await context.decodeAudioData(bytes)
  if (file.indexOf(OGG_PAGE) !== 0) return decoded

  const length = Math.min(decoded.length, file.readUInt32LE(file.lastIndexOf(OGG_PAGE) + OGG_LENGTH_OFFSET))
  const trimmed = context.createBuffer(2, length, RATE)
  for (const channel of [0, 1]) trimmed.copyToChannel(decoded.getChannelData(channel).slice(0, length), channel)
  return trimmed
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
