import { ScrollView, StyleSheet, View } from 'react-native'
import { Header } from '@components/header'
import { colors, space } from '@styles'

/** A screen under its header. With `scroll` the content is a padded column that stays clear of the keyboard. */
export function Page ({ scroll = false, testID, onBack, children, ...header }) {
  return (
    <View role='main' testID={testID} onAccessibilityEscape={onBack} style={styles.page}>
      <Header onBack={onBack} {...header} />
      {scroll
        ? (
          <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps='handled' contentContainerStyle={styles.column}>
            {children}
          </ScrollView>
          )
        : children}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flexGrow: 1, gap: space.lg, padding: space.lg }
})
