import { StyleSheet, Text as NativeText } from 'react-native'
import { colors, type } from '@styles'

/** `variant` names an entry of `type`, and `tone` one of `colors`. */
export function Text ({ variant = 'body', tone = 'text', style, ...props }) {
  return <NativeText style={[variants[variant], tones[tone], style]} {...props} />
}

const variants = StyleSheet.create(type)
const tones = StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])))
