export { storageUseSaga } from './sagas'
export { selectStorageUse } from './selectors'
export { storageUseActions, storageUseReducer } from './slice'
