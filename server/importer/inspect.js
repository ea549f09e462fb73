import prettyBytes from 'pretty-bytes'
import { PLAYBACK_RATE } from '../../rules/media.js'
import { AudioError } from '../audio/audio-error.js'
import { ASSUMED_CHANNELS, canMakeStereo } from '../audio/channels.js'
import { isBareMp3, isCutOff } from '../audio/cut-off.js'
import { measure } from '../audio/measure.js'
import { checkSampleChunk } from '../audio/sample-chunk.js'
import { oddLayout } from '../audio/sample-layout.js'

const MAX_HOURS = 4
const SECONDS_PER_HOUR = 3600
const SAMPLE_RATES = { min: 8000, max: 384_000 }
const HARMLESS_PADDING_BYTES = 2 ** 15
// Samples that are read as narrower ones last at least a third longer.
const MISREAD_LENGTH = 1.3
// The last step is reported once the file has passed every check.
const ALMOST_DONE = 0.99

/** Decodes a probed file to its end, and returns what its version records. Throws an AudioError if it is refused. */
export async function inspectAudio (source, onProgress = () => {}) {
  const statedSeconds = source.statedFrames / source.sampleRate
  checkFormat(source)
  checkLength(statedSeconds)
  const { isEmpty, strayBytes } = await checkSampleChunk(source)
  if (isEmpty) throw new AudioError('holds no audio')

  const measured = await measure(source, frames => {
    const seconds = frames / PLAYBACK_RATE
    checkLength(seconds)
    if (statedSeconds > 0) onProgress(Math.min(seconds / statedSeconds, ALMOST_DONE))
  })
  if (await isCutOff(source, measured.frames)) throw new AudioError('is cut off: it ends before its headers say it should')
  if (source.statedSampleBytes && measured.frames / PLAYBACK_RATE > MISREAD_LENGTH * statedSeconds) throw oddLayout()
  return { ...measured, sampleRate: source.sampleRate, notices: noticesFor(source, { peak: measured.peak, strayBytes }) }
}

function checkFormat (source) {
  if (source.sampleRate < SAMPLE_RATES.min || source.sampleRate > SAMPLE_RATES.max) {
    throw new AudioError(`has a sample rate of ${source.sampleRate} Hz, outside ${SAMPLE_RATES.min} to ${SAMPLE_RATES.max} Hz`)
  }
  if (!canMakeStereo(source)) {
    throw new AudioError(`has ${source.channels} channels in no known surround layout; export a stereo mix`)
  }
}

function checkLength (seconds) {
  if (seconds > MAX_HOURS * SECONDS_PER_HOUR) throw new AudioError(`is longer than the limit of ${MAX_HOURS} hours`)
}

const lateStart = amount =>
  `It starts with ${amount} ms of silence, which lining up allows for, but which is a gap at a gapless album's join.`

/** Whatever a listener might not expect from this file. */
function noticesFor (source, { peak, strayBytes }) {
  const notices = []
  if (source.channels > 2) {
    const layout = source.layout ?? `taken as ${ASSUMED_CHANNELS[source.channels].join(' ')}`
    notices.push(`Has ${source.channels} channels (${layout}). It plays folded down to stereo: ` +
      'left and right at unity, centre and surrounds at -3 dB, LFE left out.')
  }
  if (peak > 1) {
    notices.push(`Peaks at +${(20 * Math.log10(peak)).toFixed(2)} dBFS as played, at 48 kHz. ` +
      'The level is kept, with no clipping or limiting here; a phone\'s output may clip it.')
  }
  if (strayBytes > HARMLESS_PADDING_BYTES) {
    notices.push(`Goes on for ${prettyBytes(strayBytes)} past the end that its header states, and that part is not played. ` +
      'If the length is wrong, export it again.')
  }
  if (isBareMp3(source)) {
    notices.push(`Has no gapless (LAME) header, so a missing end would go unnoticed. ${lateStart('some 25')}`)
  }
  if (source.codec === 'aac' && source.primingFrames === 0) {
    notices.push(`Does not state its encoder's delay. ${lateStart('up to 50')}`)
  }
  return notices
}
