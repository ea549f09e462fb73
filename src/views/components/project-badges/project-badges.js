import { Badge } from '@components/badge'

export const describeApprovals = project => `${project.approvedCount}/${project.songCount} approved`

export function NewBadge ({ count }) {
  return count > 0 ? <Badge kind='accent' label={`${count} new`} /> : null
}
