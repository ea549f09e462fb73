import { select } from 'redux-saga/effects'

import { attempt, endpoints, request } from '@core/backend'

import { selectPlayer } from './selectors'

function * download ({ versionId, profile, index }, urgency) {
  const { projectId } = yield select(selectPlayer)
  // Without a segment list, the route's plain form gives the whole file.
  const part = index === null ? {} : { profile, segment: index, urgency }
  return yield attempt(request, endpoints.getAudio({ projectId, versionId, ...part }))
}

/** Makes the shared clock's `fetchSegment`. Each download is a task of its own, so that the clock can cancel it. */
export const segmentFetcher = runTask => async (segment, { signal, urgency }) => {
  const task = runTask(download, segment, urgency)
  signal.addEventListener('abort', () => task.cancel())
  const { answer, error } = await task.toPromise()
  if (answer) return answer
  throw error ? Object.assign(error, { isTransient: error.isUnreachable }) : new Error('The download was cancelled')
}
