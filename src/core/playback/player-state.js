/**
 * @typedef {object} Player The player's state, apart from the position. Views read it through `selectPlayback`.
 *
 * What is open:
 * @property {?('single'|'album'|'transitions')} mode
 * @property {?string} projectId
 * @property {?import('./spans.js').Excerpt[]} excerpts What Transitions plays, in place of whole songs.
 *
 * What the clock last reported (see Status in ../shared-clock/status.js), less the waits too short to show:
 * @property {?string} spanId
 * @property {?string} songId
 * @property {?number} seamIndex
 * @property {?string} versionId
 * @property {?string} chosenLabel
 * @property {?string} heardProfile
 * @property {boolean} isPlaying
 * @property {boolean} isBuffering
 * @property {boolean} isRationed
 * @property {?{versionId: string, ms: number}} jump
 * @property {Object<string, string>} versionStates
 * @property {?{versionId: string, message: string}} failure
 * @property {?string} outputFailure Why the output stopped, until it plays again.
 *
 * What the listener has done in this song:
 * @property {?string} flipVersionId The version heard before this one.
 * @property {?{commentKey: string, songId: string, timestampMs: number}} pinned
 * @property {?import('../shared-clock/moments.js').Moment} backTo Where the last jump came from.
 *
 * The profile:
 * @property {string} pickedProfile
 * @property {string} profile The one that the spans are built on. It follows `pickedProfile` once that is prepared.
 * @property {?string} profileNotice
 */

export const NOTHING_OPEN = {
  mode: null,
  projectId: null,
  excerpts: null,
  spanId: null,
  songId: null,
  seamIndex: null,
  versionId: null,
  chosenLabel: null,
  flipVersionId: null,
  heardProfile: null,
  isPlaying: false,
  isBuffering: false,
  isRationed: false,
  jump: null,
  versionStates: {},
  pinned: null,
  backTo: null,
  failure: null,
  outputFailure: null
}
