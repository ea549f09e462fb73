export { withMatcher } from './matcher.js'
export { areMostlyOneSong } from './song.js'
export { isUnplaced, lineUpSong, savePlaces } from './stored.js'
