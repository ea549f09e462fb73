const clamp = (value, highest) => Math.min(Math.max(value, 0), highest)

/** Where a moment lies on an axis `width` wide that spans the whole song. */
export const xOf = (ms, { width, durationMs }) => durationMs > 0 ? clamp(ms / durationMs * width, width) : 0

export const msAt = (x, { width, durationMs }) => width > 0 ? Math.round(clamp(x / width * durationMs, durationMs)) : 0

export const clampToSong = (ms, { durationMs }) => clamp(ms, durationMs)
