import { PROFILE_NAMES } from '@rules/words'

import { lacksRoom } from './selectors'

/** The app's own reason for giving a profile up, beside the backend's states. */
export const TOO_SLOW = 'too_slow'

/** Why a rendition cannot be had. Storage is the project owner's, whoever is listening. */
export function describeFailure (rendition, { role }) {
  const name = PROFILE_NAMES[rendition.profile]
  if (rendition.state === TOO_SLOW) return `The network is too slow for ${name}. To hear it with stops, pause and choose it again.`
  if (!lacksRoom(rendition)) return [`The ${name} profile could not be prepared.`, rendition.message].filter(Boolean).join(' ')

  const otherwise = rendition.profile === 'high' ? ' or keep using Standard' : ''
  return role === 'collaborator'
    ? `The project owner's account has no room for the ${name} profile. Ask them to free space${otherwise}.`
    : `Your account has no room for the ${name} profile. Free space on the website${otherwise}.`
}
