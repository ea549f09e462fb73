import path from 'node:path'
import { execa } from 'execa'
import { mixDown } from '../../server/demo/mix-down.js'
import { makeFolder } from './audio-files.js'
import { RATE } from './recording-samples.js'

// The demo's music, and revisions of it as engineers make them.

async function writeWith (args, name, options) {
  const file = path.join(await makeFolder(), name)
  await execa('ffmpeg', ['-v', 'error', ...args, `file:${file}`], options)
  return file
}

/** A demo song with every section cut to at most so many bars. */
export const shortened = (song, bars) => ({ ...song, sections: song.sections.map(section => ({ ...section, bars: Math.min(bars, section.bars) })) })

/** One bar, sample for sample, over and over. `tunes` maps a section's index to a melody over it. */
export function loopSong (sectionBars, tunes = {}) {
  const loop = { kick: 'x.x. x.x.', snare: '..x. ..x.', hat: 'xxxx xxxx', bass: 'xxox xxox', keys: 'x--x --x-' }
  const sections = sectionBars.map((bars, index) => ({ name: `${index}`, bars, chords: [1], parts: { ...loop, lead: tunes[index] ?? '.' } }))
  return { bpm: 120, tonicHertz: 196, scale: 'major', sections }
}

/** A mix of a song as a new WAV file. */
export const bounce = (song, mix = {}) =>
  writeWith(['-f', 'f32le', '-ar', `${RATE}`, '-ac', '2', '-i', 'pipe:0', '-c:a', 'pcm_s24le'], 'mix.wav', { input: Buffer.from(mixDown(song, mix).buffer) })

/** A new file, made from another through ffmpeg's filters and output options. */
export const revise = (file, filters, { extension = 'wav', args = [] } = {}) =>
  writeWith(['-i', file, '-filter_complex', [filters].flat().join(), ...args], `revision.${extension}`)

/** Adds a lead-in or, for negative seconds, trims the start. */
export function shift (seconds) {
  const frames = Math.round(seconds * RATE)
  return frames < 0 ? `atrim=start_sample=${-frames},asetpts=N/SR/TB` : `adelay=${frames}S:all=1`
}

/** Goes on from `toSeconds` on reaching `fromSeconds`. */
export const splice = (fromSeconds, toSeconds) =>
  `asplit[a][b];[a]atrim=end=${fromSeconds}[head];[b]atrim=start=${toSeconds},asetpts=N/SR/TB[tail];[head][tail]concat=v=0:a=1`

export const MASTERING = 'highpass=35,bass=g=4,equalizer=400:g=-4,equalizer=3000:g=4,treble=g=3,' +
  'acompressor=threshold=0.05:ratio=6:makeup=6,alimiter=limit=0.7:latency=1'
