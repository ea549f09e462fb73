export { Navigator } from './navigator'
