// Android Auto browsing track-player's service, after our patch to MusicService.kt.

const ROOT = 'root'
const TAB_LIMIT = 4

/** Returns `setBrowseChildren` for the native module, `onSetUp` for the service, and the `car` as a driver uses it. */
export function createAndroidAuto ({ emit, wake }) {
  const lists = new Map()
  const unanswered = new Set()
  let path = []

  function tell (event, id) {
    wake()
    emit(event, { id })
  }

  function browse (id) {
    if (!lists.has(id)) unanswered.add(id)
    tell('remote-browse', id)
  }

  function open (id) {
    path.push(id)
    browse(id)
  }

  function setBrowseChildren (id, items) {
    const hasChanged = lists.has(id) && JSON.stringify(lists.get(id)) !== JSON.stringify(items)
    lists.set(id, items)
    unanswered.delete(id)
    // A car asks again for a list that it is told has changed.
    if (hasChanged && path.includes(id)) browse(id)

    if (id === ROOT && path.length === 1) {
      if (items.length > TAB_LIMIT || items.some(item => item.isPlayable)) throw new Error('The root takes four lists at most')
      open(items[0].id)
    }
  }

  const shown = () => (path.length > 1 && lists.get(path.at(-1))) || []

  const car = {
    connect () {
      path = []
      open(ROOT)
    },
    rows: () => shown().map(item => item.title),
    details: () => shown().map(item => item.subtitle),
    tap (title) {
      const { id, isPlayable } = shown().find(item => item.title === title)
      if (isPlayable) tell('remote-play-id', id)
      else open(id)
    },
    back: () => path.pop()
  }

  return { car, setBrowseChildren, onSetUp: () => unanswered.forEach(id => tell('remote-browse', id)) }
}
