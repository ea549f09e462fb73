import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { makeTempFolder, removeFolder } from '../../test/support/backend.js'
import { levelDb, RATE } from '../../test/support/recording-samples.js'
import { splitChannels } from '../../test/support/renditions.js'
import { readProject } from '../../test/support/rows.js'
import { addUser } from '../accounts/index.js'
import { getVersion } from '../catalog/index.js'
import { listProjects } from '../catalog/queries.js'
import { listComments } from '../comments/index.js'
import { closeData, openData } from '../database/index.js'
import { findRendition } from '../renditions/queries.js'
import { seedDemo } from './index.js'
import { mixDown } from './mix-down.js'
import { PROJECTS } from './review.js'

test('the demo is an album and a single, unclipped, with a conversation by roles and Standard on its way', async () => {
  const data = openData({ dataDir: await makeTempFolder(), inMemory: true })
  after(() => {
    closeData(data)
    return removeFolder(data.dataDir)
  })
  const owner = await addUser(data, { email: 'demo@example.com', displayName: 'Engineer', password: 'long enough' })
  await seedDemo(data, { ownerId: owner.id })
  const read = () => listProjects(data, owner.id).map(({ id }) => readProject(data, owner.id, id))
  const projects = read()
  assert.deepEqual(projects.map(({ type, songs }) => [type, songs.length]).sort(), [['album', 3], ['single', 1]])

  const songs = projects.flatMap(project => project.songs)
  for (const { id } of songs.flatMap(song => song.versions)) {
    const { peak } = getVersion(data, id)
    assert.ok(peak > 0.5 && peak < 0.9)
    assert.equal(findRendition(data, id, 'standard').state, 'preparing')
  }
  const moved = songs.flatMap(song => song.versions).filter(version => version.offsetFrames !== 0 || version.editFromMs !== null)
  assert.deepEqual(moved.map(({ name, offsetFrames, editFromMs }) => [name, offsetFrames, editFromMs]), [['Last Crossing v3 master.wav', 72_000, null]])
  const slowWake = songs.find(song => song.title === 'Slow Wake')
  assert.deepEqual(slowWake.versions.map(({ durationMs }) => durationMs >= 150_000), [true, true, true])
  const comments = listComments(data, slowWake.id)
  assert.deepEqual(new Set(comments.map(({ authorName }) => authorName)), new Set(['Artist', 'Engineer', 'Label', 'Producer']))
  assert.ok(comments.some(({ versionLabel, timestampMs }) => versionLabel === 'B' && timestampMs === 134_400))

  await seedDemo(data, { ownerId: owner.id })
  assert.deepEqual(read().flatMap(project => project.songs).find(({ id }) => id === slowWake.id), slowWake)
  assert.deepEqual(listComments(data, slowWake.id), comments)
})

test('what the comments on Slow Wake describe can be measured in its versions', () => {
  const { song, versions } = PROJECTS[0].tracks[1]
  const render = sectionName => versions.map(({ mix }) => {
    const section = song.sections.find(({ name }) => name === sectionName)
    return splitChannels(mixDown({ ...song, sections: [{ ...section, bars: 1 }] }, mix).buffer.slice())
  })
  const toneDb = ({ left }, hertz) => {
    const part = phase => left.subarray(0, RATE).reduce((sum, sample, frame) => sum + sample * Math.sin(2 * Math.PI * hertz * frame / RATE + phase), 0)
    return 20 * Math.log10(Math.hypot(part(0), part(Math.PI / 2)))
  }
  const widthDb = ({ left, right }) => levelDb(left.map((sample, frame) => sample - right[frame]))
  const KICK_HERTZ = 52
  const LEAD_THIRD_HARMONIC = 3 * 587.33

  const [boomy, tight] = render('first verse').map(sound => toneDb(sound, KICK_HERTZ))
  assert.ok(boomy > tight + 4)
  const [, buried, lifted] = render('bridge').map(sound => toneDb(sound, LEAD_THIRD_HARMONIC))
  assert.ok(lifted > buried + 6)
  const [narrow, , wide] = render('last chorus').map(widthDb)
  assert.ok(wide > narrow + 12)
})
