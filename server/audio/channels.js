/** The usual order of an interleaved file that does not name its channels. */
export const ASSUMED_CHANNELS = {
  3: ['FL', 'FR', 'FC'],
  4: ['FL', 'FR', 'BL', 'BR'],
  5: ['FL', 'FR', 'FC', 'SL', 'SR'],
  6: ['FL', 'FR', 'FC', 'LFE', 'SL', 'SR'],
  8: ['FL', 'FR', 'FC', 'LFE', 'BL', 'BR', 'SL', 'SR']
}

const CENTRES = ['FC', 'BC', 'TC', 'TFC', 'TBC']
const MOST_NAMED_CHANNELS = 12

export function canMakeStereo ({ channels, layout }) {
  if (channels <= 2) return true
  if (!layout) return channels in ASSUMED_CHANNELS
  return channels <= MOST_NAMED_CHANNELS && !layout.startsWith('ambisonic')
}

/** The ffmpeg filter that makes a probed source stereo. */
export function stereoFilter (source) {
  // ffmpeg's own conversion would lower mono by 3 dB.
  if (source.channels === 1) return 'pan=stereo|c0=c0|c1=c0'
  if (source.channels === 2) return 'pan=stereo|c0=c0|c1=c1'
  return `pan=stereo|FL=${foldDown('L', source)}|FR=${foldDown('R', source)}`
}

/** As ITU-R BS.775: the front at unity, the centre and that side's other channels at -3 dB, no LFE. */
function foldDown (side, { channels, layout }) {
  const lowered = [...CENTRES, `F${side}C`, `S${side}`, `B${side}`, `TF${side}`, `TB${side}`]
  const gains = new Map([[`F${side}`, 1], ...lowered.map(name => [name, Math.SQRT1_2])])
  // pan ignores a name that the input lacks.
  const terms = layout
    ? [...gains].map(([name, gain]) => `${gain}*${name}`)
    : ASSUMED_CHANNELS[channels].map((name, index) => `${gains.get(name) ?? 0}*c${index}`)
  return terms.join('+')
}
