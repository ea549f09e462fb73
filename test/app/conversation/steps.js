import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { commentsActions } from '@core/comments'
import { REACTIONS } from '@rules/comment'
import { LONGEST_BACKOFF_MS } from './world'

const pick = (items, index) => items[index % items.length]
const withPicked = (items, index, act) => items.length > 0 && act(pick(items, index))
const standing = (world, index) => world.saved(pick(world.project.songs, index).id).filter(comment => !comment.deleted)

export const DEEDS = {
  write: world => world.write(),
  reply: (world, index) => world.write(pick(world.rows(), index)),
  edit: (world, index) => withPicked(world.rows().filter(row => row.isMine && !row.deleted), index, comment => {
    world.dispatch(commentsActions.editStarted({ comment }))
    world.send()
  }),
  react: (world, index) => withPicked(world.rows().filter(row => row.id && !row.deleted), index, comment => {
    const emoji = pick(REACTIONS.slice(0, 2), index)
    const on = !comment.reactions.some(reaction => reaction.userId === world.engineer.id && reaction.emoji === emoji)
    world.dispatch(commentsActions.reacted({ comment, emoji, on }))
    world.reactions.set(`${comment.id} ${emoji}`, on)
  }),
  discard: (world, index) => withPicked(world.rows().filter(row => row.delivery !== null), index, row => world.discard(row)),
  retry: world => world.retry(world.allRows()),
  open: (world, index) => world.open(index),

  otherWrites: (world, index) => world.onServer('createComment', {
    authorId: world.artist.id,
    clientId: randomUUID(),
    songId: pick(world.project.songs, index).id,
    parentId: index % 3 === 0 ? standing(world, index)[0]?.id : null,
    body: world.nextText()
  }),
  otherEdits: (world, index) => withPicked(standing(world, index).filter(({ authorId }) => authorId === world.artist.id), index,
    ({ id }) => world.onServer('editComment', { id, userId: world.artist.id, body: world.nextText() })),
  otherReacts: (world, index) => withPicked(standing(world, index), index,
    ({ id }) => world.onServer('setReaction', { id, userId: world.artist.id, emoji: REACTIONS[0], on: index % 3 > 0 })),
  adminDeletes: (world, index) => withPicked(standing(world, index), index, ({ id }) => world.onServer('deleteComment', id)),

  goOffline: world => world.network.setConnected(false),
  goOnline: world => world.network.setConnected(true),
  dropSockets: world => world.network.dropSockets(),
  serverDown: world => world.network.setServerUp(false),
  serverUp: world => world.network.setServerUp(true),
  deliverLate: world => world.network.deliverLate(),
  backUp: world => world.backUp(),
  restore: world => world.restore(),
  wait: (world, index) => world.pass(pick([500, 3000, LONGEST_BACKOFF_MS], index)),
  outlastRetries: world => world.outlastRetries(),
  restart: world => world.restart()
}

const OFTEN = ['write', 'write', 'reply', 'edit', 'discard', 'otherWrites', 'otherWrites', 'wait', 'wait', 'wait', 'goOnline']

export const step = fc.record({
  deed: fc.constantFrom(...Object.keys(DEEDS), ...OFTEN),
  index: fc.nat(11),
  holdsRequests: fc.constantFrom(false, false, false, true),
  holdsSockets: fc.constantFrom(false, false, true),
  fates: fc.array(fc.constantFrom('answered', 'dropped', 'replyLost', 'replyLate', 'refusedByProxy', 'arrivesLate'), { maxLength: 4 })
})
