export { Touchable } from './touchable'
