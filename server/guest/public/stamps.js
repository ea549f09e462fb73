// A comment form's version follows the one last played, until it is held: by a choice, or by a time read in that version.
import { clearNotice, showProblem } from './notices.js'

const SECONDS_PER_MINUTE = 60

const lastPlayed = new WeakMap()
const held = new WeakSet()

const lastPlayedNear = element => lastPlayed.get(element.closest('.song'))

export const holdStamp = form => held.add(form)

export function stampLastPlayed (song) {
  const choice = song.querySelector('[name=versionId]')
  if (choice && lastPlayed.has(song) && !held.has(choice.form)) choice.value = lastPlayed.get(song).dataset.version
}

export function followPlayer (player) {
  const song = player.closest('.song')
  lastPlayed.set(song, player)
  stampLastPlayed(song)
}

export function holdTypedStamp ({ form, name, value }) {
  if (value === '') held.delete(form)
  else if (name === 'versionId' || lastPlayedNear(form)) holdStamp(form)
}

export function stampNow ({ form, parentElement: fields }) {
  const player = lastPlayedNear(form)
  if (!player) return showProblem(fields, 'Play a version of this song first.')

  clearNotice(fields)
  holdStamp(form)
  const seconds = Math.floor(player.currentTime)
  form.elements.versionId.value = player.dataset.version
  form.elements.time.value = `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${String(seconds % SECONDS_PER_MINUTE).padStart(2, '0')}`
}
