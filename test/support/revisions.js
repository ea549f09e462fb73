import { randomUUID } from 'node:crypto'
import path from 'node:path'
import { probe } from '../../server/audio/probe.js'
import { withMatcher } from '../../server/line-up/index.js'
import { lineUp } from '../../server/line-up/song.js'
import { bounce, MASTERING, revise, shift } from './music.js'
import { RATE } from './recording-samples.js'

// What lining up must find, for the tests and the benchmark alike.

const BARE_MP3 = { extension: 'mp3', args: ['-b:a', '128k', '-write_xing', '0', '-compression_level', '9'] }
const BARE_MP3_SECONDS = 1105 / RATE
const MULTIBAND = 'acrossover=120 800 5000[a][b][c][d];[a][b][c][d]amix=4,acompressor'
const resampled = rate => `aresample=${rate}:resampler=soxr`

/** A revision that is `seconds` later after these filters. */
const moved = (seconds, ...filters) => ({ seconds, make: file => revise(file, [shift(seconds), ...filters]) })

/** One that must be left alone, though it has a lead-in. */
const unmatched = (...filters) => ({ ...moved(1, ...filters), seconds: 0 })

/** `make(file, song)` makes a revision of a song's plain mix, whose music comes `seconds` later, to within `frames`. */
export const REVISIONS = {
  'Pure shift, gain, polarity or sample rate': {
    frames: 1,
    kinds: {
      '30 s of pre-roll, inverted and quieter': moved(30, 'volume=-0.3'),
      'the first 30 s trimmed, at 44.1 kHz': moved(-30, resampled(44_100)),
      '2 ms later, at 8 kHz': moved(0.002, resampled(8000))
    }
  },
  'Mastered, instrumental or a bare MP3': {
    frames: 12,
    kinds: {
      'a trimmed master': moved(-0.45, MASTERING),
      'an instrumental': { seconds: 1.5, make: async (file, song) => revise(await bounce(song, { faders: { lead: -Infinity } }), shift(1.5)) },
      'an MP3 with no LAME header': { seconds: BARE_MP3_SECONDS, make: file => revise(file, 'anull', BARE_MP3) }
    }
  },
  'Same start, or no match': {
    frames: 0,
    kinds: {
      'a multiband master': moved(0, MULTIBAND, MASTERING),
      'the song backwards': unmatched('areverse'),
      'stretched by 2%': unmatched('atempo=0.98'),
      'played at another tempo': { seconds: 0, make: (file, song) => bounce({ ...song, bpm: song.bpm + 1 }, { leadInSeconds: 1 }) },
      silence: unmatched('volume=0')
    }
  }
}

/** Where each file lies in a song that has them as its versions. */
export async function placeFiles (files) {
  const sources = await Promise.all(files.map(probe))
  const versions = sources.map(source => ({ id: randomUUID(), source, offsetFrames: null }))
  const places = await withMatcher({ dataDir: path.dirname(files[0]) }, matcher => lineUp(matcher, versions))
  return versions.map(({ id }) => places.get(id))
}

/** By how many frames the offset that is found for a revision misses the true one. A false edit is an endless miss. */
export async function missFrames (file, revision, seconds) {
  const [, { offsetFrames, editFromMs }] = await placeFiles([file, revision])
  return editFromMs === null ? Math.abs(offsetFrames - Math.round(seconds * RATE)) : Infinity
}
