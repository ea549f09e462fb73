const AUDIO_TIMEOUT_MS = 30_000

/** A tag for paths: values are escaped, so they cannot change the route. */
const path = (parts, ...values) => String.raw({ raw: parts }, ...values.map(encodeURIComponent))

function query (fields) {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined && value !== null)
  return given.length > 0 ? `?${new URLSearchParams(Object.fromEntries(given))}` : ''
}

const get = (path, rest) => ({ method: 'GET', path, ...rest })
const post = (path, body, rest) => ({ method: 'POST', path, body, ...rest })
const withoutToken = { isPublic: true }

/** Every call that the app makes. `projectId` names the project to drop if the backend says it is no longer ours. */
export const endpoints = {
  login: credentials => post('/auth/login', credentials, withoutToken),
  refresh: refreshToken => post('/auth/refresh', { refreshToken }, withoutToken),
  logout: refreshToken => post('/auth/logout', { refreshToken }, withoutToken),
  getProvider: () => get('/auth/provider', withoutToken),
  startProviderLogin: fields => get('/auth/provider/start' + query(fields), withoutToken),
  exchangeProviderCode: fields => post('/auth/provider/exchange', fields, withoutToken),
  getMe: () => get('/me'),
  getStorage: () => get('/account/storage'),

  listProjects: () => get('/projects'),
  getProject: projectId => get(path`/projects/${projectId}`, { projectId }),

  listComments: ({ songId, since, projectId }) => get(path`/songs/${songId}/comments` + query({ since }), { projectId }),
  postComment: ({ projectId, ...fields }) => post('/comments', fields, { projectId }),
  editComment: ({ id, projectId, ...fields }) => ({ method: 'PATCH', path: path`/comments/${id}`, body: fields, projectId }),
  withdrawComment: ({ projectId, ...fields }) => post('/comments/withdraw', fields, { projectId }),
  getCommentChecksum: ({ songId, before, projectId }) => get(path`/songs/${songId}/comment-checksum` + query({ before }), { projectId }),
  setReaction: ({ id, emoji, on, projectId }) => on
    ? post(path`/comments/${id}/reactions`, { emoji }, { projectId })
    : { method: 'DELETE', path: path`/comments/${id}/reactions/${emoji}`, projectId },
  putReadMarker: ({ projectId, ...marker }) => ({ method: 'PUT', path: '/read-markers', body: marker, projectId }),
  listReadMarkers: projectId => get(path`/projects/${projectId}/read-markers`, { projectId }),

  requestRendition: ({ versionId, projectId, ...fields }) => post(path`/versions/${versionId}/renditions`, fields, { projectId }),
  getAudio: ({ versionId, projectId, ...fields }) =>
    get(path`/versions/${versionId}/audio` + query(fields), { as: 'audio', timeoutMs: AUDIO_TIMEOUT_MS, projectId }),

  listLinks: projectId => get(path`/projects/${projectId}/links`, { projectId }),
  createLink: (projectId, fields) => post(path`/projects/${projectId}/links`, fields, { projectId }),
  revokeLink: ({ id, projectId }) => post(path`/links/${id}/revoke`, undefined, { projectId }),
  listLinkEvents: ({ linkId, projectId }) => get(path`/links/${linkId}/events`, { projectId }),

  accountSocket: () => ({ path: '/me/socket' }),
  projectSocket: projectId => ({ path: path`/projects/${projectId}/socket`, projectId })
}
