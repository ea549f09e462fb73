import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { colors, sizes } from '@styles'

/** Draws a path from @mdi/js. Screen readers pass over it, so its control carries the label. */
export const Icon = memo(function Icon ({ path, size = sizes.icon, tone = 'secondary' }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox='0 0 24 24'>
        <Path d={path} fill={colors[tone]} />
      </Svg>
    </View>
  )
})
