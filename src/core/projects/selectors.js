import { createSelector } from '@reduxjs/toolkit'

import { lists, selectAllLists, selectList, selectListStatus } from '@core/lists'

import { listOf } from './slice'

const NONE = []

const byId = rows => new Map(rows.map(row => [row.id, row]))

export const selectProjects = state => selectList(state, lists.projects) ?? NONE

const selectLoadedProjects = createSelector([selectAllLists], all => Object.values(all).filter(({ songs }) => songs))

const selectProjectsById = createSelector([selectProjects, selectLoadedProjects], (listed, loaded) => byId([...listed, ...loaded]))

const selectSongsById = createSelector([selectLoadedProjects], projects => byId(projects.flatMap(({ songs }) => songs)))

/** The project, with `songs` once it has been loaded. */
export const selectProject = (state, projectId) => selectProjectsById(state).get(projectId) ?? null

export const selectSong = (state, songId) => selectSongsById(state).get(songId) ?? null

export const selectOpenProjectId = state => state.projects.openProjectId

/** An object whose keys are the projects that were deleted, or that the user has been removed from. */
export const selectLostProjects = state => state.projects.lost

export const selectRefresh = (state, projectId) => selectListStatus(state, listOf(projectId))

/** 'ready' as soon as there is a list, cached or fetched; before that 'loading' or 'failed'. */
export function selectProjectsStatus (state) {
  if (selectList(state, lists.projects)) return 'ready'
  return selectRefresh(state).error ? 'failed' : 'loading'
}
