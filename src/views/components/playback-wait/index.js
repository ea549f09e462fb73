export { selectPreparation, selectWait } from './select-wait'
