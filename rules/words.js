export const PROFILE_NAMES = { standard: 'Standard', high: 'High' }

export const TYPE_NAMES = { album: 'Album', single: 'Single' }

/** "1 version", "2 versions". */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`
