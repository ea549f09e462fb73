export { realtimeSaga } from './sagas'
