import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { listsActions, selectIsKeptFresh, selectList } from '@core/lists'

/** A List's data, or null, kept fresh while the component is mounted. When one screen releases it, another asks again. */
export function useList (list) {
  const dispatch = useDispatch()
  const isKeptFresh = useSelector(state => selectIsKeptFresh(state, list))

  useEffect(() => {
    if (!isKeptFresh) dispatch(listsActions.refresh({ list }))
  }, [dispatch, list, isKeptFresh])
  useEffect(() => () => { dispatch(listsActions.released({ list })) }, [dispatch, list])

  return useSelector(state => selectList(state, list))
}

/** A function that refreshes some Lists as a pull does. */
export function usePull (sources) {
  const dispatch = useDispatch()
  return () => sources.forEach(list => dispatch(listsActions.refresh({ list, isPulled: true })))
}
