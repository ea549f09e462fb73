import pLimit from 'p-limit'
import { Platform } from 'react-native'
import { AudioManager } from 'react-native-audio-api'
import TrackPlayer, { Event, IOSCategory, RepeatMode } from 'react-native-track-player'

import { registerHeadlessTask } from './headless-task'

const inTurn = pLimit(1)

/** Runs calls to track-player after its set-up and after all earlier ones. */
export function withMediaSession (task) {
  inTurn(task).catch(console.error)
}

async function setUpPlayer () {
  await TrackPlayer.setupPlayer({
    iosCategory: IOSCategory.Playback,
    // On Android this takes audio focus at each play. On iOS it would restart playback after a call.
    autoHandleInterruptions: Platform.OS === 'android'
  })
  // Repeating the track rather than the queue pauses at each lap on iOS, which reads as an interruption.
  await TrackPlayer.setRepeatMode(RepeatMode.Queue)
}

/**
 * Gives the audio session to track-player. It comes first at launch: audio-api would claim the session when its context
 * starts, and track-player's set-up deactivates the session on iOS.
 */
export function startMediaSession () {
  AudioManager.disableSessionManagement()
  // Unobserved, audio-api restarts its engine when a call ends. On Android the same call would fight for audio focus.
  if (Platform.OS === 'ios') AudioManager.observeAudioInterruptions(true)
  if (Platform.OS === 'android') registerHeadlessTask()
  TrackPlayer.addEventListener(Event.PlaybackError, cause => console.error("The lock screen's player failed:", cause))
  withMediaSession(setUpPlayer)
}
