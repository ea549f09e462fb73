import { createSelector } from '@reduxjs/toolkit'

import { selectAccountStatus } from '@core/account'
import { selectLostProjects, selectProject, selectProjects, selectProjectsStatus, selectRefresh } from '@core/projects'
import { playableSongs } from '@rules/songs'
import { counted, TYPE_NAMES } from '@rules/words'

/**
 * @typedef {object} CarItem
 * @property {string} id A list's id, or a song's.
 * @property {string} title
 * @property {string} subtitle
 * @property {boolean} isPlayable False for a row that opens a list.
 */

export const TOP_LIST = { id: 'projects', title: 'Projects' }

const message = (title, subtitle = '') => [{ title, subtitle, isPlayable: false }]

const LOADING = message('Loading…')
const LOST = message('You no longer have this project')
const NO_PROJECTS = message('No projects yet')
const NO_SONGS = message('No songs yet')
// CarPlay forbids text that sends the driver to the phone, so these say only how things stand.
const UNTIL_SIGNED_IN = {
  starting: LOADING,
  locked: message('Mix Review is locked'),
  signedOut: message('You are signed out')
}

const idOf = (projectId, songId) => [TOP_LIST.id, projectId, songId].filter(Boolean).join('/')

/** The project and song that an id names. The top list's has neither. */
export function readId (id) {
  const [, projectId, songId] = id.split('/')
  return { projectId, songId }
}

const untilLoaded = error => error ? message(error.message, 'Tap to try again') : LOADING

function listProjects (status, projects, error) {
  if (status !== 'ready') return untilLoaded(error)
  if (projects.length === 0) return NO_PROJECTS

  return projects.map(({ id, title, type }) => ({
    id: idOf(id),
    title,
    subtitle: TYPE_NAMES[type],
    isPlayable: false
  }))
}

function listSongs (project, isLost, error) {
  if (isLost) return LOST
  if (!project?.songs) return untilLoaded(error)

  const songs = playableSongs(project.songs)
  if (songs.length === 0) return NO_SONGS

  return songs.map(({ id, title, versions }) => ({
    id: idOf(project.id, id),
    title,
    subtitle: counted(versions.length, 'version'),
    isPlayable: true
  }))
}

/**
 * Makes the selector of one list's rows, for either car: the projects, or a project's songs. There is always a row.
 * @returns {(state: object) => CarItem[]}
 */
export function makeSelectCarItems (listId) {
  const { projectId } = readId(listId)
  const selectError = state => selectRefresh(state, projectId).error
  const selectRows = projectId
    ? createSelector([state => selectProject(state, projectId), state => projectId in selectLostProjects(state), selectError], listSongs)
    : createSelector([selectProjectsStatus, selectProjects, selectError], listProjects)

  // Android Auto hides rows that do nothing, so a message leads to its own list, which is then tried again.
  return createSelector([selectAccountStatus, selectRows], (status, rows) =>
    (UNTIL_SIGNED_IN[status] ?? rows).map(row => ({ id: listId, ...row })))
}
