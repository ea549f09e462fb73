import { createSlice } from '@reduxjs/toolkit'

import { backendActions } from '@core/backend'
import { lists, listsActions } from '@core/lists'

/** A project's songs, or the projects if none is named. */
export const listOf = projectId => projectId ? lists.songs(projectId) : lists.projects

export const isListReceived = action => listsActions.received.match(action) && action.payload.list === lists.projects

const slice = createSlice({
  name: 'projects',
  initialState: { lost: {}, openProjectId: null },
  reducers: {
    /** A Project screen was shown. */
    opened (state, { payload }) {
      state.openProjectId = payload.projectId
    },
    /** `{ project }`: state holds a fresh copy of it from the backend. */
    received () {}
  },
  extraReducers: builder => builder
    .addCase(backendActions.accessLost, (state, { payload: { projectId } }) => {
      state.lost[projectId] = true
      if (state.openProjectId === projectId) state.openProjectId = null
    })
    .addMatcher(isListReceived, (state, { payload }) => {
      for (const { id } of payload.data) delete state.lost[id]
    })
})

export const projectsReducer = slice.reducer

export const projectsActions = {
  ...slice.actions,
  refresh: ({ projectId, isPulled } = {}) => listsActions.refresh({ list: listOf(projectId), isPulled }),
  newCountChanged: listsActions.newCountChanged
}
