import { lists, selectList } from '@core/lists'

const NOT_SENT = {}

const selectLinks = (state, projectId) => selectList(state, lists.links(projectId))

export const selectLink = (state, projectId, linkId) => selectLinks(state, projectId)?.find(({ id }) => id === linkId) ?? null

/** A draft whose link is listed is used up, although the reply was lost: sending it again would change that link. */
export function selectLinkDraft (state, projectId) {
  const draft = state.links.drafts[projectId]
  return !draft || selectLinks(state, projectId)?.some(({ clientId }) => clientId === draft.clientId) ? null : draft
}

/** A form's request: `{ isBusy }`, then `{ linkId }` if it worked or `{ message, fields }` if it failed. */
export const selectCreation = (state, clientId) => state.links.creation?.clientId === clientId ? state.links.creation : NOT_SENT

export const selectIsRevoking = (state, linkId) => linkId in state.links.revoking
