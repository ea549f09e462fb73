import { shallowEqual } from 'react-redux'

import { NEW_SONG } from './player-state'

/** The clock makes its objects anew for each report. Keeping an equal one spares the views that read it a redraw. */
function assignChanged (state, fields) {
  for (const [name, value] of Object.entries(fields)) if (!shallowEqual(state[name], value)) state[name] = value
}

/** A wait shows once it has lasted (`isSlow`) and then stays, so that a quick seek makes nothing flicker. */
function shownWaits (state, { isSlow, isBuffering, isRationed, jump, versionStates }) {
  const isBrief = id => versionStates[id] === 'loading' && !isSlow && state.versionStates[id] === 'ready'
  return {
    isBuffering: isBuffering && (isSlow || state.isBuffering),
    isRationed: isRationed && (isSlow || state.isRationed),
    jump: isSlow || state.jump ? jump : null,
    versionStates: Object.fromEntries(Object.keys(versionStates).map(id => [id, isBrief(id) ? 'ready' : versionStates[id]]))
  }
}

/** The reducer for the clock's status. */
export function clockReported (state, { payload: status }) {
  const { spanId, songId, versionId, chosenLabel, profile, isPlaying, isTooSlow, loop, neededVersionIds, failure } = status
  if (songId !== state.songId) Object.assign(state, NEW_SONG)
  else if (versionId !== state.versionId) state.previousVersionId = state.versionId
  if (isPlaying) state.outputFailure = null

  assignChanged(state, { spanId, songId, versionId, chosenLabel, heardProfile: profile, isPlaying, isTooSlow, neededVersionIds, failure })
  assignChanged(state, { ...shownWaits(state, status), loop: loop && { fromSongMs: loop.fromSongMs, toSongMs: loop.toSongMs } })
}
