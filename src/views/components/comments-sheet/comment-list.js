import { mdiCommentOutline } from '@mdi/js'
import { FlashList } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Notice } from '@components/notice'
import { commentsActions, selectHasList, selectLoadError, selectRows } from '@core/comments'
import { sizes } from '@styles'
import { Arrivals } from './arrivals'
import { CommentRow } from './comment-row'
import { useOutOfSight } from './use-out-of-sight'
import { useReveal } from './use-reveal'
import { useSteadyRows } from './use-steady-rows'
import { useView } from './use-view'

const IN_VIEW = { minimumViewTime: 50 }
const READABLE = { ...IN_VIEW, itemVisiblePercentThreshold: 50 }

const EMPTY_TEXTS = {
  all: 'No comments yet. Write the first one below.',
  version: 'No comments on this version.',
  new: 'Nothing new since you last looked.'
}

const keyOf = row => row.key
const typeOf = row => row.key === row.threadKey ? 'thread' : 'reply'
const renderRow = ({ item }) => <CommentRow comment={item} />

function NoRows ({ songId, filter }) {
  const dispatch = useDispatch()
  const hasList = useSelector(state => selectHasList(state, songId))
  const error = useSelector(state => selectLoadError(state, songId))
  const retry = { label: 'Try again', onPress: () => dispatch(commentsActions.reload()) }

  if (hasList) return <Notice icon={mdiCommentOutline} text={EMPTY_TEXTS[filter]} />
  return error ? <Notice kind='error' text={error} action={retry} /> : <Notice kind='loading' text='Loading comments…' />
}

export function CommentList ({ songId, filter, versionId }) {
  const dispatch = useDispatch()
  const list = useRef(null)
  const [view, noteView] = useView()
  const rows = useSelector(state => selectRows(state, songId, filter, versionId))
  const { shown, held, release } = useSteadyRows(rows, view)
  const [outOfSight, noteReadable] = useOutOfSight(shown)
  const noteLaidOut = useReveal(list, { songId, filter, rows: shown })

  // The list reports by index, and the same indexes may now hold other rows.
  useEffect(() => {
    list.current?.recomputeViewableItems()
  }, [shown])

  function show (comment) {
    release()
    if (!held.includes(comment)) dispatch(commentsActions.revealed({ key: comment.key }))
  }

  return (
    <View style={styles.list}>
      <FlashList
        ref={list}
        data={shown}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={noteView}
        viewabilityConfigCallbackPairs={[{ viewabilityConfig: READABLE, onViewableItemsChanged: noteReadable }]}
        onLoad={noteLaidOut}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='interactive'
        ListEmptyComponent={<NoRows songId={songId} filter={filter} />}
        testID='comment-list'
      />
      <Arrivals held={held} outOfSight={outOfSight} onShow={show} />
    </View>
  )
}

const styles = StyleSheet.create({
  // The first row's hairline lies on the filters'.
  list: { flex: 1, marginTop: -sizes.line }
})
