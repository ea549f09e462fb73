import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Text as SvgText } from 'react-native-svg'
import { describeStamp } from '@components/stamp-chip'
import { Touchable } from '@components/touchable'
import { colors, sizes, space, type } from '@styles'
import { targetOf } from './merge-markers'

const DIAMETER = 28
const CENTRE = DIAMETER / 2
const FONT_SIZE = 12
const BASELINE = 18
const LARGEST_COUNT = 99

const LOOKS = {
  pinned: { ring: colors.accent, fill: colors.accent, ink: colors.inverse },
  audible: { ring: colors.accent, fill: colors.page, ink: colors.accent },
  other: { ring: colors.outline, fill: colors.page, ink: colors.secondary }
}

function lookOf ({ threads }, versionId, pinnedKey) {
  if (threads.some(({ key }) => key === pinnedKey)) return 'pinned'
  return threads.some(thread => thread.versionId === versionId) ? 'audible' : 'other'
}

function captionOf ({ threads }) {
  if (threads.length === 1) return threads[0].versionLabel ?? '•'
  return threads.length > LARGEST_COUNT ? `${LARGEST_COUNT}+` : String(threads.length)
}

const Marker = memo(function Marker ({ marker, target, look, onPick, testID }) {
  const { ring, fill, ink } = LOOKS[look]
  const count = marker.threads.length
  const subject = count === 1 ? `Comment by ${target.authorName}` : `${count} comments`

  return (
    <Touchable
      aria-label={`${subject}. ${describeStamp(target.versionLabel, target.timestampMs)}`}
      meaning='step through its comments'
      testID={testID}
      onPress={() => onPick(target)}
      style={[styles.marker, { left: space.lg + marker.x - sizes.touch / 2 }]}
    >
      <Svg aria-hidden width={DIAMETER} height={DIAMETER}>
        <Circle cx={CENTRE} cy={CENTRE} r={CENTRE - sizes.line} fill={fill} stroke={ring} strokeWidth={look === 'audible' ? 2 : 1} />
        <SvgText x={CENTRE} y={BASELINE} textAnchor='middle' fill={ink} fontFamily={type.tag.fontFamily} fontSize={FONT_SIZE} fontWeight='600'>
          {captionOf(marker)}
        </SvgText>
      </Svg>
    </Touchable>
  )
})

/** A page-wide band of `markers` (from mergeMarkers) over a waveform that keeps the page's margins. */
export function CommentMarkers ({ markers, versionId, pinnedKey, onPick }) {
  return (
    <View style={styles.band}>
      {markers.map((marker, index) => (
        <Marker
          key={marker.threads[0].key}
          marker={marker}
          target={targetOf(marker, pinnedKey)}
          look={lookOf(marker, versionId, pinnedKey)}
          onPick={onPick}
          testID={`marker-${index}`}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  band: { height: sizes.touch },
  marker: { position: 'absolute', width: sizes.touch, alignItems: 'center' }
})
