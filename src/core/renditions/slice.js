import { createSlice } from '@reduxjs/toolkit'

import { backendActions } from '@core/backend'

import { isFailed } from './selectors'

function forget (state, matches) {
  for (const byVersion of Object.values(state)) {
    for (const [versionId, rendition] of Object.entries(byVersion)) if (matches(rendition, versionId)) delete byVersion[versionId]
  }
}

export const { actions: renditionsActions, reducer: renditionsReducer } = createSlice({
  name: 'renditions',
  /** By profile, then by version id. */
  initialState: { standard: {}, high: {} },
  reducers: {
    received (state, { payload: { projectId, rendition } }) {
      const { versionId, profile, bytes = null, segments = null, message = null } = rendition
      // A poll that brings nothing new changes nothing.
      if (state[profile][versionId]?.state === rendition.state) return
      state[profile][versionId] = { projectId, profile, state: rendition.state, bytes, segments, message }
    },

    /** Every failure is asked about afresh, and so is a version whose audio was refused, as the backend may have dropped it. */
    retried: (state, { payload }) => forget(state, (rendition, versionId) => isFailed(rendition) || versionId === payload.versionId)
  },
  extraReducers: builder => builder.addCase(backendActions.accessLost, (state, { payload }) => {
    forget(state, ({ projectId }) => projectId === payload.projectId)
  })
})
