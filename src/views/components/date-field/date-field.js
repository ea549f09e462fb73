import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@components/button'
import { FieldFrame } from '@components/field'

import { DateInput } from './date-input'

/** An optional day, picked with the platform's own calendar. `value` is like "2030-03-10", or '' for none. */
export function DateField ({ label, hint, error, clearLabel, ...input }) {
  const [timesCleared, setTimesCleared] = useState(0)

  // A new input also closes an open calendar, and drops a half-typed date.
  function clear () {
    input.onChange('')
    setTimesCleared(timesCleared + 1)
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateInput key={timesCleared} label={label} isInvalid={Boolean(error)} {...input} />
      {Boolean(input.value) && <Button label={clearLabel} kind='link' testID={`${input.testID}-clear`} onPress={clear} style={styles.clear} />}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  clear: { alignSelf: 'flex-start', paddingHorizontal: 0 }
})
