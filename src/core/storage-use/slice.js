import { createAction, createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'storageUse',
  initialState: null,
  reducers: { received: (_, { payload: { usedBytes, limitBytes } }) => ({ usedBytes, limitBytes }) }
})

export const storageUseActions = { ...slice.actions, refresh: createAction('storageUse/refresh') }

export const storageUseReducer = slice.reducer
