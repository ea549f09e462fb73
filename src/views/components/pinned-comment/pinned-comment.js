import { mdiChevronLeft, mdiChevronRight } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/button'
import { IconButton } from '@components/icon-button'
import { StampChip } from '@components/stamp-chip'
import { Text, TextLimit } from '@components/text'
import { colors, space, textScale } from '@styles'

/** The comment last gone to, with the way to its neighbours in the song. `onPick` gets the thread to go to. */
export function PinnedComment ({ thread, previous, next, onPick, onReplay }) {
  return (
    <View testID='pinned-comment' style={styles.pinned}>
      <View style={styles.heading}>
        <TextLimit scale={textScale.control}>
          <IconButton icon={mdiChevronLeft} label='Previous comment' testID='pinned-previous' disabled={!previous} onPress={() => onPick(previous)} />
          <Text variant='strong' numberOfLines={1} style={styles.author}>{thread.authorName}</Text>
          <StampChip filled label={thread.versionLabel} timestampMs={thread.timestampMs} testID='pinned-stamp' onPress={() => onPick(thread)} />
          <Button kind='link' label='Replay' testID='replay' onPress={onReplay} style={styles.replay} />
          <IconButton icon={mdiChevronRight} label='Next comment' testID='pinned-next' disabled={!next} onPress={() => onPick(next)} />
        </TextLimit>
      </View>
      <View aria-live='polite' style={styles.body}>
        <Text maxFontSizeMultiplier={textScale.bar}>{thread.body}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  pinned: { backgroundColor: colors.playing },
  heading: { flexDirection: 'row', alignItems: 'center' },
  author: { flex: 1, marginRight: space.xs },
  replay: { paddingLeft: space.sm, paddingRight: 0 },
  body: { marginTop: -space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm, pointerEvents: 'none' }
})
