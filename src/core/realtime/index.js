export const realtimeReducer = (state = {}) => state
export { realtimeSaga } from './sagas'
