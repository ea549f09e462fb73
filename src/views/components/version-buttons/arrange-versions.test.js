import { sizes } from '@styles'
import { arrangeStrip, arrangeVersions, offsetToReveal } from './arrange-versions'

const SMALL = { width: 296, screenHeight: 568 }
const USUAL = { width: 366, screenHeight: 844 }

test('three versions make one row of tall buttons with their verdicts spelled out', () => {
  expect(arrangeVersions({ count: 3, ...USUAL })).toEqual({ columns: 3, buttonHeight: 72, showsWords: true })
})

test('twelve versions keep their words on a usual phone, and fit two rows on the smallest', () => {
  expect(arrangeVersions({ count: 12, ...USUAL })).toMatchObject({ columns: 4, showsWords: true })
  expect(arrangeVersions({ count: 12, ...SMALL })).toMatchObject({ columns: 6, showsWords: false })
})

test('no button is smaller than a thumb, however many there are', () => {
  for (const screen of [SMALL, USUAL]) {
    for (let count = 1; count <= 60; count++) {
      const { columns, buttonHeight } = arrangeVersions({ count, ...screen })
      expect(Math.min(screen.width / columns, buttonHeight)).toBeGreaterThanOrEqual(sizes.touch)
    }
  }
})

test('a single line opens with its selected button whole, and cuts none to a sliver', () => {
  for (const count of [3, 6, 26]) {
    for (let width = 150; width <= 300; width++) {
      const { buttonWidth } = arrangeStrip({ count, width })
      for (const index of [0, count >> 1, count - 1]) {
        const offset = Math.min(offsetToReveal({ index, buttonWidth, width, offset: 0, isOpening: true }), count * buttonWidth - width)
        const seen = Array.from({ length: count }, (_, at) => Math.min((at + 1) * buttonWidth - offset, offset + width - at * buttonWidth))

        expect(seen[index]).toBeGreaterThan(buttonWidth - 1)
        expect(seen.filter(points => points > 1e-6 && points < 20)).toEqual([])
      }
    }
  }
})
