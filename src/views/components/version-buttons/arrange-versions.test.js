import { sizes } from '@styles'
import { arrangeVersions } from './arrange-versions'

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
