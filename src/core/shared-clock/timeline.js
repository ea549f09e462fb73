import { RAMP_FRAMES } from './frames.js'

/**
 * @typedef {object} Lane One version within a span.
 * @property {string} versionId
 * @property {string} label
 * @property {number} frames The version's length. It is silent from there on.
 * @property {?{profile: string, bytes: ?number, segments: ?{frames: number, marginFrames: number}}} rendition
 *   Null until prepared. Without `segments`, the whole file is one segment.
 *
 * @typedef {object} Span A stretch of one song, or a silence when it has no lanes. A timeline is an array of them.
 * @property {string} id
 * @property {number} from First frame, counted from the start of the song.
 * @property {number} to The frame after the last.
 * @property {Lane[]} lanes Oldest version first.
 * @property {boolean} [cutIn] It starts in the middle of the music, and so fades in.
 * @property {boolean} [cutOut] It ends in the middle of the music, and so fades out.
 *
 * @typedef {{spanId: string, frame: number}} Place
 *
 * @typedef {{versionId: ?string, label: ?string}} Choice The version to hear, and the label that carries to other songs.
 */

export const findSpan = (spans, spanId) => spans.find(span => span.id === spanId)

export const spanAfter = (spans, spanId) => spans[spans.findIndex(span => span.id === spanId) + 1]

export const startOf = span => ({ spanId: span.id, frame: span.from })

export const placeIn = (span, frame) => ({ spanId: span.id, frame: Math.min(Math.max(frame, span.from), span.to) })

/** The chosen version, else the one with the chosen label, else the latest. */
export function audibleLane ({ lanes }, { versionId, label }) {
  return lanes.find(lane => lane.versionId === versionId) ??
    lanes.find(lane => lane.label === label) ??
    lanes[lanes.length - 1]
}

/** Where playback from a place really begins: the next span, when nothing is left of this one. */
export function firstPlayable (spans, place) {
  const span = findSpan(spans, place.spanId)
  const next = spanAfter(spans, place.spanId)
  const end = span.cutOut ? span.to - RAMP_FRAMES : span.to
  return place.frame >= end && next ? firstPlayable(spans, startOf(next)) : placeIn(span, place.frame)
}

/** The `length` frames that follow a place, as one stretch for each span that they touch. */
export function stretchesFrom (spans, place, length) {
  const stretches = []
  let index = spans.findIndex(span => span.id === place.spanId)
  let left = length

  while (left > 0 && spans[index]) {
    const span = spans[index++]
    const from = stretches.length ? span.from : place.frame
    const to = Math.min(span.to, from + left)
    stretches.push({ span, from, to })
    left -= to - from
  }
  return stretches
}
