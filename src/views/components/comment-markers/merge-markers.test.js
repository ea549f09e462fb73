import fc from 'fast-check'
import { sizes, space } from '@styles'
import { mergeMarkers, targetOf } from './merge-markers'

const SCREEN_WIDTH = 320
const axis = { width: SCREEN_WIDTH - 2 * space.lg, fromMs: 0, toMs: 288_000 }
const song = { versions: [] }
const threadsAt = times => times.map((timestampMs, index) => ({ key: `thread-${index}`, timestampMs }))
const crowds = fc.array(fc.nat(axis.toMs + 20_000), { minLength: 80, maxLength: 80 })
  .map(times => threadsAt(times.sort((a, b) => a - b)))
const seeded = { seed: 1, numRuns: 100 }

test('comments far apart get a marker each, at their own moment', () => {
  expect(mergeMarkers(threadsAt([30_000, 134_000]), song, axis).map(({ x }) => x)).toEqual([30, 134])
})

test('comments closer than a thumb share a marker, which stands at the first', () => {
  const threads = threadsAt([30_000, 31_000, 77_000, 78_000])

  expect(mergeMarkers(threads, song, axis)).toEqual([{ x: 30, threads: threads.slice(0, 3) }, { x: 78, threads: [threads[3]] }])
})

test('touch targets stay on screen and never overlap', () => {
  fc.assert(fc.property(crowds, threads => {
    let freeFrom = 0
    for (const { x } of mergeMarkers(threads, song, axis)) {
      const left = space.lg + x - sizes.touch / 2
      expect(left).toBeGreaterThanOrEqual(freeFrom - 1e-9)
      freeFrom = left + sizes.touch
    }
    expect(freeFrom).toBeLessThanOrEqual(SCREEN_WIDTH)
  }), seeded)
})

test('tapping the markers reaches all of eighty comments on the narrowest screen', () => {
  fc.assert(fc.property(crowds, threads => {
    const reached = []
    for (const marker of mergeMarkers(threads, song, axis)) {
      marker.threads.forEach(() => reached.push(targetOf(marker, reached.at(-1)?.key)))
    }
    expect(reached).toEqual(threads)
  }), seeded)
})

test('after its last comment a merged marker starts again', () => {
  const threads = threadsAt([1000, 2000])

  expect(targetOf({ threads }, threads[1].key)).toBe(threads[0])
})
