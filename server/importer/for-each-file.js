import { AudioError } from '../audio/audio-error.js'
import { inJobSlot } from '../audio/ffmpeg.js'

/** Tries every file before it throws, so that one run names all that are at fault. */
export async function forEachFile (files, task) {
  const results = await Promise.allSettled(files.map(file => inJobSlot(task, file)))
  const faults = results.flatMap(({ status, reason }, index) => {
    if (status === 'fulfilled') return []
    if (!(reason instanceof AudioError)) throw reason
    return `  "${files[index].shownAs}" ${reason.message}.`
  })
  if (faults.length > 0) throw new Error(['Nothing was imported, because:', ...faults].join('\n'))
}
