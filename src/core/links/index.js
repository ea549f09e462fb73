export { linksSaga } from './sagas'
export { selectCreation, selectIsRevoking, selectLinkDraft } from './selectors'
export { linksActions, linksReducer } from './slice'
