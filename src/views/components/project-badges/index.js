export { describeApprovals, describeNew, NewBadge, TYPE_NAMES } from './project-badges'
