import { createSelector } from '@reduxjs/toolkit'

import { refreshKey } from './slice'

const NOT_REFRESHED = { isPulled: false, error: null }

const selectById = state => state.projects.byId

/** The projects whose songs are loaded. */
export const selectLoadedProjects = createSelector([selectById], byId => Object.values(byId).filter(({ songs }) => songs))

const selectSongsById = createSelector([selectLoadedProjects], projects =>
  new Map(projects.flatMap(project => project.songs).map(song => [song.id, song])))

export const selectProjects = createSelector([state => state.projects.ids, selectById], (ids, byId) => ids.map(id => byId[id]))

/** The project, with `songs` once it has been loaded. */
export const selectProject = (state, projectId) => selectById(state)[projectId] ?? null

export const selectSong = (state, songId) => selectSongsById(state).get(songId) ?? null

export const selectOpenProjectId = state => state.projects.openProjectId

/** An object whose keys are the projects that the user has been removed from. */
export const selectLostProjects = state => state.projects.lost

export const selectIsProjectLost = (state, projectId) => projectId in selectLostProjects(state)

/** `{ isPulled, error }` of a project's last refresh, or of the list's. */
export const selectRefresh = (state, projectId) => state.projects.refreshes[refreshKey(projectId)] ?? NOT_REFRESHED

/** 'ready' as soon as there is a list, cached or fetched; before that 'loading' or 'failed'. */
export function selectProjectsStatus (state) {
  if (state.projects.isListed) return 'ready'
  return selectRefresh(state).error ? 'failed' : 'loading'
}
