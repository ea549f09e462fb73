import { until } from '../../../test/support/app'
import { PATCH, POST, setUpConversation } from '../../../test/support/app-conversation'
import { commentsActions } from './index'

const scene = setUpConversation()

describe.each([
  ['comment', POST, () => scene.write('Rude')],
  ['edit', PATCH, () => scene.edit(scene.rows()[0], 'Rude')]
])('a discarded %s', (_, route, send) => {
  const savedTexts = async () => (await scene.saved()).map(({ body }) => body)
  const discard = () => scene.app.dispatch(commentsActions.discarded(scene.rows().find(row => row.delivery)))

  beforeEach(async () => {
    await scene.asEngineer.post(scene.song, 'Vocal up')
    await scene.open()
    await until(() => scene.isStored('Vocal up'))
  })

  test('is never published, though its request was held and arrives afterwards', async () => {
    scene.app.network.intercept(route, () => new Promise(() => {}))
    send()
    const held = await until(() => scene.app.network.requests.find(request => route.test(request.route)))
    discard()
    await scene.untilSent()

    expect((await scene.backend.request(scene.engineer, ...held.route.split(' '), held.body)).status).toBe(409)
    expect(await scene.saved()).toMatchObject([{ body: 'Vocal up', revision: 1 }])
  })

  test('that had arrived unknown to the phone is taken back, after a restart too', async () => {
    const { network } = scene.app
    network.sockets.forEach(socket => socket.pause())
    network.intercept(route, deliver => new Promise(() => deliver().catch(() => {})))
    send()
    await until(async () => (await savedTexts()).includes('Rude'))
    network.setConnected(false)
    discard()
    await until(() => scene.isStored('withdrawal'))

    await scene.restart()
    network.setConnected(true)
    await scene.untilSent()
    expect([await savedTexts(), scene.texts()].map(texts => texts.filter(Boolean))).toEqual([['Vocal up'], ['Vocal up']])
  })

  test('that never left the phone sends nothing', () => {
    scene.app.network.setConnected(false)
    send()
    discard()
    expect([scene.texts(), scene.app.select(state => state.comments.outbox)]).toEqual([['Vocal up'], []])
  })
})
