import assert from 'node:assert/strict'
import { appendFile, readFile, truncate, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import path from 'node:path'
import { buffer } from 'node:stream/consumers'
import { describe, test } from 'node:test'
import { execa } from 'execa'
import { makeFolder, tone, writeAudio } from '../../test/support/audio-files.js'
import { largestDifference, levelDb, peak, RATE } from '../../test/support/recording-samples.js'
import { splitChannels } from '../../test/support/renditions.js'
import { AudioError } from '../audio/audio-error.js'
import { decode } from '../audio/decode.js'
import { probe } from '../audio/probe.js'
import { inspectAudio } from './inspect.js'

const SIDE_BY_SIDE = { concurrency: 4 }
const FASTSTART = ['-movflags', '+faststart']

const place = async name => path.join(await makeFolder(), name)
const make = async (name, sound) => writeAudio(await place(name), sound)
const inspect = async file => inspectAudio(await probe(file))
const play = async file => splitChannels(await buffer(decode(await probe(file))))
const refuses = (file, message) => assert.rejects(inspect(file), error => error instanceof AudioError && message.test(error.message))

/** Changes the size that a WAV states for its samples. */
async function restate (file, size) {
  const bytes = await readFile(file)
  bytes.writeUInt32LE(size, bytes.indexOf('data') + 4)
  await writeFile(file, bytes)
  return file
}

describe('files import at the right length, start and level', SIDE_BY_SIDE, () => {
  const formats = [
    ['16-bit.wav', 8000, '-c:a pcm_s16le'],
    ['32-bit.wav', 88200, '-c:a pcm_s32le'],
    ['float.wav', 192000, '-c:a pcm_f32le'],
    ['double.wav', 48000, '-c:a pcm_f64le'],
    ['bwf.wav', 48000, '-c:a pcm_s24le -write_bext 1 -metadata time_reference=172800000'],
    ['rf64.wav', 96000, '-c:a pcm_s24le -rf64 always'],
    ['streamed.wav', 44100, '-c:a pcm_s24le -seekable 0'],
    ['24-bit.aiff', 44100, '-c:a pcm_s24be'],
    ['float.aifc', 48000, '-c:a pcm_f32be'],
    ['24-bit.caf', 44100, '-c:a pcm_s24be'],
    ['alac.caf', 48000, '-c:a alac'],
    ['float.w64', 96000, '-c:a pcm_f32le'],
    ['24-bit.flac', 176400, '-sample_fmt s32'],
    ['no-length.flac', 44100, '-seekable 0'],
    ['alac.m4a', 96000, '-c:a alac'],
    ['aac.m4a', 44100, '-b:a 256k'],
    ['cbr.mp3', 44100, '-b:a 320k -write_id3v1 1 -metadata title=Mix'],
    ['vbr.mp3', 22050, '-q:a 0'],
    ['vorbis.ogg', 44100, '-q:a 8'],
    ['opus.opus', 48000, '-b:a 256k']
  ]
  for (const [name, rate, options] of formats) {
    test(`${name} at ${rate} Hz`, async () => {
      const frames = rate + 37
      // A sweep matches itself at one alignment only.
      const file = await make(name, { channels: ['0.5*sin(2*PI*(500+500*t)*t)', '0.25*sin(2*PI*300*t)'], frames, rate, args: options.split(' ') })
      const [found, { left, right }] = await Promise.all([inspect(file), play(file)])

      assert.equal(found.sampleRate, rate)
      assert.equal(found.frames, Math.round(frames * RATE / rate))
      assert.deepEqual(found.notices, [])
      const sweep = left.map((_, frame) => 0.5 * Math.sin(2 * Math.PI * (500 + 500 * frame / RATE) * frame / RATE))
      const middle = samples => samples.subarray(0.1 * RATE, 0.9 * RATE)
      assert.ok(largestDifference(middle(left), middle(sweep)) < 0.03, 'one frame early or late would differ by 0.09')
      assert.ok(Math.abs(levelDb(middle(right)) - 20 * Math.log10(0.25 * Math.SQRT1_2)) < 0.1)
    })
  }

  for (const name of ['cover.mp3', 'cover.flac', 'cover.m4a']) {
    test(`${name}, with artwork`, async () => {
      const file = await place(name)
      await execa('ffmpeg', ['-f', 'lavfi', '-i', 'sine=r=48000:d=1', '-f', 'lavfi', '-i', 'color=s=64x64:d=0.04',
        '-map', '1', '-map', '0', '-c:v', 'png', '-disposition:v', 'attached_pic', file])
      assert.equal((await inspect(file)).frames, RATE)
    })
  }

  test('a WAV with chunks after its audio', async () => {
    const file = await make('cues.wav', tone(1))
    await appendFile(file, Buffer.concat([Buffer.from('regn\x40\0\0\0'), Buffer.alloc(0x40, 0x7f)]))
    assert.equal((await inspect(file)).frames, RATE)
  })

  test('an M4A that states its length as Apple\'s encoders do', async () => {
    const tag = 'iTunSMPB= 00000000 00000400 00000080 000000000000BB80'
    const file = await make('apple.m4a', tone(1, { args: ['-use_editlist', '0', '-movflags', 'use_metadata_tags', '-metadata', tag] }))
    assert.equal((await inspect(file)).frames, RATE)
  })
})

describe('what taggers and recorders add changes nothing', SIDE_BY_SIDE, () => {
  const ID3V1 = Buffer.concat([Buffer.from('TAGMix'), Buffer.alloc(122)])
  const endings = {
    'a few zeros': Buffer.alloc(3),
    'more zeros than audio': Buffer.alloc(200_000),
    'an APE tag with a picture, and ID3v1': Buffer.concat([Buffer.from('APETAGEX'), Buffer.alloc(30_000, 'fffb90a1b2', 'hex'), ID3V1]),
    'a Lyrics3 tag': Buffer.concat([Buffer.from('LYRICSBEGININD0000200000021LYRICS200'), ID3V1])
  }
  const mp3s = { constant: [44100, '-b:a 320k'], variable: [22050, '-q:a 2'], bare: [8000, '-write_xing 0'] }
  for (const [kind, [rate, options]] of Object.entries(mp3s)) {
    test(`after the last frame of a ${kind} MP3`, async () => {
      const file = await make('a.mp3', tone(1, { rate, args: options.split(' ') }))
      const [bytes, ...clean] = await Promise.all([readFile(file), inspect(file), play(file)])
      for (const [what, ending] of Object.entries(endings)) {
        await writeFile(file, [bytes, ending])
        assert.deepEqual(await Promise.all([inspect(file), play(file)]), clean, what)
      }
    })
  }

  for (const size of [0, 0x7FFFF000, 0xFFFFFFFF]) {
    test(`a streamed WAV that states a size of ${size}, and starts in silence`, async () => {
      const { frames, notices } = await inspect(await restate(await make('a.wav', { channels: ['0.5*gte(t,0.01)'], seconds: 1 }), size))
      assert.deepEqual([frames, notices], [RATE, []])
    })
  }
})

describe('cut-off files are refused', SIDE_BY_SIDE, () => {
  test('an MP3 whose end, or middle, was overwritten with zeros', async () => {
    const file = await make('a.mp3', tone(3))
    const bytes = await readFile(file)
    for (const end of [bytes.length * 0.7 | 0, bytes.length]) {
      await writeFile(file, bytes.fill(0, bytes.length >> 1, end))
      await refuses(file, /cut off/)
    }
  })

  test('a WAV behind an ID3 tag', async () => {
    const file = await make('a.wav', tone(1))
    await writeFile(file, [Buffer.from('ID3\x03\0\0\0\0\x01\0'), Buffer.alloc(128), (await readFile(file)).subarray(0, -600)])
    await refuses(file, /ends before its headers say/)
  })

  const files = {
    'a.wav': [],
    'rf64.wav': ['-rf64', 'always'],
    'a.aiff': [],
    'a.caf': [],
    'a.w64': [],
    'a.flac': [],
    'no-length.flac': ['-seekable', '0'],
    'a.mp3': [],
    'a.m4a': [],
    'faststart.m4a': FASTSTART,
    'alac.m4a': ['-c:a', 'alac', ...FASTSTART],
    'a.ogg': []
  }
  for (const [name, args] of Object.entries(files)) {
    test(name, async () => {
      const file = await make(name, { channels: ['random(0)-0.5'], seconds: 3, args })
      await truncate(file, Math.round((await readFile(file)).length * 0.9))
      await refuses(file, /cut off/)
    })
  }
})

describe('nothing changes silently', SIDE_BY_SIDE, () => {
  const SURROUND = ['0.1', '0.2', '0.04', '0.3', '0.06', '0.08']
  const FOLDED = [0.1 + Math.SQRT1_2 * (0.04 + 0.06), 0.2 + Math.SQRT1_2 * (0.04 + 0.08)]
  const CHANNEL_MASK_AT = 40
  const dropLayout = async file => writeFile(file, (await readFile(file)).fill(0, CHANNEL_MASK_AT, CHANNEL_MASK_AT + 4))
  const surrounds = [
    ['rear.wav', '5.1', /6 channels \(5\.1\)/],
    ['side.flac', '5.1(side)', /LFE left out/],
    ['unnamed.wav', '5.1', /taken as FL FR FC LFE/, dropLayout]
  ]
  for (const [name, layout, notice, alter] of surrounds) {
    test(`six channels in ${name} fold down by the stated rule`, async () => {
      const file = await make(name, { channels: SURROUND, layout, seconds: 0.1 })
      await alter?.(file)
      const [{ notices }, { left, right }] = await Promise.all([inspect(file), play(file)])
      assert.match(notices[0], notice)
      assert.ok(largestDifference([left[0], right[0]], FOLDED) < 1e-4)
    })
  }

  test('a float file above full scale keeps its level, with a notice', async () => {
    const file = await make('hot.wav', tone(1, { hertz: 1000, level: 2, args: ['-c:a', 'pcm_f32le'] }))
    const { notices, waveformPeaks } = await inspect(file)
    assert.match(notices[0], /\+6\.02 dBFS/)
    assert.equal(peak(waveformPeaks), 1)
    assert.equal(peak((await play(file)).left), 2)
  })

  test('an MP3 or M4A that does not state its priming gets a notice', async () => {
    const { notices } = await inspect(await make('bare.mp3', tone(1, { args: ['-write_xing', '0'] })))
    assert.match(notices[0], /no gapless/)
    assert.match((await inspect(await make('bare.m4a', tone(1, { args: ['-use_editlist', '0'] })))).notices[0], /encoder's delay/)
  })

  test('a WAV whose header was last updated halfway through the recording gets a notice', async () => {
    const { notices } = await inspect(await restate(await make('crashed.wav', tone(1)), 144_000))
    assert.match(notices[0], /Goes on for 144 kB past the end/)
  })

  test('the waveform holds true levels, at their places', async () => {
    const { waveformPeaks } = await inspect(await make('steps.wav', { channels: ['0.1', 'if(eq(n,72100),-0.8,0.25*lt(t,1))'], seconds: 2 }))
    assert.equal(waveformPeaks.length, 200)
    assert.deepEqual([0, 99, 101, 149, 150, 151, 199].map(index => waveformPeaks[index]), [0.25, 0.25, 0.1, 0.1, 0.8, 0.1, 0.1])
  })
})

describe('other files are refused with the cause', SIDE_BY_SIDE, () => {
  test('a header with no samples', async () => refuses(await make('none.wav', tone(0, { args: ['-t', '0'], frames: 1 })), /no audio/))

  test('no samples, and a chunk after them that must not be played', async () => {
    const file = await make('none.wav', tone(0, { args: ['-t', '0'], frames: 1 }))
    await appendFile(file, Buffer.concat([Buffer.from('regn\x40\0\0\0'), Buffer.alloc(0x40, 0x7f)]))
    await refuses(file, /no audio/)
  })

  test('samples that are not numbers', async () =>
    refuses(await make('nan.wav', { channels: ['if(eq(n,99),0/0,0)'], seconds: 1, args: ['-c:a', 'pcm_f32le'] }), /not numbers/))

  test('a rate below 8 kHz', async () => refuses(await make('slow.wav', tone(1, { rate: 4000 })), /4000 Hz/))

  test('sixteen tracks', async () => refuses(await make('stems.wav', { channels: Array(16).fill('0'), seconds: 0.1 }), /16 channels/))

  test('a FLAC damaged in the middle', async () => {
    const file = await make('hole.flac', { channels: ['random(0)-0.5'], seconds: 2 })
    const bytes = await readFile(file)
    await writeFile(file, bytes.fill(0x55, bytes.length >> 1, (bytes.length >> 1) + 8))
    await refuses(file, /damaged/)
  })

  test('a length above four hours, from the header alone', async () => {
    const file = await make('long.flac', tone(1))
    const bytes = await readFile(file)
    const totalSamplesAt = 22
    bytes.writeUInt32BE(5 * 3600 * RATE, totalSamplesAt)
    await writeFile(file, bytes)
    await refuses(file, /limit of 4 hours/)
  })

  test('a playlist, whose files and addresses are never opened', async t => {
    let requests = 0
    const server = createServer((request, response) => response.end(`${++requests}`))
    await new Promise(resolve => server.listen(0, '127.0.0.1', resolve))
    t.after(() => server.close())
    const folder = path.dirname(await make('real.wav', tone(1)))
    const playlists = {
      'concat.wav': 'ffconcat version 1.0\nfile real.wav\n',
      'hls.mp3': `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nhttp://127.0.0.1:${server.address().port}/a.mp3\n#EXT-X-ENDLIST\n`
    }
    for (const [name, text] of Object.entries(playlists)) {
      await writeFile(path.join(folder, name), text)
      await refuses(path.join(folder, name), /not audio|no audio/)
    }
    assert.equal(requests, 0)
  })
})
