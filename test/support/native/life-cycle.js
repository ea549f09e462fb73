// Whether the app is on screen, and what that does to its timers. After JavaTimerManager.kt and HeadlessJsTaskContext.kt.

import { EventEmitter, once } from 'node:events'

const MINUTE_MS = 60_000
const { setTimeout: nodeSetTimeout, clearTimeout: nodeClearTimeout } = global

/** Timers of a minute or more fire only in `passMinutes`, and none outlives the app. */
function takeOverTimers () {
  const short = []
  const long = new Set()

  global.setTimeout = (callback, ms, ...args) => {
    if (ms >= MINUTE_MS) {
      const timer = { ms, fire: () => callback(...args) }
      long.add(timer)
      return timer
    }
    short.push(nodeSetTimeout(callback, ms, ...args))
    return short.at(-1)
  }
  global.clearTimeout = timer => long.delete(timer) || nodeClearTimeout(timer)

  function passMinutes (minutes) {
    for (const timer of [...long]) {
      timer.ms -= minutes * MINUTE_MS
      if (timer.ms <= 0 && long.delete(timer)) timer.fire()
    }
  }

  return { passMinutes, dropTimers: () => short.forEach(nodeClearTimeout) }
}

/** The app begins with no screen. `phone.hasHeadlessTask` says whether Android's media service has one unfinished. */
export function createLifeCycle ({ AppRegistry, AppState, Platform }, phone, bundleHasRun) {
  const events = new EventEmitter().setMaxListeners(0)
  phone.hasHeadlessTask = false
  AppState.currentState = 'background'
  AppState.addEventListener = (name, listener) => {
    events.on(name, listener)
    return { remove: () => events.off(name, listener) }
  }

  function setAppState (state) {
    AppState.currentState = state
    events.emit('change', state)
    if (state === 'active') events.emit('wake')
  }

  function startHeadlessTask () {
    if (Platform.OS !== 'android' || phone.hasHeadlessTask) return
    phone.hasHeadlessTask = true
    bundleHasRun.then(() => AppRegistry.startHeadlessTask(1, 'TrackPlayer', {}))
    events.emit('wake')
  }

  async function whenTimersRun () {
    if (Platform.OS === 'android' && AppState.currentState !== 'active' && !phone.hasHeadlessTask) await once(events, 'wake')
  }

  return { setAppState, startHeadlessTask, whenTimersRun, ...takeOverTimers() }
}
