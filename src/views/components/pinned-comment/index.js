export { PinnedComment } from './pinned-comment'
