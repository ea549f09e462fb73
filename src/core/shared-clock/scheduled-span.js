import { createEdges } from './edges.js'
import { segmentsBetween } from './segments.js'
import { audibleLane, placeIn } from './timeline.js'
import { createVoice } from './voice.js'

const profileOf = (span, versionId) => span.lanes.find(lane => lane.versionId === versionId)?.rendition?.profile

/**
 * One span laid on the context's clock, with a voice for each version that has audio there.
 * `shift` turns a frame of the song into a frame of the context; every frame passed in or out is the context's.
 */
export function createScheduledSpan ({ output, span, shift, fadesIn }) {
  const start = span.from + shift
  const end = span.to + shift
  const edges = createEdges(output.context, { fadeInAt: fadesIn && start, fadeOutBy: span.cutOut && end })
  const voices = new Map()

  function voiceFor (lane, onNewGain) {
    if (!voices.has(lane.versionId)) {
      const voice = createVoice({ output, destination: edges, span, shift })
      voices.set(lane.versionId, voice)
      onNewGain?.(voice.gain)
    }
    return voices.get(lane.versionId)
  }

  function fillLane (lane, { cache, from, to, onNewGain }) {
    for (const segment of segmentsBetween(lane, Math.max(from, start) - shift, Math.min(to, end) - shift)) {
      if (voices.get(lane.versionId)?.isPast(segment)) continue

      const buffer = cache.bufferOf(segment)
      if (!buffer) return
      voiceFor(lane, onNewGain).append(segment, buffer)
    }
  }

  function fillAudible (choice, window) {
    const lane = audibleLane(span, choice)
    if (lane) fillLane(lane, window)
  }

  function fillMuted (choice, window) {
    const audible = audibleLane(span, choice)
    for (const lane of span.lanes) if (lane !== audible) fillLane(lane, window)
  }

  /** The frame up to which the chosen version would play without a break from `frame`. */
  function reachFrom (frame, choice) {
    const lane = audibleLane(span, choice)
    const musicEnd = lane ? Math.min(lane.frames + shift, end) : start
    if (frame >= musicEnd) return end

    const reach = voices.get(lane.versionId)?.reachFrom(frame) ?? frame
    return reach >= musicEnd ? end : reach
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

  /** Whether a newer description of the span agrees with all that is already scheduled. */
  function fits (newer, choice) {
    return newer?.id === span.id && newer.from === span.from && newer.to === span.to &&
      audibleLane(newer, choice)?.versionId === audibleLane(span, choice)?.versionId &&
      [...voices.keys()].every(versionId => profileOf(newer, versionId) === profileOf(span, versionId))
  }

  function dispose () {
    dropVoices(() => true)
    edges.disconnect()
  }

  return {
    spanId: span.id,
    end,
    fillAudible,
    fillMuted,
    reachFrom,
    releasePlayed,
    fits,
    dispose,
    adopt: newer => { span = newer },
    placeAt: frame => placeIn(span, frame - shift),
    gainOf: choice => voices.get(audibleLane(span, choice)?.versionId)?.gain,
    keepOnly: isKept => dropVoices(voice => !isKept(voice.gain)),
    isEmpty: () => voices.size === 0,
    holds: segment => voices.get(segment.versionId)?.holds(segment) ?? false,
    heldBytes: () => [...voices.values()].reduce((sum, voice) => sum + voice.heldBytes(), 0)
  }
}
