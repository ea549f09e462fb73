import { call, put, select } from 'redux-saga/effects'

import { readStored, removeStored, writeStored } from '@core/stored'

import { selectLinkEvents, selectLinks } from './selectors'
import { linksActions } from './slice'

const folderOf = projectId => `projects/${projectId}/links`
const listName = projectId => `${folderOf(projectId)}/list`
const eventsName = (projectId, linkId) => `${folderOf(projectId)}/events/${linkId}`

export function * restoreLinks ({ projectId, linkId }) {
  const links = yield call(readStored, listName(projectId))
  const events = linkId && (yield call(readStored, eventsName(projectId, linkId)))
  yield put(linksActions.restored({ projectId, linkId, links, events }))
}

export function * saveLinks ({ projectId, linkId }) {
  const links = yield select(selectLinks, projectId)
  if (links) yield call(writeStored, listName(projectId), links)
  const events = yield select(selectLinkEvents, projectId, linkId)
  if (events) yield call(writeStored, eventsName(projectId, linkId), events)
}

export function * forgetLinks ({ projectId }) {
  yield call(removeStored, folderOf(projectId))
}
