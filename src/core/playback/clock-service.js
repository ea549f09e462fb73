import { buffers, channel } from 'redux-saga'
import { call, delay, getContext, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { BackendError, endpoints, request } from '@core/backend'
import { createSharedClock } from '@core/shared-clock'

import { selectAudibleLabel, selectPlayer } from './selectors'
import { playbackActions } from './slice'

/** A wait shorter than this is not worth a spinner. */
const SLOW_MS = 200

/** Returns the failure instead of throwing it: a task that throws counts as a fault of the app. */
function * download ({ versionId, profile, index }) {
  const { projectId } = yield select(selectPlayer)
  // Without a segment list, the route's plain form gives the whole file.
  const part = index === null ? {} : { profile, segment: index }
  try {
    return { audio: yield call(request, endpoints.getAudio({ projectId, versionId, ...part })) }
  } catch (error) {
    if (!(error instanceof BackendError)) throw error
    return { error: Object.assign(error, { isTransient: error.isUnreachable }) }
  }
}

const segmentFetcher = runTask => async (segment, { signal }) => {
  const task = runTask(download, segment)
  signal.addEventListener('abort', () => task.cancel())
  const { audio, error } = await task.toPromise()
  if (!audio) throw error ?? new Error('The download was cancelled')
  return audio
}

function * showStatus (status) {
  if (!status.spanId) return yield put(playbackActions.closed())

  yield put(playbackActions.clockReported({ ...status, isSlow: false }))
  if (status.isBuffering || status.jump || Object.values(status.versionStates).includes('loading')) {
    yield delay(SLOW_MS)
    yield put(playbackActions.clockReported({ ...status, isSlow: true }))
  }
}

/** Opens the device's audio output and the shared clock on it, for as long as `saga(clock)` runs. */
export function * withClock (saga) {
  const device = yield getContext('device')
  const output = device.openAudioOutput()
  const statuses = channel(buffers.expanding())
  const actions = channel(buffers.expanding())

  const clock = createSharedClock({
    output,
    fetchSegment: segmentFetcher(yield getContext('runTask')),
    readTimeMs: () => performance.now(),
    onStatus: statuses.put,
    onPosition: ({ ms }) => actions.put(playbackActions.positionChanged(ms)),
    onError: () => actions.put(playbackActions.outputFailed())
  })

  const holder = yield getContext('clock')

  try {
    holder.current = clock
    yield put(playbackActions.closed())
    yield takeLatest(statuses, showStatus)
    yield takeEvery(actions, function * (action) { yield put(action) })
    yield call(saga, clock)
  } finally {
    holder.current = null
    clock.close()
    output.close()
  }
}

/** What is being heard, read from the audio clock, in the version's own time. Null while no song is open. */
export function * readMoment () {
  const moment = (yield getContext('clock')).current?.now()
  if (!moment) return null

  const { projectId, songId, versionId } = yield select(selectPlayer)
  const versionLabel = yield select(selectAudibleLabel)
  return { projectId, songId, versionId, versionLabel, timestampMs: moment.ms }
}
