import { selectHeardThreadKey, selectSongEndMs, selectStampedThreads, selectThreads } from './index'

jest.mock('@core/account', () => ({ selectUser: state => state.user }))
jest.mock('@core/projects', () => ({ ...jest.requireActual('@core/projects'), selectSong: state => state.song }))
jest.mock('@core/playback', () => ({
  ...jest.requireActual('@core/playback'),
  selectPlayback: state => state.playback,
  selectPositionMs: state => state.positionMs
}))

const FRAMES_PER_SECOND = 48_000

// The music comes 20 s later in B than in A, and came 16 s sooner in the deleted C.
const song = {
  versions: [{ id: 'A', durationMs: 100_000, offsetFrames: 0 }, { id: 'B', durationMs: 120_000, offsetFrames: 20 * FRAMES_PER_SECOND }],
  deletedVersions: [{ id: 'C', offsetFrames: -16 * FRAMES_PER_SECOND }]
}

const comments = [
  { id: 'general', versionId: null, timestampMs: null },
  { id: 'chorus', versionId: 'C', timestampMs: 29_000 },
  { id: 'verse', versionId: 'A', timestampMs: 30_000 },
  { id: 'intro', versionId: 'B', timestampMs: 31_000 },
  ...['reply', 'removed'].map(id => ({ id, parentId: 'intro', versionId: null, timestampMs: null, deleted: id === 'removed' }))
].map((comment, index) => ({ ...comment, key: `song/${comment.id}`, createdAt: String(index) }))

const hearing = (versionId, positionMs) => ({
  song,
  positionMs,
  user: { id: 'engineer' },
  playback: { songId: 'song', versionId },
  comments: { outbox: [], songs: { song: { byKey: Object.fromEntries(comments.map(comment => [comment.key, comment])) } } }
})

const idsOf = rows => rows.map(({ id }) => id)

test("threads come in the order of the music, a deleted version's too, and keep their own stamps", () => {
  const stamped = selectStampedThreads(hearing('A', 0), 'song')

  expect(selectThreads(hearing('A', 0), 'song').map(idsOf)).toEqual([['intro', 'reply', 'removed'], ['verse'], ['chorus'], ['general']])
  expect(stamped.map(row => [row.timestampMs, row.songMs, idsOf(row.replies)])).toEqual([[31_000, 11_000, ['reply']], [30_000, 30_000, []], [29_000, 45_000, []]])
})

test.each([
  ['A', 12_000, 'song/intro'],
  ['B', 32_000, 'song/intro'],
  ['B', 45_000, null],
  ['B', 50_000, 'song/verse'],
  ['A', 45_000, 'song/chorus']
])('hearing %s at %i ms highlights %s', (versionId, positionMs, key) => {
  expect(selectHeardThreadKey(hearing(versionId, positionMs), 'song')).toBe(key)
})

test("the song's end is in the named version's own time, or else the audible one's", () => {
  expect(['A', 'C', null].map(versionId => selectSongEndMs(hearing('B', 0), 'song', versionId))).toEqual([100_000, 84_000, 120_000])
})
