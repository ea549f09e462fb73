export { createComment, deleteComment, editComment, setReaction } from './changes.js'
export { listComments } from './queries.js'
