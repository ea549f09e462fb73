import { ActivityIndicator } from 'react-native'
import { colors } from '@styles'

/** Without a `label`, screen readers pass over it. */
export function Spinner ({ label, tone = 'secondary', ...props }) {
  return <ActivityIndicator aria-label={label} aria-hidden={!label} color={colors[tone]} {...props} />
}
