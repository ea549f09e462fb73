export { Touchable } from './touchable'
export { useTapGuard } from './use-tap-guard'
