import { createSelector } from '@reduxjs/toolkit'

import { selectProject } from '@core/projects'

import { listSeams } from './seams'

export const selectTransitionSettings = state => state.transitions

export const selectSeams = createSelector(
  [(state, projectId) => selectProject(state, projectId)?.songs],
  songs => listSeams(songs ?? []))
