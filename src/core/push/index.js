export { pushSaga } from './sagas'
