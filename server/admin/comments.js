import { formatStamp } from '../../rules/time.js'
import { getSong } from '../catalog/index.js'
import { deleteComment, listComments } from '../comments/index.js'
import { printTable, say } from './output.js'

export function list (data, songId) {
  const comments = listComments(data, getSong(data, songId).id).filter(comment => !comment.deleted)
  printTable(comments.map(({ id, authorName, versionLabel, timestampMs, body }) => ({
    id,
    author: authorName,
    moment: timestampMs === null ? '' : formatStamp(versionLabel, timestampMs),
    text: body
  })), 'No comments.')
}

export function remove (data, commentId) {
  say(`Deleted the comment by ${deleteComment(data, commentId).authorName}.`)
}
