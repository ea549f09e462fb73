import { useSelector } from 'react-redux'
import { Text } from '@components/text'
import { selectPositionMs } from '@core/playback'
import { formatPosition } from '@rules/time'

const SECOND_MS = 1000

const selectWholeSecondMs = state => Math.floor(selectPositionMs(state) / SECOND_MS) * SECOND_MS

/** The playing position, redrawn once a second, or `shownMs` while a finger is choosing another. */
export function PositionReadout ({ shownMs, variant = 'clock', testIDPrefix = '', ...props }) {
  const positionMs = useSelector(selectWholeSecondMs)

  return (
    <Text variant={variant} testID={`${testIDPrefix}position`} {...props}>
      {formatPosition(shownMs ?? positionMs)}
    </Text>
  )
}
