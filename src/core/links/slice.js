import { createSlice } from '@reduxjs/toolkit'

import { backendActions } from '@core/backend'

function holdingsOf (state, projectId) {
  state.byProject[projectId] ??= { links: null, events: {}, draft: null }
  return state.byProject[projectId]
}

export const { actions: linksActions, reducer: linksReducer } = createSlice({
  name: 'links',
  initialState: { byProject: {}, shown: null, refresh: { isPulled: false, error: null }, creation: null, revoking: {} },
  reducers: {
    /** Fetches a project's links, and with `linkId` that link's events. `isPulled` says that the user is waiting. */
    refresh (state, { payload: { projectId, linkId, isPulled = false } }) {
      state.shown = { projectId, linkId }
      state.refresh = { isPulled, error: null }
    },
    refreshEnded (state, { payload: { error = null } }) {
      state.refresh = { isPulled: false, error }
    },
    /** From the device's cache, which never takes the place of what the backend said. */
    restored (state, { payload: { projectId, linkId, links, events } }) {
      const holdings = holdingsOf(state, projectId)
      holdings.links ??= links
      if (events) holdings.events[linkId] ??= events
    },
    received (state, { payload: { projectId, linkId, links, events } }) {
      const holdings = holdingsOf(state, projectId)
      holdings.links = links
      if (events) holdings.events[linkId] = events
    },

    /** What has been typed outlives the form, in memory only, until a link is made from it. */
    draftChanged (state, { payload: { projectId, draft } }) {
      holdingsOf(state, projectId).draft = draft
    },
    /** `{ projectId, fields, formId }`: makes a link and opens the share sheet. The outcome is kept for that form. */
    create (state, { payload: { formId } }) {
      state.creation = { formId, isBusy: true }
    },
    created (state, { payload: { formId, link } }) {
      const holdings = holdingsOf(state, link.projectId)
      holdings.links = [link, ...(holdings.links ?? []).filter(({ id }) => id !== link.id)]
      holdings.draft = null
      state.creation = { formId, isBusy: false, linkId: link.id }
    },
    createFailed (state, { payload: { formId, message, fields } }) {
      state.creation = { formId, isBusy: false, message, fields }
    },

    revoke (state, { payload: { link } }) {
      state.revoking[link.id] = true
    },
    revokeEnded (state, { payload: { link } }) {
      delete state.revoking[link.id]
      const held = state.byProject[link.projectId]?.links?.find(({ id }) => id === link.id)
      if (held && link.revoked) held.revoked = true
    },

    /** `{ link }` */
    share () {},
    /** `{ link }` */
    copy () {}
  },
  extraReducers: builder => builder.addCase(backendActions.accessLost, (state, { payload: { projectId } }) => {
    delete state.byProject[projectId]
    if (state.shown?.projectId === projectId) state.shown = null
  })
})
