import { CLOSE } from '../../rules/socket.js'
import { SOCKET_LIMITS } from '../../server/realtime/protocol.js'
import { table } from './schema-text.js'

const seconds = ms => `${ms / 1000} s`

export const INTRODUCTION = `# API

Generated from the route schemas by \`npm run build:api-docs\`. Limits are in [Running the backend](backend.md#limits).

Routes are at the root of the origin. They take and give JSON, apart from audio and the guest pages, and need
\`Authorization: Bearer <accessToken>\` unless they say otherwise. Times are ISO 8601, and an absent value is \`null\`.

A failure is \`{ statusCode, message, code?, fields? }\`. The message is fit to show to a user.

${table(['Status', '`code`', 'Meaning'], [
  ['400', '`invalid`', '`fields` has a message for each field at fault'],
  ['401', '`not_signed_in`', 'The token is missing, expired or revoked. Refresh once, then sign in again'],
  ['401', '`wrong_credentials`', 'The sign-in was refused'],
  ['403', '`not_a_member`', 'The project is gone, or the caller is not in it. Drop it from lists and caches'],
  ['403', '`owner_only`, `not_the_author`', 'The caller is a member, but may not do this'],
  ['404', '`not_found`', 'There is no such song, version, comment or link'],
  ['409', '`comment_removed`, `client_id_taken`', "The comment was deleted, or the `clientId` is someone else's"],
  ['409', '`withdrawn`', 'The text with this `clientId` has been withdrawn'],
  ['409, 500, 507', '`preparing_failed`', 'The audio could not be made, and the message says why'],
  ['429', '`rate_limited`', '`Retry-After` gives the seconds to wait'],
  ['507', '`disk_full`', "The server's disk is full"]
])}`

export const SOCKET = `## Socket

\`GET /projects/:id/socket\` is a WebSocket that carries JSON text. The token goes in the first message, never in the address.
After \`ready\`, fetch each song's comments with \`since\` to get what was missed.

${table(['The client sends', 'The backend answers'], [
  ['`{ "type": "auth", "accessToken": "…" }`', '`{ "type": "ready" }`. Sending a newer token later keeps the socket open'],
  ['`{ "type": "ping" }`', '`{ "type": "pong" }`']
])}

${table(['Event `type`', 'Carries'], [
  ['`comment.created`, `comment.updated`, `comment.deleted`, `reaction.changed`', '`comment`: the whole [Comment](#comment)'],
  ['`project.changed`', 'Nothing. Songs, versions, verdicts or members have changed, so fetch the project again']
])}

\`GET /me/socket\` is the account's socket, with the same messages. After \`ready\`, fetch the lists that you show.

${table(['Event `type`', 'Carries'], [
  ['`projects.changed`', 'Nothing. A project, a membership or a count of new comments has changed, so fetch `/projects` again'],
  ['`links.changed`', '`projectId`. Its links or their events have changed. Only the owner gets it']
])}

${table(['Close code', 'Reason'], [
  [`${CLOSE.goingAway}`, 'The backend is stopping'],
  ['1009', `A message was over ${SOCKET_LIMITS.messageBytes} bytes`],
  [`${CLOSE.badMessage}`, 'A message was neither `auth` nor `ping`'],
  [`${CLOSE.notSignedIn}`, 'The token is bad or has expired, or the sign-in has ended'],
  [`${CLOSE.notAMember}`, 'The user is not, or no longer, a member'],
  [`${CLOSE.tooSlow}`, `No \`auth\` came within ${seconds(SOCKET_LIMITS.authDeadlineMs)}`],
  [`${CLOSE.tooMany}`, 'Too many messages, or too many sockets for one user']
])}

The backend sends a WebSocket ping every ${seconds(SOCKET_LIMITS.heartbeatMs)}, and drops a socket that has not answered by the next.`
