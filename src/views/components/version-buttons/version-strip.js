import { useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useStore } from 'react-redux'
import { selectPlayback } from '@core/playback'
import { sizes } from '@styles'
import { VersionButton } from './version-button'

/** One line of buttons. When they overflow it scrolls, and they act on release so that scrolling never switches. */
export function VersionStrip ({ versions, testIDPrefix }) {
  const store = useStore()
  const scroller = useRef(null)
  const [overflows, setOverflows] = useState(false)

  function revealSelected ({ nativeEvent: { layout } }) {
    const { versionId } = selectPlayback(store.getState())
    const middle = (versions.findIndex(({ id }) => id === versionId) + 0.5) * sizes.touch
    scroller.current?.scrollTo({ x: Math.max(0, middle - layout.width / 2), animated: false })
    setOverflows(versions.length * sizes.touch > layout.width)
  }

  return (
    <ScrollView
      key={versions.length}
      ref={scroller}
      horizontal
      role='radiogroup'
      aria-label='Versions'
      bounces={false}
      keyboardShouldPersistTaps='always'
      onLayout={revealSelected}
      style={styles.strip}
      contentContainerStyle={styles.buttons}
    >
      {versions.map(version => (
        <VersionButton key={version.id} version={version} instant={!overflows} testIDPrefix={testIDPrefix} style={styles.button} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  buttons: { flexGrow: 1 },
  button: { flexGrow: 1, width: sizes.touch }
})
