import { linkState } from '@rules/link'
import { formatAgo, formatDate } from '@rules/time'
import { counted } from '@rules/words'

const PERMISSIONS = { canComment: 'Comment', canApprove: 'Approve', canDownload: 'Download' }

export function describeScope (link, song) {
  if (!link.songId) return 'Whole project'
  return song ? `Song ${song.position}, ${song.title}` : 'One song'
}

export function describePermissions (link) {
  const allowed = Object.keys(PERMISSIONS).filter(name => link[name])
  return allowed.length > 0 ? allowed.map(name => PERMISSIONS[name]) : ['Listen only']
}

export function describeExpiry ({ expiresAt }) {
  if (!expiresAt) return 'No expiry'
  return `${linkState({ expiresAt }) === 'expired' ? 'Expired' : 'Expires'} ${formatDate(expiresAt)}`
}

export function describeViews ({ viewCount, lastViewedAt }) {
  if (viewCount === 0) return 'No views yet'
  return `${counted(viewCount, 'view')}, last ${formatAgo(lastViewedAt)}`
}
