export { colors } from './colors'
export { hairline } from './hairline'
export { sizes, space } from './space'
export { limitGrowth, textScale, type, withTextSize } from './type'
