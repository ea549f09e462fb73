const NOT_KEPT = {}

export const selectAllLists = state => state.lists.data

export const selectAllStatuses = state => state.lists.status

/** A list's data, or null until it has been fetched or found on the device. */
export const selectList = (state, list) => selectAllLists(state)[list.name] ?? null

/**
 * `isLoading` lasts from a refresh to its first outcome. `error` is the latest fetch's, also while older data is held.
 * @returns {{ isLoading?: boolean, isPulled?: boolean, error?: { status: number, message: string, isUnreachable: boolean } }}
 */
export const selectListStatus = (state, list) => selectAllStatuses(state)[list.name] ?? NOT_KEPT

export const selectIsKeptFresh = (state, list) => list.name in selectAllStatuses(state)
