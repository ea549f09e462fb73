import { useEffect, useRef } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { matchPath } from 'react-router-native'

import { selectPlayback } from '@core/playback'
import { selectLostProjects } from '@core/projects'
import { toastsActions } from '@core/toasts'

/** Closes the screens of a project that the user was removed from, its song in the Player included, and says why. */
export function useLeaveLostProjects (stack, navigator) {
  const dispatch = useDispatch()
  const lost = useSelector(selectLostProjects)
  const playingProjectId = useSelector(state => selectPlayback(state).projectId)
  // Playback has already let go of the project by the time it is known to be lost.
  const playerProjectId = useRef(null)

  useEffect(() => {
    playerProjectId.current = playingProjectId ?? playerProjectId.current
    const projectOf = ({ pathname }) => pathname === '/player'
      ? playerProjectId.current
      : matchPath('/projects/:projectId/*', pathname)?.params.projectId
    const closing = stack.filter(location => projectOf(location) in lost)
    if (playerProjectId.current in lost) playerProjectId.current = null
    if (closing.length === 0) return

    navigator.close(closing)
    dispatch(toastsActions.show({ text: 'You no longer have access to that project.' }))
  }, [dispatch, lost, navigator, playingProjectId, stack])
}
