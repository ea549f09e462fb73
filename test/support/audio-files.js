import { execFile } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { RATE, rulerChannels } from './recording-samples.js'

const run = promisify(execFile)
let scratch

/** A new folder of this name, removed when the process ends. */
export async function makeFolder (name = 'Mixes') {
  if (!scratch) {
    scratch = mkdtempSync(path.join(os.tmpdir(), 'mix-review-audio-'))
    process.once('exit', () => rmSync(scratch, { recursive: true, force: true }))
  }
  const folder = path.join(mkdtempSync(path.join(scratch, 'delivery-')), name)
  await mkdir(folder)
  return folder
}

/**
 * Writes an audio file in the format that its extension names; a WAV is 24-bit unless `args` say otherwise.
 * @param {string} file
 * @param {object} sound
 * @param {string[]} sound.channels One `aevalsrc` expression per channel, of `t` (seconds) or `n` (frames).
 * @param {number} [sound.seconds]
 * @param {number} [sound.frames] The exact length, in place of `seconds`.
 * @param {string[]} [sound.args] ffmpeg's output options.
 */
export async function writeAudio (file, { channels, seconds, rate = RATE, frames = Math.round(seconds * rate), layout, args }) {
  await mkdir(path.dirname(file), { recursive: true })
  const source = `aevalsrc='${channels.join('|')}':s=${rate}${layout ? `:c=${layout}` : ''},atrim=end_sample=${frames}`
  const output = args ?? (/\.wav$/i.test(file) ? ['-c:a', 'pcm_s24le'] : [])
  await run('ffmpeg', ['-v', 'error', '-y', '-f', 'lavfi', '-i', source, ...output, `file:${file}`])
  return file
}

/** Writes `{ 'v1.wav': sound }`, or `{ 'Song/v1.wav': sound }` for an album, into a folder. */
export async function writeFiles (folder, files) {
  await Promise.all(Object.entries(files).map(([name, sound]) => writeAudio(path.join(folder, name), sound)))
  return folder
}

/** A new folder, named like the project, that is ready to import. */
export const makeDelivery = async (title, files) => writeFiles(await makeFolder(title), files)

/** A sound whose every frame names its own position and version. */
export const ruler = (label, seconds) => ({ channels: rulerChannels(label), seconds })

export function tone (seconds, { hertz = 440, level = 0.5, ...rest } = {}) {
  const wave = `${level}*sin(2*PI*${hertz}*t)`
  return { channels: [wave, wave], seconds, ...rest }
}

/** A single with one ruler per label: `makeRulerSingle('Song', { A: 10, B: 8 })`, in seconds. */
export function makeRulerSingle (title, secondsByLabel) {
  const files = Object.entries(secondsByLabel).map(([label, seconds]) => [`${label}.wav`, ruler(label, seconds)])
  return makeDelivery(title, Object.fromEntries(files))
}
