const CHECK_MS = 250
/** Longer than an engine takes to restart itself on new headphones. */
const STALL_MS = 1500

/**
 * Gives an Output's `start` its `onStop`, for an engine that stops without a word: only its clock shows it.
 * Checks are counted rather than timed, so a thread or an app that was held up is not taken for a stall.
 */
export function withStallWatch (output) {
  let timer
  let turn = 0

  function endWatch () {
    clearInterval(timer)
    return ++turn
  }

  function watch (onStop) {
    let lastTime = output.context.currentTime
    let stillMs = 0
    timer = setInterval(() => {
      const time = output.context.currentTime
      stillMs = time === lastTime ? stillMs + CHECK_MS : 0
      lastTime = time
      if (stillMs < STALL_MS) return
      endWatch()
      onStop(new Error('The audio engine stopped by itself'))
    }, CHECK_MS)
  }

  async function start (onPulse, onStop) {
    const ownTurn = endWatch()
    await output.start(onPulse)
    if (turn === ownTurn) watch(onStop)
  }

  const unwatched = end => () => {
    endWatch()
    return end()
  }

  return { ...output, start, stop: unwatched(output.stop), close: unwatched(output.close) }
}
