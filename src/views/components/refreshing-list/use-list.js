import { useEffect } from 'react'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { listsActions, selectIsKeptFresh, selectList } from '@core/lists'

/** A List's data, or null, kept fresh while the component is mounted. */
export function useList (list) {
  const { dispatch, getState } = useStore()
  const isKeptFresh = useSelector(state => selectIsKeptFresh(state, list))

  useEffect(() => {
    dispatch(listsActions.refresh({ list }))
    return () => { dispatch(listsActions.released({ list })) }
  }, [dispatch, list])

  // A screen above this one may have released the same list.
  useEffect(() => {
    if (!selectIsKeptFresh(getState(), list)) dispatch(listsActions.refresh({ list }))
  }, [dispatch, getState, list, isKeptFresh])

  return useSelector(state => selectList(state, list))
}

/** A function that refreshes some Lists as a pull does. */
export function usePull (sources) {
  const dispatch = useDispatch()
  return () => sources.forEach(list => dispatch(listsActions.refresh({ list, isPulled: true })))
}
