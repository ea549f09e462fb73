// Builds react-native-audio-api's C++ core for this machine: as patched, and as published.

import { createHash } from 'node:crypto'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { applyPatch, parsePatch, reversePatch } from 'diff'
import { execa } from 'execa'
import pLimit from 'p-limit'

import { BUILD_FOLDER, LIBRARY, ROOT, binaryPath } from './phone-core/paths.js'

const CORE = path.join(LIBRARY, 'common/cpp/audioapi')
const BINDING = path.join(import.meta.dirname, 'phone-core')
const REACT = path.join(ROOT, 'node_modules/react-native/ReactCommon')
const NODE_HEADERS = path.resolve(fs.realpathSync(process.execPath), '../../include/node')
const STAMP = path.join(BUILD_FOLDER, 'stamp')

// What buffer sources, gains and the decoder need. The linker drops the other nodes' factories.
const SOURCES = [
  'core/AudioNode.cpp',
  'core/AudioParam.cpp',
  'core/BaseAudioContext.cpp',
  'core/destinations/AudioDestinationNode.cpp',
  'core/effects/GainNode.cpp',
  'core/sources/AudioBufferBaseSourceNode.cpp',
  'core/sources/AudioBufferSourceNode.cpp',
  'core/sources/AudioFileSourceNode.cpp',
  'core/sources/AudioScheduledSourceNode.cpp',
  'core/sources/MediaElementAudioSourceNode.cpp',
  'core/utils/AudioDecoding.cpp',
  'core/utils/AudioGraphManager.cpp',
  'core/utils/buffer/BufferProcessorBase.cpp',
  'core/utils/buffer/SingleBufferProcessor.cpp',
  'core/utils/decoding/SeekDecoderDaemon.cpp',
  'core/utils/param/ParamRenderQueue.cpp',
  'dsp/VectorMath.cpp',
  'dsp/WsolaTimeStretcher.cpp',
  'libs/miniaudio/MiniAudioDecoding.cpp',
  'libs/miniaudio/decoders/libopus/miniaudio_libopus.c',
  'libs/miniaudio/decoders/libvorbis/miniaudio_libvorbis.c',
  'utils/MiniaudioImplementation.cpp',
  'utils/events/BufferingStateDispatcher.cpp',
  'utils/events/PositionChangedDispatcher.cpp'
].map(name => path.join(CORE, name)).concat(path.join(BINDING, 'binding.cpp'))

const INCLUDES = [
  path.dirname(CORE),
  path.join(BINDING, 'include'),
  REACT,
  path.join(REACT, 'jsi'),
  path.join(REACT, 'callinvoker'),
  path.join(ROOT, 'node_modules/node-addon-api'),
  NODE_HEADERS
]
// FFmpeg decodes only AAC for the library, and no profile uses AAC or Opus.
const DEFINES = ['RN_AUDIO_API_TEST=1', 'RN_AUDIO_API_ENABLE_WORKLETS=0', 'RN_AUDIO_API_FFMPEG_DISABLED=1', 'MA_NO_LIBOPUS', 'NAPI_CPP_EXCEPTIONS']
const FLAGS = [
  '-O1', '-w', '-fPIC', '-fvisibility=hidden', '-ffunction-sections', '-fdata-sections',
  ...INCLUDES.map(folder => `-I${folder}`),
  ...DEFINES.map(define => `-D${define}`)
]
const CPP_FLAGS = ['-std=c++20', '-fvisibility-inlines-hidden', '-include', 'prelude.h']
const LINK_FLAGS = process.platform === 'darwin'
  ? ['-bundle', '-undefined', 'dynamic_lookup', '-Wl,-dead_strip']
  : ['-shared', '-pthread', '-Wl,--gc-sections']

const read = file => fs.readFileSync(file, 'utf8')
const limit = pLimit(os.availableParallelism())

function stop (message) {
  console.error(`The phone's audio core cannot be built. ${message}`)
  process.exit(1)
}

async function need (what, packages, program, ...args) {
  const { failed, stdout } = await execa(program, args, { reject: false })
  if (failed) stop(`It needs ${what}: ${packages}.`)
  return stdout.split(/\s+/).filter(Boolean)
}

async function findVorbis () {
  if (!fs.existsSync(path.join(NODE_HEADERS, 'node_api.h'))) stop(`It needs Node's headers in ${NODE_HEADERS}.`)
  await need('a C++20 compiler', 'apt-get install g++, or brew install llvm', 'c++', '--version')
  await need('pkg-config', 'apt-get install pkg-config, or brew install pkgconf', 'pkg-config', '--version')
  const ask = option => need('libvorbis', 'apt-get install libvorbis-dev, or brew install libvorbis', 'pkg-config', option, 'vorbisfile', 'ogg')
  return { flags: await ask('--cflags'), libraries: await ask('--libs') }
}

/** The text of each patched file as it was published, by its path. */
function revertPatch (patchText) {
  return new Map(parsePatch(patchText).map(change => {
    const file = path.join(ROOT, change.newFileName.replace(/^b\//, ''))
    const published = applyPatch(read(file), reversePatch(change))
    if (published === false) stop('Its patch is not applied: run npx patch-package.')
    return [file, published]
  }))
}

async function compile (source, vorbis) {
  const object = path.join(BUILD_FOLDER, `${path.basename(source)}.o`)
  const [compiler, ...languageFlags] = source.endsWith('.c') ? ['cc'] : ['c++', ...CPP_FLAGS]
  await limit(() => execa(compiler, [...languageFlags, ...FLAGS, ...vorbis.flags, '-c', source, '-o', object]))
  return object
}

async function build (publishedTexts) {
  const vorbis = await findVorbis()
  console.log("Building the phone's audio core, which takes about a minute.")
  fs.rmSync(BUILD_FOLDER, { recursive: true, force: true })
  fs.mkdirSync(BUILD_FOLDER, { recursive: true })

  const link = async (variant, objects) =>
    execa('c++', [...LINK_FLAGS, ...await Promise.all(objects), ...vorbis.libraries, '-o', binaryPath(variant)])

  const patched = SOURCES.map(source => compile(source, vorbis))
  const published = SOURCES.map((source, index) => {
    if (!publishedTexts.has(source)) return patched[index]
    const copy = path.join(BUILD_FOLDER, `published-${path.basename(source)}`)
    fs.writeFileSync(copy, publishedTexts.get(source))
    return compile(copy, vorbis)
  })
  await Promise.all([link('patched', patched), link('published', published)])
}

const { name, version } = JSON.parse(read(path.join(LIBRARY, 'package.json')))
const patchText = read(path.join(ROOT, 'patches', `${name}+${version}.patch`))
const publishedTexts = revertPatch(patchText)
const inputs = [...SOURCES, path.join(BINDING, 'stepped-context.h'), import.meta.filename].map(read)
const stamp = createHash('sha256').update([process.arch, version, patchText, ...inputs].join()).digest('hex')

if (!fs.existsSync(STAMP) || read(STAMP) !== stamp) {
  await build(publishedTexts)
  fs.writeFileSync(STAMP, stamp)
}
