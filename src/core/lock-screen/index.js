export { lockScreenSaga } from './sagas'
