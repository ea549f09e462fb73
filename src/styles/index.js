export { colors } from './colors'
export { sizes, space } from './space'
export { limitGrowth, type, withTextSize } from './type'
