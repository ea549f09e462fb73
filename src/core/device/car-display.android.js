import { TurboModuleRegistry } from 'react-native'
import TrackPlayer, { Event } from 'react-native-track-player'

import { stayAwake } from './headless-task'
import { withMediaSession } from './media-session'
import { unsubscribeFrom } from './subscriptions'

// All three come from our patch to track-player.
const SERVICE_ROOT = 'root'
const BROWSE_EVENT = 'remote-browse'
const nativePlayer = TurboModuleRegistry.getEnforcing('TrackPlayer')

function show ({ id, items }) {
  withMediaSession(() => nativePlayer.setBrowseChildren(id, items))
}

const onRequest = (event, answer) => TrackPlayer.addEventListener(event, ({ id }) => {
  stayAwake()
  answer(id)
})

function onEvent (top, listener) {
  function browse (id) {
    // The root's children become tabs, of which a car shows four at most. So the whole tree hangs from one.
    if (id === SERVICE_ROOT) show({ id, items: [{ ...top, subtitle: '', isPlayable: false }] })
    else listener({ type: 'browse', id })
  }

  return unsubscribeFrom(onRequest(BROWSE_EVENT, browse), onRequest(Event.RemotePlayId, id => listener({ type: 'play', id })))
}

/** @type {import('./device').CarDisplay} Android Auto, which browses track-player's media service. */
export const carDisplay = { show, onEvent }
