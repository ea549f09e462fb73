export { linksSaga } from './sagas'
export { selectCreation, selectIsRevoking, selectLink, selectLinkDraft } from './selectors'
export { linksActions, linksReducer } from './slice'
