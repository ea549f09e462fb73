import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const [KEYBOARD_SHOWN, KEYBOARD_HIDDEN] = Platform.OS === 'ios'
  ? ['keyboardWillShow', 'keyboardWillHide']
  : ['keyboardDidShow', 'keyboardDidHide']

/** Room for the home bar, except while the keyboard covers it. */
export function useBottomInset () {
  const { bottom } = useSafeAreaInsets()
  const [isCovered, setIsCovered] = useState(false)
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(KEYBOARD_SHOWN, () => setIsCovered(true)),
      Keyboard.addListener(KEYBOARD_HIDDEN, () => setIsCovered(false))
    ]
    return () => subscriptions.forEach(subscription => subscription.remove())
  }, [])
  return isCovered ? 0 : bottom
}
