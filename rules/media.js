import { z } from 'zod'

/** Everything is played at this rate; `frames` always counts at it. */
export const PLAYBACK_RATE = 48000
export const CHANNELS = 2

export const PROFILES = ['standard', 'high']
export const profileName = z.enum(PROFILES)

export const RENDITION_STATES = ['absent', 'preparing', 'ready', 'failed_quota', 'failed']

/** Why a segment is wanted, the most urgent first: the listener waits, the sound would stop, a switch would need it. */
export const URGENCY = { waiting: 0, playing: 1, switching: 2, prefetch: 3 }

export const VERSION_LABELS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ']
