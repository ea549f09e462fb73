export { describeApprovals, NewBadge } from './project-badges'
