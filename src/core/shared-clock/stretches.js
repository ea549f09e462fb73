// What is played after what. The scheduler and the loader both follow this.
import { toSongFrame } from '../../../rules/song-time.js'
import { RAMP_FRAMES } from './frames.js'
import { audibleLane, isOutsideLoop, spanAfter, startOf } from './timeline.js'

/**
 * @typedef {object} Stretch Song frames of one span that are played in one go: a song, a seam's part or a turn of a loop.
 * @property {import('./timeline.js').Span} span
 * @property {number} from
 * @property {number} to Where the next stretch takes over.
 * @property {number} soundsTo Where its sound ends. A turn of a loop fades out under the start of the next.
 * @property {boolean} fadesIn
 * @property {boolean} fadesOut
 */

const nextSpan = ({ spans, lastSpanId }, span) => span.id === lastSpanId ? undefined : spanAfter(spans, span)

/** Lining up adds no silence at a join: from the audible version's start, a song lasts no longer than its longest file. */
function joinOf (span, choice) {
  if (!span.lanes.length) return span.to
  const longest = Math.max(...span.lanes.map(lane => lane.frames))
  return Math.min(span.to, toSongFrame(audibleLane(span, choice), longest))
}

/** @returns {Stretch} What is left of the stretch that a cue lies in. */
export function stretchAt ({ timeline, place: { span, frame: from }, choice }, fadesIn = false) {
  const { loop } = timeline
  if (loop?.span.id === span.id) return { span, from, to: loop.to, soundsTo: loop.to + RAMP_FRAMES, fadesIn, fadesOut: true }

  const to = Math.max(from, nextSpan(timeline, span) ? joinOf(span, choice) : span.to)
  return { span, from, to, soundsTo: to, fadesIn, fadesOut: Boolean(span.cutOut) }
}

/** @returns {Stretch|undefined} Nothing where playback ends. */
export function stretchAfter ({ span }, timeline, choice) {
  if (timeline.loop?.span.id === span.id) return stretchAt({ timeline, place: { span, frame: timeline.loop.from }, choice }, true)

  const next = nextSpan(timeline, span)
  return next && stretchAt({ timeline, place: startOf(next, choice), choice }, Boolean(next.cutIn))
}

/** Where playback from a cue really begins: in the loop, and in the next stretch when nothing is left of this one. */
export function firstStretch (cue) {
  const { timeline, place, choice } = cue
  const stretch = stretchAt(isOutsideLoop(timeline, place) ? { ...cue, place: { span: timeline.loop.span, frame: timeline.loop.from } } : cue)
  const isOver = stretch.from >= stretch.soundsTo - (stretch.fadesOut ? RAMP_FRAMES : 0)
  return { ...((isOver && stretchAfter(stretch, timeline, choice)) || stretch), fadesIn: false }
}

/** The song frames that sound in the `length` frames after a cue, as `{span, from, to}` for each stretch that they touch. */
export function framesAhead (cue, length) {
  const parts = []
  for (let stretch = stretchAt(cue), left = length; stretch && left > 0; stretch = stretchAfter(stretch, cue.timeline, cue.choice)) {
    const { span, from, to, soundsTo } = stretch
    parts.push({ span, from, to: Math.min(soundsTo, from + left) })
    left -= to - from
  }
  return parts
}
