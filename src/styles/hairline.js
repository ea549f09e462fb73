import { colors } from './colors'
import { sizes } from './space'

export const hairline = {
  above: { borderTopWidth: sizes.line, borderTopColor: colors.divider },
  below: { borderBottomWidth: sizes.line, borderBottomColor: colors.divider }
}
