import { StyleSheet, Text as NativeText } from 'react-native'
import { colors, limitGrowth, type } from '@styles'

/** `variant` names an entry of `type`, and `tone` one of `colors`. */
export function Text ({ variant = 'body', tone = 'text', style, ...props }) {
  const limit = limitGrowth(type[variant], props.maxFontSizeMultiplier)
  return <NativeText style={[variants[variant], tones[tone], limit, style]} {...props} />
}

const variants = StyleSheet.create(type)
const tones = StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])))
