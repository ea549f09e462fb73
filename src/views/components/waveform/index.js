export { readoutMs, xOf } from './time-axis'
export { Waveform } from './waveform'
