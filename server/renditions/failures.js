import { ExecaError } from 'execa'
import { AudioError } from '../audio/audio-error.js'
import { checkFfmpeg } from '../audio/ffmpeg.js'
import { Refusal } from '../http/refusal.js'
import { DISK_FULL, isDiskFull } from '../storage/full-disk.js'
import { hasOriginal } from '../storage/paths.js'

export const explainLoss = ({ label }) => `The file of version ${label} is missing or damaged on the server. Importing it again restores it.`

/** Why a version's audio could not be made, in words for a listener. */
export function explainFailure (data, version, error) {
  if (isDiskFull(error)) return DISK_FULL
  if (!hasOriginal(data, version) || error instanceof AudioError) return explainLoss(version)
  return `Version ${version.label} could not be prepared. The server's log gives the cause.`
}

export const preparingFailed = message => new Refusal(message === DISK_FULL ? 507 : 500, message, { code: 'preparing_failed' })

/** An ffmpeg that lacks a library does not say so plainly, so that is checked first. */
export async function logFailure (log, error, what) {
  const cause = error instanceof ExecaError ? await checkFfmpeg().then(() => error, lack => lack) : error
  log.error(cause, `Could not prepare ${what}`)
}
