import { configureStore } from '@reduxjs/toolkit'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { Router } from 'react-router-native'

// These screens are shown against a state that the test writes, so any passing state can be held still.
jest.mock('@core/playback', () => ({
  ...jest.requireActual('@core/playback'),
  selectPlayback: state => state.playback,
  selectPositionMs: state => state.positionMs,
  selectSongPositionMs: state => state.songPositionMs ?? state.positionMs,
  selectCurrentSong: state => state.song,
  selectIsPreparing: state => state.isPreparing
}))
jest.mock('@core/comments', () => ({
  ...jest.requireActual('@core/comments'),
  selectStampedThreads: state => state.threads,
  selectNewCount: state => state.newCount,
  selectUnsentCount: state => state.unsentCount,
  selectSheetSongId: state => state.sheetSongId,
  selectSongEndMs: state => state.song.versions[0].durationMs
}))
jest.mock('@core/projects', () => ({
  ...jest.requireActual('@core/projects'),
  selectProject: state => state.project,
  selectSong: state => state.project.songs[0]
}))

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 }
/** One point of the time axis is one second of the song. */
const AXIS_WIDTH = 300
const SONG_MS = 300_000

export const makeVersion = (label, fields) => ({
  id: label.toLowerCase(),
  label,
  createdAt: '2026-03-09T12:00:00',
  verdict: 'open',
  durationMs: SONG_MS,
  waveformPeaks: Array(200).fill(0.5),
  ...fields
})

export const makeThread = (key, label, seconds, fields) => ({
  key,
  songId: 'song',
  versionId: label.toLowerCase(),
  versionLabel: label,
  timestampMs: seconds * 1000,
  authorName: 'Artist',
  body: `Note ${key}`,
  replies: [],
  ...fields
})

function makeState ({ versions = ['A', 'B', 'C'].map(label => makeVersion(label)), type = 'single', project, playback, ...rest }) {
  const song = { id: 'song', projectId: 'project', position: 1, title: 'Slow Wake', versions }
  return {
    song,
    project: { id: 'project', title: 'Night Ferry', type, songs: [song], ...project },
    positionMs: 0,
    threads: [],
    newCount: 0,
    playback: {
      mode: type,
      projectId: 'project',
      songId: 'song',
      versionId: 'a',
      isLinedUp: true,
      profile: 'standard',
      versionStates: {},
      ...playback
    },
    ...rest
  }
}

/** Renders `element`. `actions` holds what it dispatches, `change` alters the state, and `redraws` counts commits. */
export function showScreen (element, initial = {}) {
  const actions = []
  const store = configureStore({
    preloadedState: makeState(initial),
    middleware: () => [],
    reducer (state, action) {
      if (action.changes) return { ...state, ...action.changes }
      actions.push(action)
      return state
    }
  })
  const navigator = { push: jest.fn(), go: jest.fn(), createHref: jest.fn() }
  const redraws = jest.fn()

  render(
    <Provider store={store}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <Router location='/' navigator={navigator}>
          <Profiler id='screen' onRender={redraws}>{element}</Profiler>
        </Router>
      </SafeAreaInsetsContext>
    </Provider>
  )
  const axis = screen.queryByTestId('time-axis')
  if (axis) fireEvent(axis, 'layout', { nativeEvent: { layout: { width: AXIS_WIDTH } } })

  const change = changes => act(() => { store.dispatch({ type: 'changed', changes }) })
  return {
    navigator,
    redraws,
    change,
    changePlayback: changes => change({ playback: { ...store.getState().playback, ...changes } }),
    sent: creator => actions.filter(creator.match).map(({ payload }) => payload)
  }
}
