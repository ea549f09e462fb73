export { carDisplaySaga } from './sagas'
