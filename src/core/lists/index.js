export { lists } from './lists'
export { listsSaga } from './sagas'
export { selectAllLists, selectIsKeptFresh, selectList, selectListStatus } from './selectors'
export { listsActions, listsReducer } from './slice'
