export { describeFailure, TOO_SLOW } from './failure-text'
export { followRenditions, requestRenditions } from './sagas'
export { canPlay, isFailed, isPreparing, lacksRoom, selectHasFailures, selectRenditions } from './selectors'
export { renditionsActions, renditionsReducer } from './slice'
