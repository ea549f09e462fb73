export { commentKey } from './comment-key'
export { stampOf, textOf } from './draft-reducers'
export { tallyReactions } from './reactions'
export { commentsSaga } from './sagas'
export {
  selectComment,
  selectDraft,
  selectHasList,
  selectHeardThreadKey,
  selectLoadError,
  selectNewCount,
  selectRows,
  selectSheetFilter,
  selectSheetSongId,
  selectSongEndMs,
  selectStampedThreads,
  selectThreads,
  selectUnsentCount
} from './selectors'
export { commentsActions, commentsReducer } from './slice'
