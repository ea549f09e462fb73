export { linksSaga } from './sagas'
export {
  selectCreation,
  selectIsRevoking,
  selectLink,
  selectLinkDraft,
  selectLinkEvents,
  selectLinks,
  selectLinksRefresh
} from './selectors'
export { linksActions, linksReducer } from './slice'
