import { mdiChevronLeft, mdiChevronRight } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/button'
import { IconButton } from '@components/icon-button'
import { StampChip } from '@components/stamp-chip'
import { Text } from '@components/text'
import { colors, space, withTextSize } from '@styles'

/** The comment last gone to, with the way to its neighbours in the song. `onPick` gets the thread to go to. */
export function PinnedComment ({ thread, previous, next, onPick, onReplay }) {
  return (
    <View testID='pinned-comment' style={styles.pinned}>
      <IconButton
        icon={mdiChevronLeft}
        label='Previous comment'
        testID='pinned-previous'
        disabled={!previous}
        onPress={() => onPick(previous)}
        style={styles.step}
      />
      <View style={styles.comment}>
        <View style={styles.heading}>
          <Text variant='strong' numberOfLines={1} style={styles.author}>{thread.authorName}</Text>
          <StampChip filled label={thread.versionLabel} timestampMs={thread.timestampMs} testID='pinned-stamp' onPress={() => onPick(thread)} />
          <Button kind='link' label='Replay' testID='replay' onPress={onReplay} style={styles.replay} />
        </View>
        <View aria-live='polite' style={styles.body}>
          <Text>{thread.body}</Text>
        </View>
      </View>
      <IconButton
        icon={mdiChevronRight}
        label='Next comment'
        testID='pinned-next'
        disabled={!next}
        onPress={() => onPick(next)}
        style={styles.step}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  pinned: { flexDirection: 'row', backgroundColor: colors.playing },
  // Held near the top, so that they stay under the thumb from a short comment to a long one.
  step: { marginTop: space.md },
  comment: { flex: 1, paddingBottom: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  author: { flexGrow: 1, flexBasis: withTextSize(space.xxl), maxWidth: '100%' },
  replay: { paddingHorizontal: 0 },
  body: { marginTop: -space.xs, pointerEvents: 'none' }
})
