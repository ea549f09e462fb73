import { createAction, createSlice } from '@reduxjs/toolkit'

import { SEAM_SECONDS } from './seams'

const withinLimits = seconds => Math.min(Math.max(Math.round(seconds), SEAM_SECONDS.min), SEAM_SECONDS.max)

function merge (state, { payload }) {
  const { tailSeconds, headSeconds, gap } = { ...state, ...payload }
  return { tailSeconds: withinLimits(tailSeconds), headSeconds: withinLimits(headSeconds), gap }
}

const slice = createSlice({
  name: 'transitions',
  initialState: { tailSeconds: 10, headSeconds: 10, gap: true },
  reducers: { change: merge, restored: merge }
})

export const transitionsActions = { ...slice.actions, play: createAction('transitions/play') }

export const transitionsReducer = slice.reducer
