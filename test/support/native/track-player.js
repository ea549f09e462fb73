// react-native-track-player's native module as patched, after TrackPlayer.swift (with SwiftAudioEx) and MusicService.kt.

const CAPABILITIES = {
  ios: { PLAY: 'play', PAUSE: 'pause', SKIP_TO_NEXT: 'next', SKIP_TO_PREVIOUS: 'previous' },
  android: { PLAY: 0, PAUSE: 3, SKIP_TO_NEXT: 7, SKIP_TO_PREVIOUS: 8 }
}
const BUTTONS = { play: 'PLAY', pause: 'PAUSE', next: 'SKIP_TO_NEXT', previous: 'SKIP_TO_PREVIOUS' }
const REPEAT = { REPEAT_OFF: 0, REPEAT_TRACK: 1, REPEAT_QUEUE: 2 }

/**
 * Returns the `module`, and `controls`: the lock screen as a person sees and presses it, and what the system does to it.
 * `onSetUp` tells of the player's set-up, `wake` starts Android's headless task, and `deactivateSession` is iOS's.
 */
export function createTrackPlayer (platform, { emit, onSetUp, wake, deactivateSession }) {
  const capabilities = CAPABILITIES[platform]
  const player = { options: null, offered: [], repeatMode: REPEAT.REPEAT_OFF, queue: [], playWhenReady: false }

  function setPlayWhenReady (playWhenReady) {
    if (playWhenReady === player.playWhenReady) return
    player.playWhenReady = playWhenReady
    emit('playback-play-when-ready-changed', { playWhenReady })
  }

  const methods = {
    updateOptions: options => { player.offered = options.capabilities },
    setRepeatMode: mode => { player.repeatMode = mode },
    getPlayWhenReady: () => player.playWhenReady,
    play () {
      wake()
      setPlayWhenReady(true)
    },
    pause: () => setPlayWhenReady(false),
    add (tracks) {
      if (!tracks.every(({ url }) => url)) throw new Error('invalid_track_object')
      player.queue.push(...tracks)
    },
    updateMetadataForTrack (index, metadata) {
      if (!player.queue[index]) throw new Error('index_out_of_bounds')
      Object.assign(player.queue[index], metadata)
    },
    reset () {
      setPlayWhenReady(false)
      player.queue = []
      // The session goes with the last item, when the event that says so has come round.
      if (platform === 'ios') setImmediate(deactivateSession)
    }
  }

  const afterSetUp = method => async (...args) => {
    if (!player.options) throw new Error('player_not_initialized')
    return method(...args)
  }

  const module = {
    ...Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, afterSetUp(method)])),
    getConstants: () => ({
      ...REPEAT,
      ...Object.fromEntries(Object.entries(capabilities).map(([name, value]) => [`CAPABILITY_${name}`, value]))
    }),
    async setupPlayer (options) {
      if (player.options) throw new Error('player_already_initialized')
      await new Promise(resolve => setImmediate(resolve))
      player.options = options
      onSetUp()
    }
  }

  const buttons = () => Object.keys(BUTTONS).filter(name => player.offered.includes(capabilities[BUTTONS[name]]))

  const controls = {
    /** Null while there are no controls. */
    read () {
      const [track] = player.queue
      return track ? { title: track.title, artist: track.artist, isPlaying: player.playWhenReady, buttons: buttons() } : null
    },

    /** A button only tells JavaScript: the native player does not act on it. */
    press (button) {
      if (!controls.read()?.buttons.includes(button)) throw new Error(`The lock screen has no ${button} button`)
      emit(`remote-${button}`)
    },

    pressHeadset () {
      if (platform === 'android') emit('remote-play-pause')
      else emit(player.playWhenReady ? 'remote-pause' : 'remote-play')
    },

    /** The silent file comes to its end. */
    finishLap () {
      if (player.repeatMode === REPEAT.REPEAT_OFF) player.queue = []
      if (platform === 'ios' && player.repeatMode === REPEAT.REPEAT_TRACK) setPlayWhenReady(false)
    },

    beginCall () {
      if (platform === 'ios') {
        emit('remote-duck', { paused: true })
        setPlayWhenReady(false)
      } else if (player.options.autoHandleInterruptions) {
        emit('remote-duck', { paused: true, permanent: false })
      }
    },

    endCall () {
      if (platform === 'android') return
      if (player.options.autoHandleInterruptions) setPlayWhenReady(true)
      emit('remote-duck', { paused: false })
    },

    /** As when another app takes the audio, or Android hears that it is about to become noisy. */
    pauseFromOutside: () => setPlayWhenReady(false)
  }

  return { module, controls, afterSetUp }
}
