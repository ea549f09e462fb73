import { createSlice } from '@reduxjs/toolkit'

export const { actions: toastsActions, reducer: toastsReducer } = createSlice({
  name: 'toasts',
  initialState: { current: null },
  reducers: {
    /** `{ text, action?: { label, dispatch, navigateTo? } }`. It takes the place of the toast before it. */
    show (state, { payload: { text, action = null } }) {
      state.current = { text, action }
    },
    dismiss (state) {
      state.current = null
    }
  }
})
