// react-native-carplay's native module, after RNCarPlay.m.

/** Returns the `module`, and the `car` as a driver uses it. */
export function createCarPlay ({ emit }) {
  const templates = new Map()
  let isConnected = false
  let stack = []

  function find (id) {
    if (!templates.has(id)) throw new Error(`Failed to find template ${id}`)
    return templates.get(id)
  }

  const module = {
    checkForConnection: () => isConnected && emit('didConnect', {}),
    createTemplate: (id, config) => templates.set(id, { ...config, id }),
    updateListTemplateSections: (id, sections) => { find(id).sections = sections },
    setRootTemplate: id => { stack = [find(id)] },
    pushTemplate (id) {
      if (stack.includes(find(id))) throw new Error('CarPlay refuses a template that is already in its stack')
      stack.push(find(id))
    },
    reactToSelectedResult () {}
  }

  const shown = () => (stack.at(-1)?.sections ?? []).flatMap(section => section.items)

  const car = {
    connect () {
      isConnected = true
      stack = []
      emit('didConnect', {})
    },
    rows: () => shown().map(item => item.text),
    details: () => shown().map(item => item.detailText),
    tap: title => emit('didSelectListItem', { templateId: stack.at(-1).id, index: car.rows().indexOf(title) }),
    back: () => stack.pop(),
    showsNowPlaying: () => stack.at(-1)?.type === 'nowplaying'
  }

  return { module, car }
}
