import { useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { selectPlayback } from '@core/playback'
import { sizes } from '@styles'
import { arrangeStrip, offsetToReveal } from './arrange-versions'
import { VersionButton } from './version-button'

const SCROLL_REPORT_MS = 100

/** One line of buttons. When they overflow it scrolls, and they act on release so that scrolling never switches. */
export function VersionStrip ({ versions, testIDPrefix }) {
  const scroller = useRef(null)
  const offset = useRef(0)
  const isOpening = useRef(true)
  const [width, setWidth] = useState(0)
  const [contentWidth, setContentWidth] = useState(0)
  const index = useSelector(state => versions.findIndex(({ id }) => id === selectPlayback(state).versionId))
  const { overflows, buttonWidth } = arrangeStrip({ count: versions.length, width })
  const isLaidOut = width > 0 && Math.abs(contentWidth - versions.length * buttonWidth) <= sizes.line

  useEffect(() => {
    if (!isLaidOut) return
    const x = offsetToReveal({ index, buttonWidth, width, offset: offset.current, isOpening: isOpening.current })
    if (x !== offset.current) scroller.current.scrollTo({ x, animated: false })
    isOpening.current = false
  }, [index, buttonWidth, width, isLaidOut])

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role='radiogroup'
      aria-label='Versions'
      bounces={false}
      snapToInterval={buttonWidth}
      keyboardShouldPersistTaps='always'
      scrollEventThrottle={SCROLL_REPORT_MS}
      onScroll={({ nativeEvent }) => { offset.current = nativeEvent.contentOffset.x }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={width => setContentWidth(width)}
      style={styles.strip}
    >
      {versions.map(version => (
        <VersionButton key={version.id} version={version} instant={!overflows} testIDPrefix={testIDPrefix} style={{ width: buttonWidth }} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flex: 1 }
})
