import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Does for VoiceOver what `aria-live` does elsewhere: iOS has no live regions. A new `occasion` says the same text again. */
export function useAnnouncement (text, occasion) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
  }, [text, occasion])
}
