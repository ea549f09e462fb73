export { PlaybackProblems } from './playback-problems'
