import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { useAnnouncement } from '@components/announcement'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { selectToast, toastsActions } from '@core/toasts'
import { colors, sizes, space, textScale } from '@styles'

const LINES = 3
const HEADER_BUTTON_ROOM = sizes.touch + space.xs

function Toast ({ text, action }) {
  const dispatch = useDispatch()
  const navigate = useNavigate()

  function press () {
    dispatch(toastsActions.dismiss())
    if (action?.dispatch) dispatch(action.dispatch)
    if (action?.navigateTo) navigate(action.navigateTo)
  }

  return (
    <Touchable testID='toast' accessibilityHint={action ? undefined : 'Dismisses this message'} onPress={press} style={styles.toast}>
      <Text variant='caption' tone='inverse' numberOfLines={LINES} maxFontSizeMultiplier={textScale.control} style={styles.text}>{text}</Text>
      {action && <Text variant='strong' tone='inverse' maxFontSizeMultiplier={textScale.control}>{action.label}</Text>}
    </Touchable>
  )
}

/** Toasts lie over the header's title, between its buttons: the one place on every screen with nothing to tap. */
export function ToastHost () {
  const toast = useSelector(selectToast)
  const insets = useSafeAreaInsets()
  useAnnouncement(toast?.text, toast)

  return (
    <View role='status' aria-live='polite' style={[styles.host, { top: insets.top + space.xs }]}>
      {toast && <Toast {...toast} />}
    </View>
  )
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: HEADER_BUTTON_ROOM, right: HEADER_BUTTON_ROOM, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.header - 2 * space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: sizes.radius,
    backgroundColor: colors.selected
  },
  // A browser would otherwise make it as wide as its longest word, such as an address.
  text: { flex: 1, minWidth: 0 }
})
