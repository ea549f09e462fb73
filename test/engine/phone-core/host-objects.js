// The objects that the library's JavaScript expects from its native module, made from the binding.

const GRAPH_QUEUE_SLOTS = 1024
const PARAM_METHODS = ['setValueAtTime', 'linearRampToValueAtTime']

function hostBuffer (core, buffer) {
  return { ...buffer, getChannelData: channel => new Float32Array(core.channelMemory(buffer.handle, channel)) }
}

/** The globals that the native module installs to make buffers and to decode. */
export const hostFactories = core => ({
  createAudioBuffer: (...args) => hostBuffer(core, core.createBuffer(...args)),
  createAudioDecoder: () => ({
    decodeWithFilePath: (...args) => Promise.resolve(core.decodingJob(...args)).then(job => hostBuffer(core, job()))
  })
})

function hostParam (core, handle) {
  return {
    param: handle,
    get value () { return core.getValue(handle) },
    set value (value) { core.setValue(handle, value) },
    // Only value curves can conflict, and the binding offers none.
    checkCurveExclusion: () => ({ status: 'success' }),
    ...Object.fromEntries(PARAM_METHODS.map(name => [name, (...args) => core[name](handle, ...args)]))
  }
}

/** @param {function} onCopy Called after each buffer copy, during which a phone's audio thread runs on. */
export function hostContext (core, sampleRate, onCopy) {
  const { context, destination } = core.createContext(sampleRate)
  let state = 'suspended'
  let graphChanges = 0

  function changeGraph () {
    if (++graphChanges >= GRAPH_QUEUE_SLOTS) throw new Error('The phone would block here: its queue of graph changes is full.')
  }

  function setState (next) {
    state = next
    core.setRunning(context, state === 'running')
  }

  function hostNode (handle) {
    changeGraph()
    return {
      handle,
      connect (target) {
        changeGraph()
        if (target.param) core.connectParam(handle, target.param)
        else core.connect(handle, target.handle)
      },
      disconnect (target) {
        changeGraph()
        if (target?.param) core.disconnectParam(handle, target.param)
        else core.disconnect(handle, target?.handle)
      }
    }
  }

  function createGain ({ gain: level = 1, channelCount = 2, channelCountMode = 'max' }) {
    const { node, gain } = core.createGain(context, level, channelCount, channelCountMode)
    return { ...hostNode(node), gain: hostParam(core, gain) }
  }

  function createBufferSource () {
    const { node, detune, playbackRate } = core.createBufferSource(context)
    let isLooping = false
    const source = {
      ...hostNode(node),
      detune: hostParam(core, detune),
      playbackRate: hostParam(core, playbackRate),
      start: (when, offset, duration) => core.start(node, when, offset, duration),
      stop: when => core.stop(node, when),
      setBuffer (buffer) {
        core.setBuffer(context, node, buffer?.handle)
        if (buffer) onCopy()
      }
    }
    return Object.defineProperties(source, {
      loop: {
        get: () => isLooping,
        set (isOn) {
          isLooping = isOn
          core.setLoop(node, isOn)
        }
      },
      loopStart: { get: undefined, set: seconds => core.setLoopStart(node, seconds) },
      loopEnd: { get: undefined, set: seconds => core.setLoopEnd(node, seconds) },
      onLoopEnded: { get: undefined, set: id => core.setLoopListener(node, Number(id)) }
    })
  }

  return {
    sampleRate,
    outputLatency: 0,
    destination: hostNode(destination),
    get state () { return state },
    get currentTime () { return core.currentTime(context) },
    createGain,
    createBufferSource,
    resume: async () => setState('running'),
    suspend: async () => setState('suspended'),
    close: async () => setState('closed'),
    held: () => core.held(context),
    /** Renders a block, and gives the ids of the listeners that fell due. */
    render (left, right) {
      graphChanges = 0
      return core.render(context, left, right)
    }
  }
}
