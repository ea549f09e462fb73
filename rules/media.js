import { z } from 'zod'

/** Everything is played at this rate; `frames` always counts at it. */
export const PLAYBACK_RATE = 48000
export const CHANNELS = 2

export const PROFILES = ['standard', 'high']
export const profileName = z.enum(PROFILES)

export const RENDITION_STATES = ['absent', 'preparing', 'ready', 'failed_quota', 'failed']

export const VERSION_LABELS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ']
