import { useSelector } from 'react-redux'
import { selectHeardThreadKey } from '@core/comments'

/** Call it in the smallest component that shows it: the answer changes as the song plays. */
export const useIsHeard = ({ songId, threadKey }) =>
  useSelector(state => selectHeardThreadKey(state, songId) === threadKey)
