import { IDLE } from '@core/shared-clock'

/**
 * @typedef {import('./destinations').Stamp} Stamp
 *
 * @typedef {object} Player The player's state, apart from the position. Views read it through `selectPlayback`.
 *
 * What is open:
 * @property {?('single'|'album'|'transitions')} mode
 * @property {?string} projectId
 * @property {?import('./spans.js').Excerpt[]} excerpts What Transitions plays, in place of whole songs.
 * @property {?string} pickedLabel The letter tapped by hand, which Play album and Transitions start from.
 * @property {string} pickedProfile
 * @property {string} profile The one that the spans are built on. It follows `pickedProfile` once the song has that.
 *
 * What the clock last reported (see Status in ../shared-clock/status.js), less the waits too short to show:
 * @property {?string} spanId Null from opening another span until the clock reports it.
 * @property {?string} songId
 * @property {?string} versionId
 * @property {?string} chosenLabel
 * @property {?string} heardProfile
 * @property {boolean} isPlaying
 * @property {boolean} isBuffering
 * @property {boolean} isRationed
 * @property {boolean} isTooSlow
 * @property {?{versionId: string, ms: number}} jump
 * @property {?{fromSongMs: number, toSongMs: number}} loop
 * @property {Object<string, string>} versionStates
 * @property {string[]} neededVersionIds
 * @property {?{versionId: string, message: string}} failure
 * @property {?string} outputFailure Why the output stopped, until it plays again.
 *
 * What lasts until the song changes:
 * @property {?string} previousVersionId The version heard before this one.
 * @property {?string} pickedVersionId Picked by hand since a comment was tapped. Next and previous note stay on it.
 * @property {boolean} flipsToNote After next or previous note, Flip leads to that note's own version.
 * @property {?(Stamp & {commentKey: string, songId: string})} pinned
 * @property {?Stamp} backTo Where the last jump came from.
 * @property {boolean} isLinedUp
 * @property {?{profile: string, state: string, message: ?string}} refusal Why a picked profile was given up.
 */

export const NEW_SONG = {
  previousVersionId: null,
  pickedVersionId: null,
  flipsToNote: false,
  pinned: null,
  backTo: null,
  isLinedUp: true,
  refusal: null
}

/** @type {Player} */
export const NOTHING_OPEN = {
  ...IDLE,
  ...NEW_SONG,
  mode: null,
  projectId: null,
  excerpts: null,
  pickedLabel: null,
  pickedProfile: 'standard',
  profile: 'standard',
  heardProfile: null,
  outputFailure: null
}
