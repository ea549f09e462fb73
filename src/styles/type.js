import { PixelRatio, Platform } from 'react-native'

const POINTS_PER_REM = 16
const isBrowser = Platform.OS === 'web'
const rem = points => `${points / POINTS_PER_REM}rem`

// Phones enlarge lettering by themselves; a browser enlarges only what is measured in rem.
const lettering = points => isBrowser ? rem(points) : points

/** How far lettering grows in bars, and in controls that share a line. Either would otherwise crowd out the content. */
export const textScale = { bar: 1.5, control: 1.25 }

/** A length that grows with the user's text size, up to `largestScale`, for room that is kept free for text. */
export function withTextSize (points, largestScale = Infinity) {
  if (!isBrowser) return points * Math.min(PixelRatio.getFontScale(), largestScale)
  return largestScale === Infinity ? rem(points) : `min(${rem(points)}, ${points * largestScale}px)`
}

const system = Platform.select({ web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, sans-serif' })
const monospace = Platform.select({ ios: 'Menlo', android: 'monospace', web: 'ui-monospace, Menlo, monospace' })

const face = (size, lineHeight, fontWeight = '400', fontFamily = system) =>
  ({ fontFamily, fontWeight, fontSize: lettering(size), lineHeight: lettering(lineHeight) })

export const type = {
  display: face(28, 34, '500'),
  title: face(20, 26, '700'),
  body: face(16, 22),
  button: face(16, 22, '500'),
  label: face(14, 20),
  link: face(14, 20, '500'),
  strong: face(14, 20, '600'),
  caption: face(12, 16),
  tag: face(12, 16, '600'),
  readout: face(28, 34, '400', monospace),
  clock: face(16, 22, '400', monospace),
  time: face(13, 18, '400', monospace)
}

/** The browser's counterpart of `maxFontSizeMultiplier`, as a style. */
export function limitGrowth ({ fontSize, lineHeight }, multiplier) {
  if (!isBrowser || !multiplier) return null
  const limit = length => withTextSize(parseFloat(length) * POINTS_PER_REM, multiplier)
  return { fontSize: limit(fontSize), lineHeight: limit(lineHeight) }
}
