import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { linksActions, selectLinksRefresh } from '@core/links'

/** Refreshes a project's links, and a link's events, when a screen opens. Gives a RefreshingList's `refresh`. */
export function useLinksRefresh (projectId, linkId) {
  const dispatch = useDispatch()
  const { isPulled, error } = useSelector(selectLinksRefresh)
  const pull = () => dispatch(linksActions.refresh({ projectId, linkId, isPulled: true }))

  useEffect(() => { dispatch(linksActions.refresh({ projectId, linkId })) }, [dispatch, projectId, linkId])

  return { isPulled, error, pull }
}
