import { createSlice } from '@reduxjs/toolkit'

import { backendActions } from '@core/backend'

export const { actions: renditionsActions, reducer: renditionsReducer } = createSlice({
  name: 'renditions',
  /** By profile, then by version id. */
  initialState: { standard: {}, high: {} },
  reducers: {
    received (state, { payload: { projectId, rendition } }) {
      const { versionId, profile, bytes = null, segments = null } = rendition
      // A poll that brings nothing new changes nothing.
      if (state[profile][versionId]?.state === rendition.state) return
      state[profile][versionId] = { projectId, profile, state: rendition.state, bytes, segments }
    }
  },
  extraReducers: builder => builder.addCase(backendActions.accessLost, (state, { payload }) => {
    for (const byVersion of Object.values(state)) {
      for (const [versionId, { projectId }] of Object.entries(byVersion)) {
        if (projectId === payload.projectId) delete byVersion[versionId]
      }
    }
  })
})
