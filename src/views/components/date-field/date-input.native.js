import { mdiCalendarBlankOutline } from '@mdi/js'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import dayjs from 'dayjs'
import { useState } from 'react'
import { Keyboard, Platform } from 'react-native'

import { PickerButton } from '@components/field'
import { formatDate } from '@rules/time'
import { colors } from '@styles'

/** Android's calendar is a dialog, and that of iOS unfolds under the field. */
export function DateInput ({ value, onChange, ...props }) {
  const [isUnfolded, setIsUnfolded] = useState(false)
  const date = (value ? dayjs(value) : dayjs()).toDate()
  const pick = picked => onChange(dayjs(picked).format('YYYY-MM-DD'))
  const calendar = { mode: 'date', value: date, onValueChange: (event, picked) => pick(picked) }

  function open () {
    Keyboard.dismiss()
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(calendar)
    // iOS reports no tap on the day that is already marked, so the marked day has to be the value.
    pick(date)
    setIsUnfolded(!isUnfolded)
  }

  return (
    <>
      <PickerButton text={value && formatDate(value)} placeholder='None' icon={mdiCalendarBlankOutline} onPress={open} {...props} />
      {isUnfolded && <DateTimePicker {...calendar} display='inline' themeVariant='light' accentColor={colors.accent} />}
    </>
  )
}
