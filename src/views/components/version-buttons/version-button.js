import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Icon } from '@components/icon'
import { Spinner } from '@components/spinner'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { Verdict, VERDICTS } from '@components/verdict'
import { playbackActions, selectPlayback } from '@core/playback'
import { colors, sizes, space, textScale } from '@styles'

// The buttons keep their size and place at every text size, so their lettering grows only so far.
const lettering = { maxFontSizeMultiplier: textScale.control, numberOfLines: 1 }

const SPOKEN_STATES = { loading: 'loading', preparing: 'preparing', offline: 'not loaded, offline', failed: 'failed to load, retry' }

const describe = ({ label, name, verdict }, loadState) =>
  [`Version ${label}`, VERDICTS[verdict].spoken, name, SPOKEN_STATES[loadState]].filter(Boolean).join(', ')

/** `verdictAs` is 'word' (under the button), 'icon' (inside it) or absent. */
export const VersionButton = memo(function VersionButton ({ version, height = sizes.touch, verdictAs, instant, testIDPrefix, style }) {
  const dispatch = useDispatch()
  const isSelected = useSelector(state => selectPlayback(state).versionId === version.id)
  const loadState = useSelector(state => selectPlayback(state).versionStates[version.id])

  const hasFailed = loadState === 'failed'
  const isWaiting = loadState === 'loading' || loadState === 'preparing'
  const action = hasFailed ? playbackActions.retryVersion : playbackActions.selectVersion
  const toneOr = tone => isSelected ? 'inverse' : tone
  const verdict = VERDICTS[version.verdict]

  return (
    <Touchable
      role='radio'
      aria-checked={isSelected}
      aria-label={describe(version, loadState)}
      meaning={action.type}
      testID={`${testIDPrefix}version-${version.label}`}
      instant={instant}
      disabled={isWaiting || loadState === 'offline'}
      onPress={() => dispatch(action({ versionId: version.id }))}
      style={[verdictAs === 'icon' ? styles.tight : styles.spaced, style]}
    >
      <View style={[styles.box, { height: verdictAs === 'icon' ? height - 2 * space.xxs : height }, hasFailed && styles.failed, isSelected && styles.selected]}>
        <Text variant={height > sizes.touch ? 'display' : 'button'} tone={toneOr('text')} {...lettering}>{version.label}</Text>
        {isWaiting && <Spinner tone={toneOr('text')} />}
        {hasFailed && <Text variant='tag' tone={toneOr('error')} {...lettering}>Retry</Text>}
        {verdictAs === 'icon' && !isWaiting && !hasFailed && (
          <Icon path={verdict.icon} size={sizes.inlineIcon} tone={toneOr(verdict.tone)} />
        )}
      </View>
      {verdictAs === 'word' && <Verdict verdict={version.verdict} style={styles.verdict} {...lettering} />}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  spaced: { paddingHorizontal: space.xs },
  tight: { padding: space.xxs },
  box: {
    // Its contents change as the finger lands, and a browser never reports the end of a touch on a removed element.
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.line,
    borderColor: colors.outline,
    borderRadius: sizes.radius
  },
  failed: { borderColor: colors.error },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  verdict: { alignSelf: 'center', paddingVertical: space.xs }
})
