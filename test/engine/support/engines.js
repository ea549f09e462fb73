// Each engine opens a device: an output for the shared clock, which renders `stepBlocks` blocks at each `step`
// and keeps what it rendered.

import { openPhoneDevice } from './phone-device.js'
import { openWebDevice } from './web-device.js'

export const BLOCK = 128

export const PHONE = { name: "the phone's engine", open: openPhoneDevice }

export const ENGINES = [PHONE, { name: 'node-web-audio-api', open: openWebDevice }]
