export { withMatcher } from './matcher.js'
export { areMostlyOneSong } from './song.js'
export { hasOriginal, lineUpSong, savePlaces } from './stored.js'
