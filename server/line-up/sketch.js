import { randomUUID } from 'node:crypto'
import { readSync } from 'node:fs'
import { open, unlink } from 'node:fs/promises'
import path from 'node:path'
import { decodeMono } from './mono.js'
import { Analyser, energyOf, levelsOf } from './spectrum.js'

export const SKETCH_RATE = 2048
export const BLOCKS_PER_SECOND = 4
export const BLOCK = SKETCH_RATE / BLOCKS_PER_SECOND
export const WHITENING = { floor: 1e-6, bandCount: BLOCK / 2 }

const SAMPLE_BYTES = Float32Array.BYTES_PER_ELEMENT
const WITHOUT_RUMBLE = 'highpass=30'
// As power: -100 dBFS, and 45 dB under the version's own mean.
const SILENT = { absolute: 1e-10, relative: 3e-5 }
// How much a block's spectrum differs from the one before: 0 for a steady tone, 0.2 for noise.
const LEAST_CHANGE = 0.001

export const blocksIn = seconds => seconds * BLOCKS_PER_SECOND

export const blockAnalyser = new Analyser(BLOCK)

/**
 * A version's low frequencies in mono, cut into quarter-second blocks. A block is *telling* if it is neither silent nor
 * a steady tone, and so can show where in the music it is. The samples stay in a file, so memory does not grow with them.
 */
export class Sketch {
  #handle

  /** The file in `folder` has no name, so not even a killed process leaves it behind. */
  static async make (source, folder) {
    const file = path.join(folder, `sketch-${randomUUID()}`)
    const handle = await open(file, 'wx+')
    try {
      await unlink(file)
      await handle.writeFile(decodeMono(source, SKETCH_RATE, WITHOUT_RUMBLE))
      return new Sketch(handle, (await handle.stat()).size / SAMPLE_BYTES)
    } catch (error) {
      await handle.close()
      throw error
    }
  }

  constructor (handle, length) {
    this.#handle = handle
    this.length = length
    const blocks = this.#survey()
    const meanPower = blocks.reduce((sum, { power }) => sum + power / blocks.length, 0)
    this.silentPower = Math.max(SILENT.absolute, SILENT.relative * meanPower)
    this.telling = blocks.map(({ power, change }) => power > this.silentPower && change > LEAST_CHANGE)
    this.tellingCount = this.telling.filter(Boolean).length
    this.firstTelling = this.telling.indexOf(true) * BLOCK
    this.lastTelling = this.telling.lastIndexOf(true) * BLOCK
  }

  /** Fills `samples` from a position on, with silence before the start and after the end. */
  read (samples, from) {
    const inside = samples.fill(0).subarray(Math.max(0, -from))
    if (inside.length > 0) readSync(this.#handle.fd, inside, { position: Math.max(0, from) * SAMPLE_BYTES })
    return samples
  }

  /** Fills `spectrum` with that of the block that starts at a position. */
  readSpectrum (spectrum, from) {
    return blockAnalyser.transform(blockAnalyser.taper(this.read(spectrum, from)))
  }

  isTellingAt (position) {
    return this.telling[Math.round(position / BLOCK)] ?? false
  }

  close () {
    return this.#handle.close()
  }

  #survey () {
    const spectrum = blockAnalyser.makeBuffer()
    let before = levelsOf(spectrum)
    return Array.from({ length: Math.floor(this.length / BLOCK) }, (_, block) => {
      const energy = energyOf(this.readSpectrum(spectrum, block * BLOCK))
      const levels = levelsOf(spectrum)
      const change = levels.reduce((sum, level, bin) => sum + (level - before[bin]) ** 2, 0)
      before = levels
      return { power: energy / (BLOCK / 2) ** 2, change: change / energy }
    })
  }
}
