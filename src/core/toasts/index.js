export { toastsSaga } from './sagas'
export { selectToast } from './selectors'
export { toastsActions, toastsReducer } from './slice'
