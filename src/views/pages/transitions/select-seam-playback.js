import { selectPlayback } from '@core/playback'

/** Playback's state while it holds this project's seams, and null otherwise. */
export function selectSeamPlayback (state, projectId) {
  const playback = selectPlayback(state)
  return playback.mode === 'transitions' && playback.projectId === projectId ? playback : null
}
