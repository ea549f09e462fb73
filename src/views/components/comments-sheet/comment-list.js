import { mdiCommentOutline } from '@mdi/js'
import { FlashList } from '@shopify/flash-list'
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Notice } from '@components/notice'
import { commentsActions, selectHasList, selectLoadError, selectRows } from '@core/comments'
import { sizes } from '@styles'
import { Arrivals } from './arrivals'
import { CommentMenu } from './comment-menu'
import { CommentRow } from './comment-row'
import { useSteadyRows } from './use-steady-rows'
import { useView } from './use-view'

const VIEWABILITY = { minimumViewTime: 50 }
const MIDDLE = 0.5

const EMPTY_TEXTS = {
  all: 'No comments yet. Write the first one below.',
  version: 'No comments on this version.',
  new: 'Nothing new since you last looked.'
}

const keyOf = row => row.key
const typeOf = row => row.key === row.threadKey ? 'thread' : 'reply'

function NoRows ({ songId, filter }) {
  const dispatch = useDispatch()
  const hasList = useSelector(state => selectHasList(state, songId))
  const error = useSelector(state => selectLoadError(state, songId))
  const retry = { label: 'Try again', onPress: () => dispatch(commentsActions.reload()) }

  if (hasList) return <Notice icon={mdiCommentOutline} text={EMPTY_TEXTS[filter]} />
  return error ? <Notice kind='error' text={error} action={retry} /> : <Notice kind='loading' text='Loading comments…' />
}

export function CommentList ({ songId, filter, versionId }) {
  const list = useRef(null)
  const [menu, setMenu] = useState(null)
  const [view, noteView] = useView()
  const rows = useSelector(state => selectRows(state, songId, filter, versionId))
  const { shown, held, target, release } = useSteadyRows(rows, view)

  const reveal = useEffectEvent(({ key }) => {
    const index = shown.findIndex(row => row.key === key)
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: MIDDLE })
  })
  useEffect(() => {
    if (target) reveal(target)
  }, [target])

  // The list reports by index, and the same indexes may now hold other rows.
  useEffect(() => {
    list.current?.recomputeViewableItems()
  }, [shown])

  const renderItem = useCallback(({ item }) => <CommentRow comment={item} onMenu={setMenu} />, [])

  return (
    <View style={styles.list}>
      <FlashList
        ref={list}
        data={shown}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={noteView}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='interactive'
        ListEmptyComponent={<NoRows songId={songId} filter={filter} />}
        testID='comment-list'
      />
      <Arrivals comments={held} onShow={release} />
      {menu && <CommentMenu {...menu} onChange={setMenu} />}
    </View>
  )
}

const styles = StyleSheet.create({
  // The first row's hairline lies on the filters'.
  list: { flex: 1, marginTop: -sizes.line }
})
