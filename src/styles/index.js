export { colors } from './colors'
export { sizes, space } from './space'
export { type, withTextSize } from './type'
