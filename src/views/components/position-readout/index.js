export { PositionReadout } from './position-readout'
