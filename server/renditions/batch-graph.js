import { PLAYBACK_RATE } from '../../rules/media.js'
import { RESAMPLE } from '../audio/decode.js'

// Further than the resampler looks, at any rate.
const REACH_FRAMES = PLAYBACK_RATE / 8
// Longer than a margin.
const MIRROR_SECONDS = 0.1
const ROUNDING_FRAMES = 8

/** Turns audio half a circle about its first sample, so that both the level and the slope carry on. */
const mirror = frames => [
  `atrim=end_sample=${frames + 1}`,
  "aeval='if(eq(n,0),st(0,val(ch)));2*ld(0)-val(ch)':c=same",
  'aformat=sample_fmts=flt',
  'atrim=start_sample=1'
]

/**
 * Plans how ffmpeg gives a version's playback frames `from` up to `to`, which may lie a margin past its ends.
 *
 * A whole second is a whole number of frames at both rates, so a resampler that starts on one is in step with one that
 * ran from the beginning. Past its ends the audio is mirrored: silence there would make the resampler and the lossy
 * encoder ring, which is a tick at a gapless join.
 *
 * @param {import('./original.js').Original} original
 * @returns {Promise<{ args: string[], input?: Buffer[], graph: string, frames: number }>} The graph ends in a chain that may
 *   be added to. It gives `frames` frames unless the original has been cut short, which takes the whole mirror to tell.
 */
export async function planBatch (original, version, { from, to }) {
  const { sampleRate } = original
  const start = Math.floor((from - REACH_FRAMES) / PLAYBACK_RATE)
  const end = Math.ceil((to + REACH_FRAMES) / PLAYBACK_RATE)
  const mirrored = Math.ceil(MIRROR_SECONDS * sampleRate)
  const isAtEnd = to + REACH_FRAMES > version.frames
  const { filters, ...excerpt } = await original.excerpt(Math.max(start, 0), end)

  const parts = [
    start < 0 && [...mirror(mirrored), `apad=whole_len=${sampleRate}`, 'areverse'],
    ['anull'],
    isAtEnd && ['areverse', ...mirror(mirrored), `apad=whole_len=${mirrored}`]
  ].filter(Boolean)
  const labels = name => parts.map((_, index) => `[${name}${index}]`).join('')
  const skipped = from - start * PLAYBACK_RATE
  const frames = (isAtEnd ? version.frames + MIRROR_SECONDS * PLAYBACK_RATE - ROUNDING_FRAMES : to) - from
  const chains = [
    `[0:a:0]${[...filters, `asplit=${parts.length}`]}${labels('whole')}`,
    ...parts.map((part, index) => `[whole${index}]${part},asetpts=N/SR/TB[part${index}]`),
    `${labels('part')}concat=n=${parts.length}:v=0:a=1,${RESAMPLE},aformat=sample_fmts=flt,atrim=start_sample=${skipped}:end_sample=${skipped + frames}`
  ]
  return { ...excerpt, graph: chains.join(';'), frames }
}
