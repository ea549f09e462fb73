const NOT_SENT = { isBusy: false }

const selectHoldings = (state, projectId) => state.links.byProject[projectId]

/** A project's links, newest first, or null until they have been fetched or found on the device. */
export const selectLinks = (state, projectId) => selectHoldings(state, projectId)?.links ?? null

export const selectLink = (state, projectId, linkId) => selectLinks(state, projectId)?.find(({ id }) => id === linkId) ?? null

export const selectLinkEvents = (state, projectId, linkId) => selectHoldings(state, projectId)?.events[linkId] ?? null

export const selectLinkDraft = (state, projectId) => selectHoldings(state, projectId)?.draft ?? null

/** `{ projectId, linkId }` of the last refresh, or null. */
export const selectShown = state => state.links.shown

/** `{ isPulled, error }` of the last refresh. */
export const selectLinksRefresh = state => state.links.refresh

/** `{ isBusy }` of a form's request, with `linkId` once it has worked, or `message` and `fields` if it failed. */
export const selectCreation = (state, formId) => state.links.creation?.formId === formId ? state.links.creation : NOT_SENT

export const selectIsRevoking = (state, linkId) => linkId in state.links.revoking
