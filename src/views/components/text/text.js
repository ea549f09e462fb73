import { createContext, use } from 'react'
import { StyleSheet, Text as NativeText } from 'react-native'
import { colors, limitGrowth, type } from '@styles'

const LargestScale = createContext()

/** Keeps all the text within it from growing past `scale` times its size. The tightest limit holds. */
export function TextLimit ({ scale, children }) {
  return <LargestScale value={Math.min(scale, use(LargestScale) ?? scale)}>{children}</LargestScale>
}

/** `variant` names an entry of `type`, and `tone` one of `colors`. */
export function Text ({ variant = 'body', tone = 'text', style, ...props }) {
  const inherited = use(LargestScale)
  const largestScale = props.maxFontSizeMultiplier ?? inherited
  const limit = limitGrowth(type[variant], largestScale)
  return <NativeText maxFontSizeMultiplier={largestScale} style={[variants[variant], tones[tone], limit, style]} {...props} />
}

const variants = StyleSheet.create(type)
const tones = StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])))
