/** Names a comment from the moment it is written, before the backend has given it an id. */
export const commentKey = ({ songId, clientId }) => `${songId}/${clientId}`

export const songIdOf = key => key?.split('/')[0]

export const clientIdOf = key => key.slice(key.indexOf('/') + 1)
