import { TurboModuleRegistry } from 'react-native'
import TrackPlayer, { Event } from 'react-native-track-player'

import { withMediaSession } from './media-session'
import { unsubscribeFrom } from './subscriptions'

// All three come from our patch to track-player.
const SERVICE_ROOT = 'root'
const BROWSE_EVENT = 'remote-browse'
const nativePlayer = TurboModuleRegistry.getEnforcing('TrackPlayer')

function show ({ id, items }) {
  withMediaSession(() => nativePlayer.setBrowseChildren(id, items))
}

function onEvent (top, listener) {
  function browse ({ id }) {
    // The root's children become tabs, of which a car shows four at most. So the whole tree hangs from one.
    if (id === SERVICE_ROOT) show({ id, items: [{ ...top, subtitle: '', isPlayable: false }] })
    else listener({ type: 'browse', id })
  }

  return unsubscribeFrom(
    TrackPlayer.addEventListener(BROWSE_EVENT, browse),
    TrackPlayer.addEventListener(Event.RemotePlayId, ({ id }) => listener({ type: 'play', id }))
  )
}

/** Android Auto, which browses track-player's media service. The shapes are those of @core/car-display. */
export const carDisplay = { show, onEvent }
