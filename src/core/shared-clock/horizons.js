import { toFrames } from './frames.js'

// How far ahead of the playhead each thing is done, in frames.

/** A muted version that joins a run starts this far ahead. Nobody hears it yet, so it has time to spare for a slow processor. */
export const JOIN = toFrames(40)

/** With less than this scheduled, the run's last fade may be under way, and nothing more is chained on. */
export const DRY = toFrames(100)

/** The clock stops, with a fade, when less than this of the audible version is scheduled. It must outlast two pulses. */
export const STALL = toFrames(250)

/** The least of the audible version that must be decoded for the clock to start. */
export const START = toFrames(500)

/** What is missing of this much of the audible version has the network to itself. It leaves a whole segment's time to fetch it. */
export const RESERVE = toFrames(2500)

export const SCHEDULE_MUTED = toFrames(2000)

/** Also the longest that the JavaScript thread can be away without a dropout. */
export const SCHEDULE_AUDIBLE = toFrames(4000)

export const FETCH_MUTED = toFrames(8000)

export const FETCH_AUDIBLE = toFrames(30000)

/** Behind the playhead, this much of the audible version is the last to be forgotten. */
export const JUST_HEARD = toFrames(30000)
