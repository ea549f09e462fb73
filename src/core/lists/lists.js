import { weakMapMemoize } from '@reduxjs/toolkit'

import { endpoints } from '@core/backend'
import { CHANGED } from '@rules/socket'

/**
 * Something that the app fetches whole, keeps on the device and shows.
 * @typedef {object} List
 * @property {string} name Its key in state and on the device.
 * @property {object} endpoint
 * @property {string} [changedBy] The socket event after which it is fetched again.
 */
const list = (name, endpoint, changedBy) => ({ name, endpoint, changedBy })

/** What the device keeps of a project is all under this name. */
export const projectFolder = projectId => `projects/${projectId}`

/** The same arguments give the same List, so it can be a hook's dependency. */
export const lists = {
  provider: list('provider', endpoints.getProvider()),
  storageUse: list('storage-use', endpoints.getStorage()),
  projects: list('project-list', endpoints.listProjects(), CHANGED.projects),
  /** A project with its songs. It is apart from `projects`, so that a start reads no waveforms. */
  songs: weakMapMemoize(projectId =>
    list(`${projectFolder(projectId)}/songs`, endpoints.getProject(projectId), CHANGED.project)),
  links: weakMapMemoize(projectId =>
    list(`${projectFolder(projectId)}/links/list`, endpoints.listLinks(projectId), CHANGED.links)),
  linkEvents: weakMapMemoize((projectId, linkId) =>
    list(`${projectFolder(projectId)}/links/events/${linkId}`, endpoints.listLinkEvents({ projectId, linkId }), CHANGED.links))
}
