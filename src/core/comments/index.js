export { commentKey } from './comment-key'
export { stampOf, textOf } from './draft-reducers'
export { tallyReactions } from './reactions'
export { commentsSaga } from './sagas'
export { selectDraft, selectHasList, selectLoadError, selectSheet, selectSheetSongId, selectUnsentCount } from './selectors'
export { commentsActions, commentsReducer } from './slice'
export {
  selectComment,
  selectHeardThreadKey,
  selectMenuComment,
  selectNewCount,
  selectRows,
  selectSongEndMs,
  selectStampedThreads,
  selectThreads,
  selectUnseenRows
} from './thread-selectors'
