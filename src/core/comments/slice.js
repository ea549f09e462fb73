import { createAction, createSlice } from '@reduxjs/toolkit'
import { backendActions } from '@core/backend'
import { draftReducers } from './draft-reducers'
import { outboxReducers } from './outbox-reducers'
import { savedReducers } from './saved-reducers'
import { CLOSED_SHEET, sheetReducers } from './sheet-reducers'

const initialState = {
  songs: {},
  liveProjects: {},
  outbox: [],
  lastEntryId: 0,
  storedEntryId: 0,
  isUnsentRestored: false,
  drafts: {},
  sheet: CLOSED_SHEET
}

function dropProject (state, { payload: { projectId } }) {
  if (state.drafts[state.sheet.songId]?.projectId === projectId) state.sheet = CLOSED_SHEET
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

/** Only sagas answer these. */
const SIGNALS = ['arrived', 'songNeeded', 'rowsShown', 'goTo', 'goToTime', 'reload', 'send', 'boxTouched', 'boxLeft', 'stampNow', 'nudgeStamp', 'hearStamp']

export const commentsActions = {
  ...slice.actions,
  ...Object.fromEntries(SIGNALS.map(name => [name, createAction(`comments/${name}`)]))
}
