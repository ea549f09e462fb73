import { createAction, createSlice } from '@reduxjs/toolkit'
import { backendActions } from '@core/backend'
import { draftReducers } from './draft-reducers'
import { outboxReducers } from './outbox-reducers'
import { savedReducers } from './saved-reducers'

const initialState = {
  songs: {},
  liveProjects: {},
  outbox: [],
  lastEntryId: 0,
  storedEntryId: 0,
  isUnsentRestored: false,
  drafts: {},
  sheet: null
}

const sheetReducers = {
  sheetOpened (state, { payload: { songId } }) {
    state.sheet = { songId, filter: 'all' }
  },

  sheetClosed (state) {
    state.sheet = null
  },

  filterChosen (state, { payload: { filter } }) {
    if (state.sheet) state.sheet.filter = filter
  }
}

function dropProject (state, { payload: { projectId } }) {
  if (state.drafts[state.sheet?.songId]?.projectId === projectId) state.sheet = null
  state.outbox = state.outbox.filter(entry => entry.projectId !== projectId)
  for (const bySong of [state.songs, state.drafts]) {
    for (const record of Object.values(bySong)) {
      if (record.projectId === projectId) delete bySong[record.songId]
    }
  }
}

const slice = createSlice({
  name: 'comments',
  initialState,
  reducers: { ...savedReducers, ...outboxReducers, ...draftReducers, ...sheetReducers },
  extraReducers: builder => builder.addCase(backendActions.accessLost, dropProject)
})

export const commentsReducer = slice.reducer

export const commentsActions = {
  ...slice.actions,
  arrived: createAction('comments/arrived'),
  songShown: createAction('comments/songShown'),
  rowsShown: createAction('comments/rowsShown'),
  goTo: createAction('comments/goTo'),
  goToTime: createAction('comments/goToTime'),
  reload: createAction('comments/reload'),
  send: createAction('comments/send'),
  stampNow: createAction('comments/stampNow'),
  nudgeStamp: createAction('comments/nudgeStamp'),
  hearStamp: createAction('comments/hearStamp')
}
