export { describeFailure } from './failure-text'
export { prepareRenditions } from './sagas'
export { isFailed, isReady, selectRenditions } from './selectors'
export { renditionsActions, renditionsReducer } from './slice'
