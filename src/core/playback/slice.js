import { combineReducers, createSlice } from '@reduxjs/toolkit'

import { intents } from './actions'
import { NOTHING_OPEN } from './player-state'

/** A wait shows once it has lasted (`isSlow`) and then stays, so that a quick seek makes nothing flicker. */
function showWaits (state, { isSlow, isBuffering, isRationed, jump, versionStates }) {
  state.isBuffering = isBuffering && (isSlow || state.isBuffering)
  state.isRationed = isRationed && (isSlow || state.isRationed)
  state.jump = isSlow || state.jump ? jump : null

  const shown = Object.entries(versionStates).map(([id, latest]) =>
    [id, latest === 'loading' && !isSlow && state.versionStates[id] === 'ready' ? 'ready' : latest])
  if (JSON.stringify(shown) !== JSON.stringify(Object.entries(state.versionStates))) {
    state.versionStates = Object.fromEntries(shown)
  }
}

function followSong (state, { songId, versionId }) {
  if (songId !== state.songId) {
    state.flipVersionId = null
    state.backTo = null
    if (state.pinned?.songId !== songId) state.pinned = null
  } else if (versionId !== state.versionId) {
    state.flipVersionId = state.versionId
  }
  state.songId = songId
  state.versionId = versionId
}

const player = createSlice({
  name: 'playback',
  /** @type {import('./player-state').Player} */
  initialState: { ...NOTHING_OPEN, profile: 'standard', pickedProfile: 'standard', profileNotice: null },
  reducers: {
    opened (state, { payload: { mode, projectId, excerpts = null } }) {
      Object.assign(state, { mode, projectId, excerpts, pinned: null, backTo: null, profileNotice: null })
    },

    closed: state => ({ ...state, ...NOTHING_OPEN }),

    clockReported (state, { payload: status }) {
      const excerpt = state.excerpts?.find(({ id }) => id === status.spanId)
      followSong(state, { songId: status.songId, versionId: excerpt?.version.id ?? status.versionId })
      showWaits(state, status)
      state.spanId = status.spanId
      state.seamIndex = excerpt?.seamIndex ?? null
      state.chosenLabel = status.chosenLabel
      state.heardProfile = status.profile
      state.isPlaying = status.isPlaying
      state.failure = status.failure
      if (status.isPlaying) state.outputFailure = null
    },

    outputFailed (state, { payload: { message } }) {
      state.outputFailure = message
    },

    stampReached (state, { payload: { pinned, backTo } }) {
      // Tapping the pinned comment again keeps the way back to where the listener came from.
      if (!state.backTo || pinned?.commentKey !== state.pinned?.commentKey) state.backTo = backTo
      state.pinned = pinned
    },

    wentBack (state) {
      state.backTo = null
    },

    chooseProfile (state, { payload: { profile } }) {
      state.pickedProfile = profile
      state.profileNotice = null
    },

    profileTaken (state, { payload: { profile } }) {
      state.profile = profile
      state.pickedProfile = profile
    },

    profileNoticed (state, { payload: { text } }) {
      state.profileNotice = text
    }
  }
})

const position = createSlice({
  name: 'position',
  initialState: 0,
  reducers: { positionChanged: (_, { payload }) => payload }
})

export const playbackActions = { ...intents, ...player.actions, ...position.actions }

/** Time is kept apart from the player, so that only the readout and the playhead redraw as it passes. */
export const playbackReducer = combineReducers({ player: player.reducer, positionMs: position.reducer })
