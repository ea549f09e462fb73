import { and, eq } from 'drizzle-orm'
import { transact } from '../database/index.js'
import { deleteComment, editComment } from './changes.js'
import { findByClientId } from './queries.js'
import { comments, lastEdits, withdrawals } from './tables.js'

function findEditedBy ({ db }, { songId, userId, clientId }) {
  return db.select({ id: comments.id })
    .from(lastEdits)
    .innerJoin(comments, eq(comments.id, lastEdits.commentId))
    .where(and(eq(lastEdits.clientId, clientId), eq(comments.songId, songId), eq(comments.authorId, userId), eq(comments.deleted, false)))
    .get()
}

/**
 * Takes back a user's post or edit, whether or not it has arrived. One that comes later is refused.
 * Returns the comment that it had made or changed, if any.
 */
export function withdraw (data, { earlierBody, ...sent }) {
  return transact(data, () => {
    data.db.insert(withdrawals).values(sent).onConflictDoNothing().run()
    const posted = findByClientId(data, sent.songId, sent.clientId)
    if (posted?.authorId === sent.userId) return deleteComment(data, posted.id)

    const edited = earlierBody && findEditedBy(data, sent)
    return edited && editComment(data, { id: edited.id, userId: sent.userId, body: earlierBody })
  })
}
