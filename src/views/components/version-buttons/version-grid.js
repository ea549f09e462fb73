import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import { Verdict } from '@components/verdict'
import { selectPlayback } from '@core/playback'
import { versionOrLatest } from '@rules/songs'
import { sizes, space } from '@styles'
import { arrangeVersions } from './arrange-versions'
import { VersionButton } from './version-button'

function SelectedVerdict ({ versions }) {
  const versionId = useSelector(state => selectPlayback(state).versionId)
  const { label, verdict } = versionOrLatest(versions, { versionId })

  return <Verdict label={label} verdict={verdict} style={styles.verdict} />
}

export function VersionGrid ({ versions, testIDPrefix }) {
  const screen = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const { columns, buttonHeight, showsWords } = arrangeVersions({
    count: versions.length,
    width: Math.min(screen.width, sizes.column) - 2 * space.md,
    screenHeight: screen.height - insets.top - insets.bottom
  })
  // Rounded down, or a row could add up to more than its width and wrap early.
  const cell = { width: `${Math.floor(10000 / columns) / 100}%` }

  return (
    <View>
      <View role='radiogroup' aria-label='Versions' style={styles.grid}>
        {versions.map(version => (
          <VersionButton
            key={version.id}
            instant
            version={version}
            height={buttonHeight}
            verdictAs={showsWords ? 'word' : 'icon'}
            testIDPrefix={testIDPrefix}
            style={cell}
          />
        ))}
      </View>
      {!showsWords && <SelectedVerdict versions={versions} />}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.md },
  verdict: { alignSelf: 'center' }
})
