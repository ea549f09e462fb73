import { call, put, select } from 'redux-saga/effects'

import { attempt } from '@core/backend'
import { loadProject } from '@core/projects'
import { selectDefaultProfile } from '@core/settings'
import { toastsActions } from '@core/toasts'
import { playableSongs } from '@rules/songs'

import { selectPickedLabel, selectPlayer, selectSpans } from './selectors'
import { playbackActions } from './slice'

export const NO_VERSIONS = 'This song has no versions to play.'

/** The project, or nothing after telling the user why. */
export function * findProject (projectId) {
  const { answer: project, error } = yield attempt(loadProject, projectId)
  if (error) yield put(toastsActions.show({ text: error.message }))
  return project
}

/** Puts a project's songs, or excerpts of them, on the clock. Without a `label` or a `profile` the defaults apply. */
export function * load (clock, { moment, label = null, profile, isPlaying, ...opened }) {
  profile ??= yield select(selectDefaultProfile)
  yield put(playbackActions.opened({ ...opened, spanId: moment.spanId, label, profile }))
  clock.load(yield select(selectSpans), moment, label, isPlaying)
}

/** What was picked by hand while listening to a project carries to its album and its seams. */
function selectPicks (state, projectId) {
  const player = selectPlayer(state)
  return { label: selectPickedLabel(state, projectId), profile: player.projectId === projectId ? player.pickedProfile : null }
}

export function * isCurrentSong (songId) {
  const player = yield select(selectPlayer)
  return player.songId === songId && !player.excerpts
}

export const startOf = ({ id }) => ({ spanId: id, ms: 0 })

export function * openSong (clock, { projectId, songId }) {
  if (yield call(isCurrentSong, songId)) return

  const project = yield call(findProject, projectId)
  const song = project && playableSongs(project.songs).find(({ id }) => id === songId)
  if (song) return yield call(load, clock, { mode: project.type, projectId, moment: startOf(song) })

  // The Player is about to show, and must not show another song in this one's place.
  clock.load([])
  if (project) yield put(toastsActions.show({ text: NO_VERSIONS }))
}

/** Plays from a song onwards, or the whole project if none is named. */
export function * playFrom (clock, { projectId, songId }) {
  const project = yield call(findProject, projectId)
  if (!project) return

  const position = project.songs.find(({ id }) => id === songId)?.position ?? -Infinity
  const first = playableSongs(project.songs).find(song => song.position >= position)
  if (!first) return yield put(toastsActions.show({ text: NO_VERSIONS }))

  const picks = songId ? {} : yield select(selectPicks, projectId)
  yield call(load, clock, { ...picks, mode: project.type, projectId, moment: startOf(first), isPlaying: true })
}

export function * playExcerpts (clock, { projectId, excerpts, seamIndex, isPlaying }) {
  const first = excerpts.find(excerpt => excerpt.seamIndex === seamIndex) ?? excerpts[0]
  const picks = yield select(selectPicks, projectId)
  yield call(load, clock, { ...picks, mode: 'transitions', projectId, excerpts, moment: startOf(first), isPlaying })
}
