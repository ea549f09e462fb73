import { buffers, eventChannel } from 'redux-saga'

/**
 * A channel of what one of the device's `onX(listener)` functions reports. Nothing is dropped while the reader is
 * busy, a report made during subscribing included. Close the channel to unsubscribe.
 */
export const watchSource = subscribe => eventChannel(subscribe, buffers.expanding())
