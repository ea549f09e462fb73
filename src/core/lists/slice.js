import { createSlice } from '@reduxjs/toolkit'

import { backendActions } from '@core/backend'

import { lists, projectFolder } from './lists'

/** A project's row in Projects follows the project. */
function copySummary (data, { songs, ...summary }) {
  Object.assign(data[lists.projects.name]?.find(({ id }) => id === summary.id) ?? {}, summary)
}

/** A loaded project's count allows for read markers that the backend does not have yet. */
const withLoadedCount = data => summary =>
  ({ ...summary, newCommentCount: (data[lists.songs(summary.id).name] ?? summary).newCommentCount })

function dropProject ({ data, status }, { payload: { projectId } }) {
  data[lists.projects.name] &&= data[lists.projects.name].filter(({ id }) => id !== projectId)
  for (const byName of [data, status]) {
    for (const name of Object.keys(byName)) {
      if (name.startsWith(`${projectFolder(projectId)}/`)) delete byName[name]
    }
  }
}

function forgetOutage ({ data, status }) {
  for (const { list, error } of Object.values(status)) {
    if (error?.isUnreachable && data[list.name]) Object.assign(status[list.name], { error: undefined, isLoading: true })
  }
}

/** By each List's name: its `data`, and its `status` for as long as it is kept fresh. */
export const { actions: listsActions, reducer: listsReducer } = createSlice({
  name: 'lists',
  initialState: { data: {}, status: {} },
  reducers: {
    /** Fetches a list, and keeps it fresh until it is released. `isPulled` says that the user is waiting for it. */
    refresh (state, { payload: { list, isPulled = false } }) {
      state.status[list.name] = { list, isLoading: true, isPulled }
    },
    released (state, { payload: { list } }) {
      delete state.status[list.name]
    },
    /** `{ type, projectId }` of a socket event. With no project, it holds for all of them. */
    changeAnnounced () {},
    restored (state, { payload: { list, data } }) {
      state.data[list.name] = data
    },
    received (state, { payload: { list, data } }) {
      state.status[list.name] = { list }
      state.data[list.name] = list === lists.projects ? data.map(withLoadedCount(state.data)) : data
      if (data.songs) copySummary(state.data, data)
    },
    failed (state, { payload: { list, error } }) {
      state.status[list.name] = { list, error }
    },

    newCountChanged (state, { payload: { projectId, songId, count } }) {
      const project = state.data[lists.songs(projectId).name]
      const song = project?.songs.find(({ id }) => id === songId)
      if (!song) return
      project.newCommentCount += count - song.newCommentCount
      song.newCommentCount = count
      copySummary(state.data, project)
    },
    linkSaved (state, { payload: { link } }) {
      const links = state.data[lists.links(link.projectId).name] ??= []
      const held = links.find(({ id }) => id === link.id)
      if (held) Object.assign(held, link)
      else links.unshift(link)
    }
  },
  extraReducers: builder => builder
    .addCase(backendActions.accessLost, dropProject)
    .addCase(backendActions.reconnected, forgetOutage)
})
