import { FlashList } from '@shopify/flash-list'
import { useDispatch, useSelector } from 'react-redux'

import { Notice } from '@components/notice'
import { projectsActions, selectRefresh } from '@core/projects'

const idOf = item => item.id

// A row that moves to the top should come into view, not push the list down unseen.
const FOLLOW_THE_TOP = { disabled: true }

/**
 * The list of projects, or with `projectId` that project's songs, refreshed by a pull. `data` is missing until it has
 * been fetched or found on the device, and `empty` holds the props of the Notice for a list with no rows.
 */
export function RefreshingList ({ projectId, data, empty, ...props }) {
  const dispatch = useDispatch()
  const { isPulled, error } = useSelector(state => selectRefresh(state, projectId))
  const refresh = () => dispatch(projectsActions.refresh({ projectId, isPulled: true }))

  if (!data && error) return <Notice kind='error' text={error} action={{ label: 'Try again', onPress: refresh }} />
  if (!data) return <Notice kind='loading' />

  return (
    <FlashList
      data={data}
      keyExtractor={idOf}
      refreshing={isPulled}
      onRefresh={refresh}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      ListEmptyComponent={<Notice {...empty} action={{ label: 'Refresh', busy: isPulled, onPress: refresh }} />}
      {...props}
    />
  )
}
