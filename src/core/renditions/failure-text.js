import { PROFILE_NAMES } from '@rules/words'

export function describeFailure ({ profile, state }) {
  if (state !== 'failed_quota') return `The ${PROFILE_NAMES[profile]} profile could not be prepared.`

  const remedy = profile === 'high' ? 'Free space on the website or keep using Standard.' : 'Free space on the website.'
  return `Your account has no room for the ${PROFILE_NAMES[profile]} profile. ${remedy}`
}
