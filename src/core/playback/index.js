export { chosenLabelIn, findProject } from './opening'
export { playbackSaga, readMoment } from './sagas'
export { selectCurrentSong, selectIsPreparing, selectPlayback, selectPositionMs } from './selectors'
export { playbackActions, playbackReducer } from './slice'
