export { placeOf } from './time-axis'
export { Waveform } from './waveform'
