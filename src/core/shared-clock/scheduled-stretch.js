import { toSongFrame } from '../../../rules/song-time.js'
import { RAMP_FRAMES, toSeconds } from './frames.js'
import { segmentsBetween } from './segments.js'
import { audibleLane, findLane } from './timeline.js'
import { createVoice } from './voice.js'

/**
 * One stretch laid on the context's clock from `start`, with a voice for each version that has audio there.
 * Every frame passed in or out is the context's.
 */
export function createScheduledStretch ({ output, cache, destination, stretch, start }) {
  const shift = start - stretch.from
  const node = output.context.createGain()
  const voices = new Map()
  let isEndFixed = false

  const end = () => stretch.to + shift
  const soundEnd = () => stretch.soundsTo + shift
  const firstFrameOf = lane => toSongFrame(lane, 0) + shift

  /** These fades are known seconds ahead, so automation is in time for them. */
  function fade (from, to, frame) {
    node.gain.setValueAtTime(from, toSeconds(frame))
    node.gain.linearRampToValueAtTime(to, toSeconds(frame + RAMP_FRAMES))
  }

  if (stretch.fadesIn) {
    node.gain.value = 0
    fade(0, 1, start)
  }
  node.connect(destination)

  /** Called once the end is near, after which it cannot move. */
  function fixEnd () {
    if (stretch.fadesOut && !isEndFixed) fade(1, 0, soundEnd() - RAMP_FRAMES)
    isEndFixed = true
  }

  function voiceFor (lane, onNewGain) {
    if (!voices.has(lane.id)) {
      voices.set(lane.id, createVoice({ output, destination: node, shift: firstFrameOf(lane), profile: lane.rendition.profile }))
      onNewGain?.(voices.get(lane.id).gain)
    }
    return voices.get(lane.id)
  }

  function fillLane (lane, { from, to, leadFrames, onNewGain }) {
    const part = { from: Math.max(from, start), to: soundEnd(), leadFrames }
    for (const segment of segmentsBetween(lane, part.from - shift, Math.min(to, part.to) - shift)) {
      if (voices.get(lane.id)?.isPast(segment)) continue

      const buffer = cache.bufferOf(segment)
      if (!buffer) return
      voiceFor(lane, onNewGain).append(segment, buffer, part)
    }
  }

  function fillAudible (choice, window) {
    if (end() < window.to) fixEnd()
    fillLane(audibleLane(stretch.span, choice), window)
  }

  function fillMuted (choice, window) {
    const audible = audibleLane(stretch.span, choice)
    for (const lane of stretch.span.lanes) if (lane !== audible) fillLane(lane, window)
  }

  /** The frame up to which the chosen version would play without a break from `frame`. */
  function reachFrom (frame, choice) {
    const lane = audibleLane(stretch.span, choice)
    if (!lane) return end()

    const musicStart = Math.max(firstFrameOf(lane), frame)
    const musicEnd = Math.min(firstFrameOf(lane) + lane.frames, soundEnd())
    const reach = voices.get(lane.id)?.reachFrom(musicStart) ?? musicStart
    return reach >= musicEnd ? end() : Math.min(reach, end() - 1)
  }

  function dropVoices (isDone) {
    voices.forEach((voice, versionId) => {
      if (!isDone(voice)) return
      voice.dispose()
      voices.delete(versionId)
    })
  }

  /** A voice goes with its last source. */
  function releasePlayed (now) {
    voices.forEach(voice => voice.releasePlayed(now))
    dropVoices(voice => voice.isEmpty())
  }

  /** A muted version that is being prepared again keeps what it has. */
  function hasSameAudio ({ span }, choice) {
    const [audible, newAudible] = [stretch.span, span].map(each => audibleLane(each, choice))
    const isInPlace = (lane, newer) => lane?.id === newer?.id && firstFrameOf(lane) === firstFrameOf(newer)
    const soundsAlike = (lane, newer) => newer.rendition ? newer.rendition.profile === voices.get(lane.id).profile : lane !== audible

    return isInPlace(audible, newAudible) && [...voices.keys()]
      .map(id => [findLane(stretch.span, id), findLane(span, id)])
      .every(lanes => isInPlace(...lanes) && soundsAlike(...lanes))
  }

  function canEndAs ({ to, soundsTo, fadesOut }, notBefore) {
    if (to === stretch.to && soundsTo === stretch.soundsTo && fadesOut === stretch.fadesOut) return true
    const scheduledTo = Math.max(notBefore, ...[...voices.values()].map(voice => voice.until()))
    return !isEndFixed && scheduledTo < Math.min(to, stretch.to) + shift
  }

  function dispose () {
    dropVoices(() => true)
    node.disconnect()
  }

  return {
    stretch: () => stretch,
    end,
    soundEnd,
    fillAudible,
    fillMuted,
    reachFrom,
    releasePlayed,
    dispose,
    /** Whether a newer stretch agrees with all that is scheduled. Its end may differ if that is after `notBefore`. */
    fits: (newer, choice, notBefore) => newer.span.id === stretch.span.id && hasSameAudio(newer, choice) && canEndAs(newer, notBefore),
    adopt: ({ span, to, soundsTo, fadesOut }) => { stretch = { ...stretch, span, to, soundsTo, fadesOut } },
    placeAt: frame => ({ span: stretch.span, frame: Math.min(Math.max(frame, start), end()) - shift }),
    gainOf: choice => voices.get(audibleLane(stretch.span, choice)?.id)?.gain,
    keepOnly: isKept => dropVoices(voice => !isKept(voice.gain)),
    isEmpty: () => voices.size === 0,
    holds: segment => voices.get(segment.versionId)?.holds(segment) ?? false,
    heldBytes: () => [...voices.values()].reduce((sum, voice) => sum + voice.heldBytes(), 0)
  }
}
