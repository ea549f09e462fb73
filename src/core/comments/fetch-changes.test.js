import { until } from '../../../test/support/app'
import { setUpConversation } from '../../../test/support/app-conversation'
import { backUpConversations } from '../../../test/support/conversation'
import { commentsActions, selectDraft } from './index'

const scene = setUpConversation()

describe('after a backup is restored', () => {
  /** The backend is away while that happens, and the user goes on writing. */
  async function restoreDuring (restore, write = () => {}) {
    scene.app.network.setConnected(false)
    write()
    restore()
    scene.app.network.setConnected(true)
    await scene.untilCurrent()
  }

  test("the app has the backend's texts and comments, in its cache too, and follows later edits", async () => {
    const comment = await scene.asArtist.post(scene.song, 'Original')
    const restore = backUpConversations(scene.backend)
    const app = await scene.open()
    for (const text of ['Lost edit 1', 'Lost edit 2']) await scene.asArtist.edit(comment, text)
    await scene.asArtist.post(scene.song, 'Lost comment')
    await until(() => scene.isStored('Lost comment'))
    app.dispatch(commentsActions.sheetClosed())
    await scene.untilSent()

    await restoreDuring(restore)
    expect(scene.rows()).toMatchObject([{ body: 'Original', isNew: false }])
    await scene.asArtist.edit(comment, 'Edited again')
    await scene.untilRow(row => row.body === 'Edited again')
    await until(() => !scene.isStored('Lost'))
    await scene.untilSent()
    expect((await scene.backend.request(scene.engineer, 'GET', `/projects/${scene.project.id}`)).body.newCommentCount).toBe(0)
  })

  test('unsent edits of, and replies to, a comment that is gone are kept, and can be posted anew', async () => {
    const restore = backUpConversations(scene.backend)
    await scene.asEngineer.post(scene.song, 'Lost', { on: 'A', timestampMs: 5000 })
    const { dispatch, select } = await scene.open()
    const [comment] = scene.rows()

    await restoreDuring(restore, () => {
      scene.edit(comment, 'Edit')
      dispatch(commentsActions.replyStarted({ comment }))
      scene.write('Reply')
      dispatch(commentsActions.replyStarted({ comment }))
      dispatch(commentsActions.typed({ text: 'Half a reply' }))
    })
    expect(scene.rows()).toMatchObject(['Edit', 'Reply'].map(body => ({ body, delivery: 'failed', refusal: expect.stringContaining('is gone') })))
    expect(select(selectDraft, scene.song.id)).toMatchObject({ body: 'Half a reply', replyTo: null })

    scene.rows().forEach(row => dispatch(commentsActions.retried(row)))
    await scene.untilSent()
    expect(await scene.saved()).toMatchObject([{ body: 'Edit', versionLabel: 'A', timestampMs: 5000 }, { body: 'Reply', parentId: null }])
  })
})

test('a backend that has no checksums is caught up with by its whole list', async () => {
  await scene.asArtist.post(scene.song, 'Before')
  const { network } = await scene.open()
  network.intercept(/comment-checksum/, () => Response.json({ message: 'There is no such route.' }, { status: 404 }))
  network.setConnected(false)
  await scene.asArtist.post(scene.song, 'During')
  network.setConnected(true)

  await scene.untilRow(row => row.body === 'During')
  expect(network.count(/comment-checksum/)).toBeGreaterThan(0)
})
