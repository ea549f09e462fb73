import { songMsAt, xOf } from './time-axis'
import { waveformPath } from './waveform-path'

const HEIGHT = 100
const axis = { width: 300, fromMs: 0, toMs: 300_000 }
const steady = (level, durationMs = axis.toMs) => ({ waveformPeaks: Array(200).fill(level), durationMs })

function barsOf (version, onAxis = axis) {
  const bars = waveformPath(version, onAxis, HEIGHT).matchAll(/M([\d.]+) ([\d.]+)v([\d.]+)/g)
  return [...bars].map(([, x, top, height]) => ({ x: Number(x), top: Number(top), height: Number(height) }))
}

test('a version at half the level is drawn half as high, round the same centre line', () => {
  expect(barsOf(steady(0.8))[0]).toMatchObject({ top: 10, height: 80 })
  expect(barsOf(steady(0.4))[0]).toMatchObject({ top: 30, height: 40 })
})

test('a shorter version stops at its own end instead of being stretched', () => {
  expect(barsOf(steady(0.5)).at(-1).x).toBe(298)
  expect(barsOf(steady(0.5, 150_000)).at(-1).x).toBe(148)
})

test('the same moment of a long, a short and a trimmed version is drawn at the same place', () => {
  const withHitAt = (index, durationMs) => ({ durationMs, waveformPeaks: steady(0).waveformPeaks.with(index, 1) })
  const hit = version => barsOf(version).find(({ height }) => height === HEIGHT).x

  expect(hit(withHitAt(50, 300_000))).toBe(hit(withHitAt(100, 150_000)))
  expect(hit(withHitAt(50, 300_000))).toBe(hit({ ...withHitAt(60, 150_000), offsetFrames: -30 * 48_000 }))
})

test('no peak is lost when several share a bar', () => {
  for (let index = 0; index < 200; index++) {
    const version = { ...steady(0.1), waveformPeaks: steady(0.1).waveformPeaks.with(index, 0.9) }
    expect(Math.max(...barsOf(version, { ...axis, width: 288 }).map(({ height }) => height))).toBe(90)
  }
})

test('silence shows as a thin line, and peaks past full scale stay inside the box', () => {
  expect(barsOf(steady(0))[0].height).toBe(1)
  expect(barsOf(steady(1.3))[0]).toMatchObject({ top: 0, height: HEIGHT })
})

test('nothing is drawn before the axis has a width or a length', () => {
  expect(barsOf(steady(1), { ...axis, width: 0 })).toEqual([])
  expect(barsOf(steady(1), { ...axis, toMs: 0 })).toEqual([])
})

test('places and moments convert both ways and stop at the ends of the song', () => {
  expect([-1, 134_000, 400_000].map(ms => xOf(ms, axis))).toEqual([0, 134, 300])
  expect([-20, 134, 500].map(x => songMsAt(x, axis))).toEqual([0, 134_000, 300_000])
})
