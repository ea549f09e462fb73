export { describeApprovals, NewBadge, TYPE_NAMES } from './project-badges'
