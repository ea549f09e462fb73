/**
 * Runs in the page before its own scripts, so it can refer to nothing outside itself.
 * Whatever reaches the newest AudioContext's destination is kept, with its frame, in `window.recorder`.
 */
export function installRecorder () {
  const WORKLET = `
    const BLOCK = 128
    const CHUNK = 8 * BLOCK
    registerProcessor('recorder', class extends AudioWorkletProcessor {
      filled = 0
      next = 0
      process ([input]) {
        // Chromium leaves currentFrame a block behind whenever the main thread holds the graph.
        const frame = Math.max(currentFrame, this.next)
        this.next = frame + BLOCK
        if (this.filled === 0) this.chunk = { frame, left: new Float32Array(CHUNK), right: new Float32Array(CHUNK) }
        if (input.length > 0) {
          this.chunk.left.set(input[0], this.filled)
          this.chunk.right.set(input[1], this.filled)
        }
        this.filled = (this.filled + BLOCK) % CHUNK
        if (this.filled === 0) this.port.postMessage(this.chunk, [this.chunk.left.buffer, this.chunk.right.buffer])
        return true
      }
    })`
  const STEREO = { channelCount: 2, channelCountMode: 'explicit' }
  const { connect, disconnect } = AudioNode.prototype
  const inlets = new WeakMap()

  const recorder = window.recorder = {
    context: null,
    chunks: [],
    touches: [],
    end: 0,
    firstSoundMs: null,

    now () {
      return this.context ? Math.round(this.context.currentTime * this.context.sampleRate) : 0
    },

    keep (chunk) {
      this.chunks.push(chunk)
      this.end = chunk.frame + chunk.left.length
      if (this.firstSoundMs === null && [chunk.left, chunk.right].some(samples => samples.some(Boolean))) {
        this.firstSoundMs = performance.now()
      }
    },

    /** One channel, as base64. */
    read (channel, from, to) {
      const samples = new Float32Array(to - from)
      for (const chunk of this.chunks) {
        const part = chunk[channel].subarray(Math.max(0, from - chunk.frame), Math.max(0, to - chunk.frame))
        if (part.length > 0) samples.set(part, Math.max(0, chunk.frame - from))
      }
      return new Promise(resolve => {
        const reader = new FileReader()
        reader.onload = () => resolve(reader.result.split(',')[1] ?? '')
        reader.readAsDataURL(new Blob([samples]))
      })
    }
  }

  async function listen (context, inlet) {
    await context.audioWorklet.addModule(URL.createObjectURL(new Blob([WORKLET], { type: 'text/javascript' })))
    const worklet = new AudioWorkletNode(context, 'recorder', STEREO)
    worklet.port.onmessage = ({ data }) => recorder.context === context && recorder.keep(data)
    connect.call(inlet, worklet)
    connect.call(worklet, context.destination)
  }

  window.AudioContext = class extends AudioContext {
    constructor (options) {
      super(options)
      const inlet = new GainNode(this, STEREO)
      inlets.set(this.destination, inlet)
      Object.assign(recorder, { context: this, chunks: [], end: 0 })
      listen(this, inlet)
    }
  }

  AudioNode.prototype.connect = function (target, ...rest) {
    connect.call(this, inlets.get(target) ?? target, ...rest)
    return target
  }

  AudioNode.prototype.disconnect = function (...targets) {
    disconnect.apply(this, targets.map(target => inlets.get(target) ?? target))
  }

  for (const type of ['pointerdown', 'pointerup']) {
    window.addEventListener(type, ({ timeStamp }) => {
      recorder.touches.push({ type, frame: recorder.now(), timeMs: timeStamp, queuedMs: performance.now() - timeStamp })
    }, { capture: true })
  }
}
