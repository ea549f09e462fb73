import { createSlice } from '@reduxjs/toolkit'

const merge = (state, { payload }) => ({ ...state, ...payload })

export const { actions: settingsActions, reducer: settingsReducer } = createSlice({
  name: 'settings',
  initialState: { defaultProfile: 'standard', notificationsOn: true },
  reducers: { restored: merge, change: merge }
})
