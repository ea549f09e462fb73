import { setTimeout as sleep } from 'node:timers/promises'
import v8 from 'node:v8'
import vm from 'node:vm'

import { openRig } from './rig.js'
import { moment, rulers } from './songs.js'

export const DECODED_LIMIT_BYTES = 64_000_000
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'
const SHOWN_COMMENTS = 20
const STEADY_READINGS = 3

v8.setFlagsFromString('--expose-gc')
const collectGarbage = vm.runInNewContext('gc')

/** The decoded bytes and the engine's nodes that are really alive, whatever the clock believes. */
async function readHeld (rig) {
  // A WeakRef holds on to its target for the rest of the turn in which it was read.
  await sleep(0)
  collectGarbage()
  // Finalizers run in a later turn, and the phone's core frees on threads of its own once a block has been rendered.
  await sleep(10)
  await rig.device.step()
  await sleep(10)
  const buffers = rig.decoded.map(reference => reference.deref()).filter(Boolean)
  const { nodes = 0, copiedBytes = 0 } = rig.device.held?.() ?? {}
  const bytes = buffers.reduce((sum, buffer) => sum + buffer.length * buffer.numberOfChannels * Float32Array.BYTES_PER_ELEMENT, copiedBytes)
  return { nodes, bytes }
}

/** Reads until nothing more is being freed. */
export async function measureHeld (rig) {
  const readings = []
  const isSteady = () => new Set(readings.slice(-STEADY_READINGS).map(reading => JSON.stringify(reading))).size === 1
  while (readings.length < STEADY_READINGS || !isSteady()) readings.push(await readHeld(rig))
  return readings.at(-1)
}

/**
 * Plays, switches, jumps and scrubs with a screenful of comments decoded ahead.
 * @returns The most bytes held, by the clock's count at every step and as measured after each move.
 */
export async function playAndMove (engine, { versionCount, minutes }) {
  const labels = ALPHABET.slice(0, versionCount)
  const seconds = minutes * 60
  // Each stamp lies just before the end of a segment, where playing needs two.
  const stamps = Array.from({ length: SHOWN_COMMENTS }, (_, index) => moment(index * seconds / 25 + 11.9, labels[index % versionCount]))
  const rig = await openRig(engine, { seconds: 9, stepBlocks: 8 })
  const { clock } = rig
  let measured = 0

  clock.expect({ shown: stamps, listed: stamps })
  await rig.play([rulers(labels, { seconds, profile: 'standard' })], moment(1))
  const moves = [
    () => [...labels].forEach(label => clock.select(`song${label}`)),
    () => clock.jump(stamps[0]),
    () => stamps.slice(1, 4).forEach(clock.jump),
    () => clock.seek(moment(seconds - 10.1))
  ]
  for (const move of moves) {
    move()
    await rig.wait(1)
    measured = Math.max(measured, (await measureHeld(rig)).bytes)
  }
  await rig.finish()
  return { counted: rig.mostHeldBytes, measured }
}
