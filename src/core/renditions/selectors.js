export const lacksRoom = rendition => rendition?.state === 'failed_quota'

export const isFailed = rendition => rendition?.state === 'failed' || lacksRoom(rendition)

export const isPreparing = rendition => rendition?.state === 'preparing'

/** Segments are served as they are made. A whole file has to be ready. */
export const canPlay = rendition => rendition?.state === 'ready' || (isPreparing(rendition) && Boolean(rendition.segments))

/** The known renditions of a profile, by version id. */
export const selectRenditions = (state, profile) => state.renditions[profile]

export const selectHasFailures = state => Object.values(state.renditions).flatMap(Object.values).some(isFailed)
