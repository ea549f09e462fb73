import { StyleSheet } from 'react-native'
import { Icon } from '@components/icon'
import { Touchable } from '@components/touchable'
import { colors, sizes } from '@styles'

const TONES = { plain: 'secondary', ring: 'text', accent: 'inverse' }

/** A round button that shows only an icon; `label` is what a screen reader says. */
export function IconButton ({ icon, label, kind = 'plain', tone = TONES[kind], size = sizes.touch, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.round, styles[kind], { width: size, height: size }, style]} {...props}>
      <Icon path={icon} size={size / 2} tone={tone} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', borderRadius: sizes.pill },
  ring: { borderWidth: sizes.line, borderColor: colors.text },
  accent: { backgroundColor: colors.accent }
})
