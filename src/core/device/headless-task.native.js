import { AppState } from 'react-native'
import TrackPlayer from 'react-native-track-player'

const IDLE_MS = 3 * 60_000

let finishTask = null
let isPlaying = false
let timer

function letGo () {
  finishTask()
  finishTask = null
}

/** Counts the idle minutes afresh. */
export function stayAwake () {
  clearTimeout(timer)
  if (finishTask && !isPlaying && AppState.currentState !== 'active') timer = setTimeout(letGo, IDLE_MS)
}

export function notePlaying (isPlayingNow) {
  isPlaying = isPlayingNow
  stayAwake()
}

/**
 * Behind a dark screen Android runs timers, and so finishes requests, only while a headless task is unfinished. As
 * patched, track-player starts one at Play and when a car browses, and is a foreground service for as long as it lasts.
 */
export function registerHeadlessTask () {
  AppState.addEventListener('change', stayAwake)
  TrackPlayer.registerPlaybackService(() => () => new Promise(resolve => {
    finishTask = resolve
    stayAwake()
  }))
}
