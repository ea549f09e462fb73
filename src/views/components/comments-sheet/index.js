export { CommentsSheet } from './comments-sheet'
