import { StyleSheet } from 'react-native'
import { Icon } from '@components/icon'
import { Spinner } from '@components/spinner'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, sizes, space } from '@styles'

const LETTERING = {
  outline: { variant: 'button', tone: 'text' },
  primary: { variant: 'button', tone: 'inverse' },
  selected: { variant: 'button', tone: 'inverse' },
  danger: { variant: 'button', tone: 'error' },
  link: { variant: 'link', tone: 'accent' },
  quiet: { variant: 'label', tone: 'secondary' }
}

/** `children` follow the label, whose type is `variant`. A `busy` button shows a spinner and cannot be pressed. */
export function Button ({ label, icon, kind = 'outline', variant = LETTERING[kind].variant, busy = false, disabled, style, children, ...props }) {
  const { tone } = LETTERING[kind]

  return (
    <Touchable meaning={label} aria-busy={busy} disabled={disabled || busy} style={[styles.button, styles[kind], style]} {...props}>
      {busy && <Spinner tone={tone} />}
      {icon && !busy && <Icon path={icon} size={sizes.smallIcon} tone={tone} />}
      <Text variant={variant} tone={tone} style={styles.label}>{label}</Text>
      {children}
    </Touchable>
  )
}

const box = { borderWidth: sizes.line, borderRadius: sizes.radius, paddingVertical: space.xs }

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  outline: { ...box, borderColor: colors.outline },
  primary: { ...box, borderColor: colors.accent, backgroundColor: colors.accent },
  selected: { ...box, borderColor: colors.selected, backgroundColor: colors.selected },
  danger: { ...box, borderColor: colors.error }
})
