import { createSlice } from '@reduxjs/toolkit'

import { backendActions } from '@core/backend'

/** Refreshes are kept by project, and the list's under a name of its own. */
export const refreshKey = projectId => projectId ?? 'list'

function takeList (state, { payload: { projects } }) {
  state.isListed = true
  state.ids = projects.map(project => project.id)
  for (const project of projects) {
    state.byId[project.id] = Object.assign(state.byId[project.id] ?? {}, project)
    delete state.lost[project.id]
  }
}

export const { actions: projectsActions, reducer: projectsReducer } = createSlice({
  name: 'projects',
  initialState: { isListed: false, ids: [], byId: {}, refreshes: {}, lost: {}, openProjectId: null },
  reducers: {
    /** A Project screen was shown. */
    opened (state, { payload }) {
      state.openProjectId = payload.projectId
    },
    /** Fetches a project again, or the list if none is named. `isPulled` says that the user is waiting for it. */
    refresh (state, { payload: { projectId, isPulled } = {} }) {
      if (isPulled) state.refreshes[refreshKey(projectId)] = { isPulled, error: null }
    },
    refreshEnded (state, { payload: { projectId, error = null } }) {
      state.refreshes[refreshKey(projectId)] = { isPulled: false, error }
    },
    listRestored: takeList,
    listReceived: takeList,
    /** From the cache. Counts that the list already has are at least as recent. */
    restored (state, { payload: { project } }) {
      state.byId[project.id] = { ...project, ...state.byId[project.id] }
    },
    received (state, { payload: { project } }) {
      state.byId[project.id] = project
    },
    newCountChanged (state, { payload: { projectId, songId, count } }) {
      const project = state.byId[projectId]
      const song = project?.songs?.find(song => song.id === songId)
      if (!song || song.newCommentCount === count) return
      song.newCommentCount = count
      project.newCommentCount = project.songs.reduce((sum, song) => sum + song.newCommentCount, 0)
    }
  },
  extraReducers: builder => builder.addCase(backendActions.accessLost, (state, { payload: { projectId } }) => {
    state.ids = state.ids.filter(id => id !== projectId)
    state.lost[projectId] = true
    delete state.byId[projectId]
    if (state.openProjectId === projectId) state.openProjectId = null
  })
})
