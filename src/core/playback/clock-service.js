import { buffers, channel } from 'redux-saga'
import { all, call, delay, getContext, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { createSharedClock } from '@core/shared-clock'

import { segmentFetcher } from './fetch-segment'
import { selectAudibleVersion, selectPlayer } from './selectors'
import { playbackActions } from './slice'

/** A wait shorter than this is not worth a spinner. */
const SLOW_MS = 200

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
  const [device, runTask, onAudioError, holder] = yield all(['device', 'runTask', 'onAudioError', 'clock'].map(name => getContext(name)))
  const statuses = channel(buffers.expanding())
  const actions = channel(buffers.expanding())
  let output

  function onError (error) {
    onAudioError(error)
    if (error.kind === 'output') actions.put(playbackActions.outputFailed({ message: error.message }))
  }

  try {
    yield put(playbackActions.closed())
    output = device.openAudioOutput()
    holder.current = createSharedClock({
      output,
      fetchSegment: segmentFetcher(runTask),
      readTimeMs: () => performance.now(),
      onStatus: statuses.put,
      onPosition: position => actions.put(playbackActions.positionChanged(position)),
      onError
    })
    yield takeLatest(statuses, showStatus)
    yield takeEvery(actions, function * (action) { yield put(action) })
    yield call(saga, holder.current)
  } catch (error) {
    yield put(playbackActions.outputFailed({ message: error.message }))
    throw error
  } finally {
    holder.current?.close()
    holder.current = null
    output?.close()
  }
}

/** What is being heard, read from the audio clock, in the version's own time. Null while no song is open. */
export function * readMoment () {
  const moment = (yield getContext('clock')).current?.now()
  if (!moment) return null

  const { projectId, songId, versionId } = yield select(selectPlayer)
  const versionLabel = (yield select(selectAudibleVersion))?.label ?? null
  return { projectId, songId, versionId, versionLabel, timestampMs: moment.ms }
}
