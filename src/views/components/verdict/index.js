export { Verdict, VERDICTS } from './verdict'
