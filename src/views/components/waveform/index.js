export { xOf } from './time-axis'
export { Waveform } from './waveform'
