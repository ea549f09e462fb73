import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { linksActions, selectLinksRefresh } from '@core/links'

/**
 * Refreshes a project's links, and a link's events, when a screen opens. Gives `refresh`, the props that make
 * a list refresh on a pull, and the props of the Notice to show until there is something to list.
 */
export function useLinksRefresh (projectId, linkId) {
  const dispatch = useDispatch()
  const { isPulled, error } = useSelector(selectLinksRefresh)
  const refresh = () => dispatch(linksActions.refresh({ projectId, linkId, isPulled: true }))

  useEffect(() => { dispatch(linksActions.refresh({ projectId, linkId })) }, [dispatch, projectId, linkId])

  return {
    refresh,
    pulling: { refreshing: isPulled, onRefresh: refresh, maintainVisibleContentPosition: { disabled: true } },
    waiting: error ? { kind: 'error', text: error, action: { label: 'Try again', onPress: refresh } } : { kind: 'loading' }
  }
}
