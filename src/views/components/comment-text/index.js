export { CommentText } from './comment-text'
