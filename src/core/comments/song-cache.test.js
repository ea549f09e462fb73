import { until } from '../../../test/support/app'
import { setUpConversation } from '../../../test/support/app-conversation'
import { commentsActions } from './index'

const scene = setUpConversation()

describe('a long conversation', () => {
  const COUNT = 1050

  async function openCached () {
    const comments = scene.backend.addComments(scene.song, scene.artist, COUNT)
    await scene.open()
    await until(() => scene.isStored(`Note ${COUNT}:`))
    return comments
  }

  test('stores little of itself for a keystroke, an arrival and an edit, and opens whole with no network', async () => {
    const [first] = await openCached()
    const { phone, network, dispatch } = await scene.restart()
    const written = jest.spyOn(phone.stored, 'set')
    dispatch(commentsActions.typed({ text: 'Keystroke' }))
    await scene.asArtist.edit(first, 'Edited')
    await scene.asArtist.post(scene.song, 'Arrived')
    await until(() => ['Keystroke', 'Edited', 'Arrived'].every(scene.isStored))
    expect(new Set(written.mock.calls.join().match(/Note \d+/g)).size).toBeLessThan(200)

    network.setConnected(false)
    await scene.restart()
    expect(scene.texts()).toEqual((await scene.saved()).map(({ body }) => body))
  })

  test('is fetched whole if the device has lost a part of it', async () => {
    await openCached()
    const { stored } = scene.app.phone
    stored.delete([...stored.keys()].find(key => stored.get(key).includes('Note 500:')))

    await scene.restart()
    expect(scene.rows()).toHaveLength(COUNT)
  })
})
