import { Badge } from '@components/badge'

export const TYPE_NAMES = { album: 'Album', single: 'Single' }

export const describeApprovals = project => `${project.approvedCount}/${project.songCount} approved`

/** For a screen reader; empty when nothing is new. */
export const describeNew = count => count > 0 ? `${count} new comment${count === 1 ? '' : 's'}` : ''

export function NewBadge ({ count }) {
  return count > 0 ? <Badge kind='accent' label={`${count} new`} /> : null
}
