import { Tabs } from '@components/tabs'

const NAMES = { standard: 'Standard', high: 'High' }

export function ProfileTabs ({ testIDPrefix, ...props }) {
  const options = Object.entries(NAMES).map(([value, label]) => ({ value, label, testID: testIDPrefix + value }))
  return <Tabs role='radio' options={options} {...props} />
}
