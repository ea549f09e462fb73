import os from 'node:os'
import { execa } from 'execa'
import pLimit from 'p-limit'
import { missingLibraries } from './libraries.js'

const MOST_JOBS = 8
const NICENESS = 5
const QUIET = ['-hide_banner', '-loglevel', 'error']
const CONTAINERS = 'wav,aiff,flac,mp3,mov,ogg'
const INSTALL_HINT = 'Install it with `apt-get install ffmpeg`, or with `brew install ffmpeg-full` and put its bin folder first in PATH.'

export const MAX_JOBS = Math.min(os.availableParallelism(), MOST_JOBS)

/** Runs a task once fewer than MAX_JOBS others are running, first come first served. */
export const inJobSlot = pLimit(MAX_JOBS)

/** Opens a local audio file up to `endByte`, and nothing that a playlist or an address in it might point to. */
export function inputArguments ({ file, endByte }) {
  const range = endByte ? `subfile,,start,0,end,${endByte},,:` : ''
  return ['-protocol_whitelist', 'file,subfile', '-format_whitelist', CONTAINERS, '-i', `${range}file:${file}`]
}

/** Starts ffmpeg below the backend's own priority. The caller bounds how many run. */
export function startFfmpeg (args, options) {
  const child = execa('ffmpeg', [...QUIET, '-nostdin', ...args], { buffer: { stdout: false }, killSignal: 'SIGKILL', ...options })
  if (child.pid) os.setPriority(child.pid, Math.max(NICENESS, os.getPriority()))
  return child
}

/** Runs ffmpeg in a job slot. `input` is a buffer for its standard input; the other options are execa's. */
export function runFfmpeg (args, { input, ...options } = {}) {
  return inJobSlot(() => {
    const child = startFfmpeg(args, { stdout: 'ignore', ...options })
    // execa's own `input` option would copy the buffer.
    child.stdin.end(input)
    return child
  })
}

export async function runFfprobe (args) {
  const { stdout } = await execa('ffprobe', [...QUIET, '-of', 'json', ...args])
  return JSON.parse(stdout)
}

/** Throws, naming the cause, unless ffmpeg is installed with the libraries that renditions need. */
export async function checkFfmpeg () {
  const { stdout, failed } = await execa('ffmpeg', ['-version'], { reject: false })
  if (failed) throw new Error(`ffmpeg is not installed, or does not start. ${INSTALL_HINT}`)
  const missing = missingLibraries(stdout)
  if (missing.length > 0) {
    throw new Error(`This ffmpeg was built without ${missing.join(' and ')}, and Mix Review needs a full build. ${INSTALL_HINT}`)
  }
}
