import { useDispatch, useSelector } from 'react-redux'

import { RefreshingList } from '@components/refreshing-list'
import { projectsActions, selectRefresh } from '@core/projects'

/** The list of projects, or with `projectId` that project's songs. */
export function CatalogList ({ projectId, empty, ...props }) {
  const dispatch = useDispatch()
  const { isPulled, error } = useSelector(state => selectRefresh(state, projectId))
  const pull = () => dispatch(projectsActions.refresh({ projectId, isPulled: true }))
  const action = { label: 'Refresh', busy: isPulled, onPress: pull }

  return <RefreshingList refresh={{ isPulled, error, pull }} empty={{ ...empty, action }} {...props} />
}
