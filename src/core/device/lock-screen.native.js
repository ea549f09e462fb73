import { AudioManager } from 'react-native-audio-api'
import TrackPlayer, { AppKilledPlaybackBehavior, Capability, Event } from 'react-native-track-player'

import artwork from './assets/artwork.png'
import silence from './assets/silence.m4a'
import { notePlaying } from './headless-task'
import { withMediaSession } from './media-session'
import { unsubscribeFrom } from './subscriptions'

const COMMANDS = {
  [Event.RemotePlay]: 'play',
  [Event.RemotePause]: 'pause',
  [Event.RemoteStop]: 'pause',
  [Event.RemotePlayPause]: 'toggle',
  [Event.RemotePrevious]: 'previous',
  [Event.RemoteNext]: 'next'
}

const REMOVE_AFTER_MS = 1000

/** What track-player was last told, or null while its queue is empty. */
let shown = null
let removal

function offerControls (canSkip) {
  const skips = canSkip ? [Capability.SkipToPrevious, Capability.SkipToNext] : []
  return TrackPlayer.updateOptions({
    capabilities: [Capability.Play, Capability.Pause, ...skips],
    android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification }
  })
}

const toMetadata = ({ title, subtitle }) => ({ title, artist: subtitle, artwork, isLiveStream: true })

async function apply (next) {
  const previous = shown
  // The controls appear with the first play, not when a song is merely opened.
  if (!previous && !next.isPlaying) return

  const changed = field => next[field] !== previous?.[field]
  if (changed('isPlaying')) notePlaying(next.isPlaying)
  if (changed('canSkip')) await offerControls(next.canSkip)
  if (!previous) await TrackPlayer.add({ url: silence, ...toMetadata(next) })
  else if (changed('title') || changed('subtitle')) await TrackPlayer.updateMetadataForTrack(0, toMetadata(next))
  if (changed('isPlaying')) await (next.isPlaying ? TrackPlayer.play() : TrackPlayer.pause())
  shown = next
}

async function removeControls () {
  if (shown) await TrackPlayer.reset()
  shown = null
}

/**
 * On iOS, removing the controls deactivates the audio session, which stops our engine. So an empty player is only
 * paused, and the controls go once it has stayed empty.
 */
function show (nowPlaying) {
  clearTimeout(removal)
  withMediaSession(() => apply(nowPlaying ?? { ...shown, isPlaying: false }))
  if (!nowPlaying) removal = setTimeout(() => withMediaSession(removeControls), REMOVE_AFTER_MS)
}

function onCommand (listener) {
  const pause = () => listener('pause')

  /** The event also follows our own pause, perhaps after the next play, so only the player's present state counts. */
  async function pauseIfSystemDid () {
    if (shown?.isPlaying && !await TrackPlayer.getPlayWhenReady()) pause()
  }

  return unsubscribeFrom(
    ...Object.entries(COMMANDS).map(([event, command]) => TrackPlayer.addEventListener(event, () => listener(command))),
    // A call or an alarm. Playback stays paused afterwards: the headphones may have come off meanwhile.
    TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
      if (paused && !permanent) pause()
    }),
    // Pulled headphones on Android, or another app taking over.
    TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
      if (!playWhenReady) withMediaSession(pauseIfSystemDid)
    }),
    // Pulled headphones on iOS.
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') pause()
    })
  )
}

/**
 * The system's media controls follow track-player's own player, so that plays a loop of silence whenever ours plays.
 * @type {import('./device').LockScreen}
 */
export const lockScreen = { show, onCommand }
