export { transitionsSaga } from './sagas'
export { SEAM_SECONDS } from './seams'
export { selectSeams, selectTransitionSettings } from './selectors'
export { transitionsActions, transitionsReducer } from './slice'
