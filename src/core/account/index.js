export { accountSaga } from './sagas'
export { selectAccountStatus, selectSignInState, selectUser } from './selectors'
export { accountActions, accountReducer } from './slice'
