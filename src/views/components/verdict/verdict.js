import { mdiCheck, mdiCircleOutline, mdiTriangleOutline } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { sizes, space } from '@styles'

export const VERDICTS = {
  open: { word: 'Open', spoken: 'open', icon: mdiCircleOutline, tone: 'secondary' },
  approved: { word: 'Approved', spoken: 'approved', icon: mdiCheck, tone: 'approved' },
  changes_requested: { word: 'Changes', spoken: 'changes requested', icon: mdiTriangleOutline, tone: 'changes' }
}

/** A verdict as an icon and a word, after the version's `label` if one is given. */
export function Verdict ({ verdict, label, style, ...lettering }) {
  const { word, icon, tone } = VERDICTS[verdict]

  return (
    <View style={[styles.verdict, style]}>
      {Boolean(label) && <Text variant='caption' tone='secondary'>{label}</Text>}
      <Icon path={icon} size={sizes.inlineIcon} tone={tone} />
      <Text variant={verdict === 'open' ? 'caption' : 'tag'} tone={tone} numberOfLines={1} style={styles.word} {...lettering}>{word}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, maxWidth: '100%' },
  word: { flexShrink: 1 }
})
