/** One `{ emoji, count, isMine }` for each emoji in use, in an order that no reaction changes. */
export function tallyReactions (reactions, userId) {
  return [...new Set(reactions.map(({ emoji }) => emoji))].sort().map(emoji => {
    const same = reactions.filter(reaction => reaction.emoji === emoji)
    return { emoji, count: same.length, isMine: same.some(reaction => reaction.userId === userId) }
  })
}
