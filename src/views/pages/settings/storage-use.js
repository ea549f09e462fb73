import prettyBytes from 'pretty-bytes'
import { useSelector } from 'react-redux'

import { useList } from '@components/refreshing-list'
import { Text } from '@components/text'
import { lists, selectListStatus } from '@core/lists'

const describe = use => use ? `${prettyBytes(use.usedBytes)} of ${prettyBytes(use.limitBytes)} used` : 'not known yet'

export function StorageUse () {
  const use = useList(lists.storageUse)
  const { error } = useSelector(state => selectListStatus(state, lists.storageUse))

  // The line is there from the start, so that the controls below do not move under a finger.
  return <Text variant='label' tone='secondary'>Storage: {error?.message ?? describe(use)}</Text>
}
