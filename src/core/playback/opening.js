import { call, put, select } from 'redux-saga/effects'

import { BackendError } from '@core/backend'
import { loadProject } from '@core/projects'
import { toastsActions } from '@core/toasts'
import { playableSongs } from '@rules/songs'

import { selectPlayer, selectSpans } from './selectors'
import { playbackActions } from './slice'

export const NO_VERSIONS = 'This song has no versions to play.'

/** The project, or nothing after telling the user why. */
export function * findProject (projectId) {
  try {
    return yield call(loadProject, projectId)
  } catch (error) {
    if (!(error instanceof BackendError)) throw error
    yield put(toastsActions.show({ text: error.message }))
  }
}

/** Puts a project's songs on the clock, paused at a moment. */
export function * loadSongs (clock, project, moment, label) {
  yield put(playbackActions.opened({ mode: project.type, projectId: project.id }))
  clock.load(yield select(selectSpans), moment, label)
}

export function * isCurrentSong (songId) {
  const player = yield select(selectPlayer)
  return player.songId === songId && !player.excerpts
}

/** The label picked while listening to this project, which carries to its album and its seams. */
export function * chosenLabelIn (projectId) {
  const player = yield select(selectPlayer)
  return player.projectId === projectId ? player.chosenLabel : null
}

export function * openSong (clock, { projectId, songId }) {
  if (yield call(isCurrentSong, songId)) return

  const project = yield call(findProject, projectId)
  if (project && playableSongs(project.songs).some(({ id }) => id === songId)) {
    return yield call(loadSongs, clock, project, { spanId: songId, ms: 0 })
  }
  // The Player is about to show, and must not show another song in this one's place.
  clock.load([])
  if (project) yield put(toastsActions.show({ text: NO_VERSIONS }))
}

export function * playFrom (clock, { projectId, songId }) {
  const project = yield call(findProject, projectId)
  if (!project) return

  const position = project.songs.find(({ id }) => id === songId)?.position ?? -Infinity
  const first = playableSongs(project.songs).find(song => song.position >= position)
  if (!first) return yield put(toastsActions.show({ text: NO_VERSIONS }))

  const label = songId ? null : yield call(chosenLabelIn, projectId)
  yield call(loadSongs, clock, project, { spanId: first.id, ms: 0 }, label)
  clock.play()
}

export function * playExcerpts (clock, { projectId, excerpts, seamIndex, isPaused }) {
  const label = yield call(chosenLabelIn, projectId)
  const first = excerpts.find(excerpt => excerpt.seamIndex === seamIndex) ?? excerpts[0]

  yield put(playbackActions.opened({ mode: 'transitions', projectId, excerpts }))
  clock.load(yield select(selectSpans), first && { spanId: first.id, ms: 0 }, label)
  if (!isPaused) clock.play()
}
