export { withMatcher } from './matcher.js'
export { areMostlyOneSong } from './song.js'
export { lineUpSong, savePlaces } from './stored.js'
