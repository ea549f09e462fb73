import { createSlice } from '@reduxjs/toolkit'

import { backendActions } from '@core/backend'

export const { actions: linksActions, reducer: linksReducer } = createSlice({
  name: 'links',
  initialState: { drafts: {}, creation: null, revoking: {} },
  reducers: {
    /** `{ clientId, values }` outlives the form, in memory only, until a link is made from it. */
    draftChanged (state, { payload: { projectId, draft } }) {
      state.drafts[projectId] = draft
    },
    /** `{ projectId, clientId, fields }`: makes a link, once for each `clientId`, and opens the share sheet. */
    create (state, { payload: { clientId } }) {
      state.creation = { clientId, isBusy: true }
    },
    createEnded (state, { payload: { projectId, ...outcome } }) {
      state.creation = outcome
      if (outcome.linkId) delete state.drafts[projectId]
    },

    revoke (state, { payload: { link } }) {
      state.revoking[link.id] = true
    },
    revokeEnded (state, { payload: { link } }) {
      delete state.revoking[link.id]
    },

    /** `{ link }` */
    share () {},
    /** `{ link }` */
    copy () {}
  },
  extraReducers: builder => builder.addCase(backendActions.accessLost, (state, { payload }) => {
    delete state.drafts[payload.projectId]
  })
})
