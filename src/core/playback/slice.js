import { combineReducers, createSlice } from '@reduxjs/toolkit'

import { renditionsActions } from '@core/renditions'

import { intents } from './actions'
import { clockReported } from './clock-reported'
import { NEW_SONG, NOTHING_OPEN } from './player-state'

const player = createSlice({
  name: 'playback',
  initialState: NOTHING_OPEN,
  reducers: {
    /** The song stays the old one until the clock reports, so that the lock screen is never empty in between. */
    opened (state, { payload: { mode, projectId, excerpts = null, spanId, label, profile } }) {
      Object.assign(state, NEW_SONG, { mode, projectId, excerpts, pickedLabel: label, pickedProfile: profile, profile })
      if (spanId !== state.spanId) state.spanId = null
    },

    excerptsChanged (state, { payload: { excerpts } }) {
      state.excerpts = excerpts
    },

    closed: () => NOTHING_OPEN,

    clockReported,

    outputFailed (state, { payload: { message } }) {
      state.outputFailure = message
    },

    versionPicked (state, { payload: { versionId, label } }) {
      Object.assign(state, { pickedVersionId: versionId, pickedLabel: label, flipsToNote: false })
    },

    stampReached (state, { payload: { pinned, backTo } }) {
      // Tapping the pinned comment again keeps the way back to where the listener came from.
      if (!state.backTo || pinned?.commentKey !== state.pinned?.commentKey) state.backTo = backTo
      if (!pinned?.isStep) state.pickedVersionId = null
      state.flipsToNote = Boolean(state.pickedVersionId)
      state.pinned = pinned
    },

    wentBack (state) {
      state.backTo = null
    },

    toggleLineUp (state) {
      state.isLinedUp = !state.isLinedUp
    },

    chooseProfile (state, { payload: { profile } }) {
      Object.assign(state, { pickedProfile: profile, refusal: null })
    },

    profileTaken (state, { payload: { profile, refusal = null } }) {
      Object.assign(state, { profile, pickedProfile: profile, refusal })
    }
  },
  extraReducers: builder => builder.addCase(renditionsActions.retried, state => { state.refusal = null })
})

const position = createSlice({
  name: 'position',
  initialState: { ms: 0, songMs: 0 },
  reducers: { positionChanged: (_, { payload }) => payload }
})

export const playbackActions = { ...intents, ...player.actions, ...position.actions }

/** Time is kept apart from the player, so that only the readout and the playhead redraw as it passes. */
export const playbackReducer = combineReducers({ player: player.reducer, position: position.reducer })
