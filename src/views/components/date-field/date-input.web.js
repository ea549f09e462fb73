import { StyleSheet, unstable_createElement as createElement } from 'react-native'

import { fieldBox } from '@components/field'
import { colors, type } from '@styles'

// A browser gives '' for a half-typed date, which must not pass for "no date".
const UNFINISHED = 'unfinished'
const LAST_DAY = '9999-12-31'

export function DateInput ({ label, value, onChange, isInvalid, testID }) {
  const report = ({ target }) => onChange(target.validity.badInput ? UNFINISHED : target.value)

  return createElement('input', {
    type: 'date',
    max: LAST_DAY,
    value: value === UNFINISHED ? '' : value,
    onChange: report,
    onKeyUp: report,
    onBlur: report,
    testID,
    'aria-label': label,
    'aria-invalid': isInvalid,
    style: [styles.input, isInvalid && styles.invalid]
  })
}

const styles = StyleSheet.create({
  input: { ...fieldBox, ...type.body, boxSizing: 'border-box', width: '100%', borderStyle: 'solid', color: colors.text },
  invalid: { borderColor: colors.error }
})
