export const isFailed = rendition => ['failed', 'failed_quota'].includes(rendition?.state)

export const isReady = rendition => rendition?.state === 'ready'

/** The known renditions of a profile, by version id. */
export const selectRenditions = (state, profile) => state.renditions[profile]
