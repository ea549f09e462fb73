// Draws the app's icon in every form that the phones need, and makes the lock screen's silent loop.
import { writeFile } from 'node:fs/promises'
import path from 'node:path'

import { execa } from 'execa'

import { colors } from '../src/styles/colors.js'

// The mark is a waveform and its playhead, on the 108-unit grid of an adaptive icon. Launchers show the middle 72.
const GRID = 108
const VISIBLE = { from: 18, size: 72 }
const TIGHT = { from: 26, size: 56 }
const PLAYED = colors.graphic
const BARS = [
  { x: 29, width: 5, height: 12, color: PLAYED },
  { x: 37, width: 5, height: 28, color: PLAYED },
  { x: 45, width: 5, height: 20, color: PLAYED },
  { x: 53, width: 5, height: 38, color: PLAYED },
  { x: 61, width: 2, height: 52, color: colors.selected },
  { x: 66, width: 5, height: 26, color: colors.outline },
  { x: 74, width: 5, height: 14, color: colors.outline }
].map(bar => ({ ...bar, y: (GRID - bar.height) / 2 }))

const SILENCE_SECONDS = 60

const fromRoot = file => path.join(import.meta.dirname, '..', file)

const ffmpeg = (source, options, file) =>
  execa('ffmpeg', ['-v', 'error', '-y', '-f', 'lavfi', '-i', source, ...options, '-bitexact', fromRoot(file)])

/** With no alpha channel, which the App Store refuses. */
function drawPng (file, pixels) {
  const scale = units => Math.round(units * pixels / VISIBLE.size)
  const boxes = BARS.map(({ x, y, width, height, color }) =>
    `drawbox=${scale(x - VISIBLE.from)}:${scale(y - VISIBLE.from)}:${scale(width)}:${scale(height)}:${color}:t=fill`)
  const ground = `color=${colors.page}:s=${pixels}x${pixels},format=rgb24`
  return ffmpeg([ground, ...boxes].join(','), ['-frames:v', '1'], file)
}

function drawVector (name, { dp, from, size, tint }) {
  const paths = BARS.map(({ x, y, width, height, color }) =>
    `    <path android:fillColor="${tint ?? color}" android:pathData="M${x - from},${y - from}h${width}v${height}h-${width}z" />`)
  return writeFile(fromRoot(`android/app/src/main/res/drawable/${name}.xml`), [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${size}" android:viewportHeight="${size}">`,
    ...paths,
    '</vector>\n'
  ].join('\n'))
}

await Promise.all([
  drawPng('ios/MixReview/Images.xcassets/AppIcon.appiconset/icon.png', 1024),
  drawPng('src/core/device/assets/artwork.png', 512),
  drawVector('mark', { dp: GRID, from: 0, size: GRID }),
  // A drawable of this name replaces the media notification's stock icon.
  drawVector('media3_notification_small_icon', { dp: 24, ...TIGHT, tint: colors.inverse }),
  ffmpeg(`anullsrc=r=48000:cl=stereo:d=${SILENCE_SECONDS}`, ['-c:a', 'aac', '-movflags', 'faststart'], 'src/core/device/assets/silence.m4a')
])
