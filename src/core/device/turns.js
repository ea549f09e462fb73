/** Makes `inTurn(task)`, which runs an async task once all earlier ones have settled, and returns its result. */
export function createTurns () {
  let last = Promise.resolve()
  return task => {
    const run = () => task()
    last = last.then(run, run)
    return last
  }
}
