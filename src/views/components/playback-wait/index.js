export { selectHindrance, selectWait } from './select-wait'
