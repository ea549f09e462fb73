import os from 'node:os'
import { execa } from 'execa'
import { createTurns, UNAWAITED } from '../jobs/turns.js'
import { missingLibraries } from './libraries.js'

const MOST_JOBS = 8
const NICENESS = 5
const QUIET = ['-hide_banner', '-loglevel', 'error']
const CONTAINERS = 'wav,w64,aiff,caf,flac,mp3,mov,ogg'
const INSTALL_HINT = 'Install it with `apt-get install ffmpeg`, or with `brew install ffmpeg-full` and put its bin folder first in PATH.'

export const MAX_JOBS = Math.min(os.availableParallelism(), MOST_JOBS)

/** No step that is asked of ffmpeg takes a second on an idle core. */
export const HUNG_AFTER_MS = 30_000

/** The first file descriptor after the standard ones. */
export const FIRST_OUTPUT = 3

export const inTurn = createTurns(MAX_JOBS)

/** Runs a task that no listener is waiting for, when a core is free. */
export const inJobSlot = (task, ...args) => inTurn({ requester: null, urgency: UNAWAITED }, () => task(...args))

/** Opens a local audio file up to `endByte`, and nothing that a playlist or an address in it might point to. */
export function inputArguments ({ file, endByte, decoder }) {
  const range = endByte ? `subfile,,start,0,end,${endByte},,:` : ''
  return ['-protocol_whitelist', 'file,subfile', '-format_whitelist', CONTAINERS, ...(decoder ? ['-c:a', decoder] : []), '-i', `${range}file:${file}`]
}

/** Starts ffmpeg, below the backend's own priority unless it `isPressing`. The caller bounds how many run. */
export function startFfmpeg (args, { isPressing = false, ...options } = {}) {
  const child = execa('ffmpeg', [...QUIET, '-nostdin', ...args], { buffer: { stdout: false }, killSignal: 'SIGKILL', ...options })
  if (child.pid && !isPressing) os.setPriority(child.pid, Math.max(NICENESS, os.getPriority()))
  return child
}

/** Waits for a step of a process, or else for its end. One that takes too long is killed, and is not waited for. */
export async function unlessHung (child, step = child) {
  let timer
  const hung = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`${child.spawnfile} did not answer for ${HUNG_AFTER_MS / 1000} s, and was stopped.`))
      child.kill('SIGKILL')
    }, HUNG_AFTER_MS)
  })
  return Promise.race([step, hung]).finally(() => clearTimeout(timer))
}

/** Yields ffmpeg's standard output, no faster than it is taken. If ffmpeg fails, it throws execa's error. */
export async function * ffmpegOutput (args, { signal } = {}) {
  const child = startFfmpeg(args, { cancelSignal: signal, reject: false })
  const chunks = child.stdout[Symbol.asyncIterator]()
  try {
    for (let chunk; !(chunk = await unlessHung(child, chunks.next())).done;) yield chunk.value
    const result = await unlessHung(child)
    if (result.failed) throw result
  } finally {
    child.kill()
    child.stdout.destroy()
  }
}

/** Runs ffmpeg on the buffers of `input`, and returns what it wrote to each of `count` pipes, from FIRST_OUTPUT on. */
export async function collectOutputs (args, { count, input = [], signal, isPressing }) {
  const pipes = Array.from({ length: count }, (_, index) => FIRST_OUTPUT + index)
  const child = startFfmpeg(args, {
    isPressing,
    cancelSignal: signal,
    stdio: ['pipe', 'ignore', 'pipe', ...pipes.map(() => 'pipe')],
    // execa would quote the audio in its error.
    buffer: Object.fromEntries(pipes.map(pipe => [`fd${pipe}`, false]))
  })
  for (const buffer of input) child.stdin.write(buffer)
  child.stdin.end()
  const [, ...outputs] = await unlessHung(child, Promise.all([child, ...pipes.map(pipe => child.stdio[pipe].toArray())]))
  return outputs.map(chunks => Buffer.concat(chunks))
}

export async function runFfprobe (args) {
  const { stdout } = await unlessHung(execa('ffprobe', [...QUIET, '-of', 'json', ...args]))
  return JSON.parse(stdout)
}

/** Throws, naming the cause, unless ffmpeg is installed with the libraries that renditions need. */
export async function checkFfmpeg () {
  const { stdout, failed } = await unlessHung(execa('ffmpeg', ['-version'], { reject: false }))
  if (failed) throw new Error(`ffmpeg is not installed, or does not start. ${INSTALL_HINT}`)
  const missing = missingLibraries(stdout)
  if (missing.length > 0) {
    throw new Error(`This ffmpeg was built without ${missing.join(' and ')}, and Mix Review needs a full build. ${INSTALL_HINT}`)
  }
}
