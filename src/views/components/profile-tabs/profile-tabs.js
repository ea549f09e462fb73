import { Tabs } from '@components/tabs'
import { PROFILE_NAMES } from '@rules/words'

export function ProfileTabs ({ testIDPrefix, ...props }) {
  const options = Object.entries(PROFILE_NAMES).map(([value, label]) => ({ value, label, testID: testIDPrefix + value }))
  return <Tabs role='radio' options={options} {...props} />
}
