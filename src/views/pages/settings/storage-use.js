import prettyBytes from 'pretty-bytes'
import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { Text } from '@components/text'
import { selectStorageUse, storageUseActions } from '@core/storage-use'

export function StorageUse () {
  const dispatch = useDispatch()
  const use = useSelector(selectStorageUse)

  useEffect(() => { dispatch(storageUseActions.refresh()) }, [dispatch])

  // The line is there from the start, so that the controls below do not move under a finger.
  return (
    <Text variant='label' tone='secondary'>
      Storage: {use ? `${prettyBytes(use.usedBytes)} of ${prettyBytes(use.limitBytes)} used` : 'not known yet'}
    </Text>
  )
}
