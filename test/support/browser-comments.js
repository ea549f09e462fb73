import { after, before } from 'node:test'

import { startBackend } from './backend.js'
import { actAs } from './conversation.js'

/** A backend for the tests of one file, with an `engineer` at the phone and an `artist` on the website. */
export function withStudio () {
  const studio = {}
  before(async () => {
    studio.backend = await startBackend()
    studio.engineer = await studio.backend.addUser()
    studio.artist = await studio.backend.addUser({ name: 'Artist' })
    studio.asEngineer = actAs(studio.backend, studio.engineer)
    studio.asArtist = actAs(studio.backend, studio.artist)
  })
  after(() => studio.backend.stop())
  return studio
}

/** Opens the sheet from the Player, and waits until it has slid all the way up. */
export async function openComments (page) {
  await page.getByTestId('open-comments').tap()
  await page.waitForFunction(() => document.querySelector('[data-testid=comments-sheet]')?.getBoundingClientRect().top === 0)
}

export async function writeComment (page, text) {
  await page.getByTestId('comment-input').fill(text)
  await page.getByTestId('comment-send').tap()
}

/** Holds the mouse button on a comment until its menu opens. */
export async function longPress (page, comment) {
  await page.getByTestId(`body-${comment.id}`).hover()
  await page.mouse.down()
  await page.getByTestId('menu-cancel').waitFor()
  await page.mouse.up()
}
