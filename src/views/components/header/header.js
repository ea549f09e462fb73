import { mdiArrowLeft } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '@components/icon-button'
import { Text, TextLimit } from '@components/text'
import { colors, hairline, sizes, space, textScale } from '@styles'

/** The grey bar at the top of a page or sheet, reaching under the status bar. `subtitle` is text or elements. */
export function Header ({ title, subtitle, onBack, actions }) {
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {onBack && <IconButton icon={mdiArrowLeft} label='Back' testID='back' onPress={onBack} />}
      <View style={[styles.words, !onBack && styles.wordsFirst]}>
        <TextLimit scale={textScale.bar}>
          <Text role='heading' aria-level={1} variant='title' numberOfLines={1}>{title}</Text>
          {typeof subtitle === 'string'
            ? <Text variant='caption' tone='secondary' numberOfLines={1}>{subtitle}</Text>
            : <View style={styles.subtitle}>{subtitle}</View>}
        </TextLimit>
      </View>
      {actions}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    ...hairline.below,
    backgroundColor: colors.header
  },
  words: { flex: 1, justifyContent: 'center', minHeight: sizes.header, paddingVertical: space.xs, paddingRight: space.sm },
  wordsFirst: { paddingLeft: space.md },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs }
})
