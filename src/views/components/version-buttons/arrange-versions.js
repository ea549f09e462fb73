import { sizes } from '@styles'

const WIDTH_FOR_A_WORD = 84
const ROW_WITH_WORDS = 72
const TALL_BUTTON = 72
// What the rest of the Player needs at the least.
const OTHER_CONTROLS = 540

/**
 * Lays out the Player's version buttons so that all are in sight: a row that scrolled could not
 * act on touch-down. Verdicts are spelled out while there is room, and shrink to icons after that.
 */
export function arrangeVersions ({ count, width, screenHeight }) {
  const wordColumns = Math.max(1, Math.floor(width / WIDTH_FOR_A_WORD))
  const wordRows = Math.max(1, Math.floor((screenHeight - OTHER_CONTROLS) / ROW_WITH_WORDS))
  const showsWords = count <= wordColumns * wordRows
  const rows = Math.ceil(count / (showsWords ? wordColumns : Math.floor(width / sizes.touch)))
  const isTall = showsWords && rows === 1 && screenHeight >= sizes.tallScreen

  return { showsWords, columns: Math.ceil(count / rows), buttonHeight: isTall ? TALL_BUTTON : sizes.touch }
}

/** Sizes the buttons of a single line. One that overflows shows some whole and one by half, which says that it scrolls. */
export function arrangeStrip ({ count, width }) {
  const overflows = count * sizes.touch > width
  const inSight = overflows ? Math.round(width / sizes.touch) - 0.5 : count
  return { overflows, buttonWidth: Math.max(width / inSight, sizes.touch) }
}

/** Where such a line scrolls to show a button. Once open, it stays put if the button can be seen, so none moves under a finger. */
export function offsetToReveal ({ index, buttonWidth, width, offset, isOpening }) {
  const left = index * buttonWidth - offset
  const seen = Math.min(left + buttonWidth, width - left)
  if (seen > (isOpening ? buttonWidth - sizes.line : buttonWidth / 4)) return offset
  return Math.max(0, index - Math.floor(width / buttonWidth / 2)) * buttonWidth
}
