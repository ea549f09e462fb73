export { createComment, deleteComment, editComment, setReaction } from './changes.js'
export { getComment, listComments } from './queries.js'
