import { clearNotice, showRefusal, showStatus } from './notices.js'
import { ask, post } from './requests.js'
import { holdStamp, stampLastPlayed } from './stamps.js'

export function shareName (typed) {
  for (const field of document.getElementsByName('name')) {
    if (field !== typed) field.value = typed.value
  }
}

/** Swaps the part of the page around `anchor` for the same part of an answer, and gives that. An answer without it is a refusal. */
function showAnswer (anchor, answer, retry) {
  const part = anchor.closest('[data-part]')
  const fresh = answer.page?.getElementById(part.id)
  if (fresh) {
    part.replaceWith(fresh)
    const focus = fresh.querySelector('[aria-invalid]') ?? fresh
    focus.focus({ preventScroll: focus === fresh })
  } else {
    showRefusal(anchor, answer, retry)
  }
  return fresh
}

export async function sendInPlace (form) {
  clearNotice(form)
  // A second try must have the same stamp to count as the same comment.
  holdStamp(form)
  const answer = await post(form)
  const next = showAnswer(form, answer, () => sendInPlace(form))?.querySelector('form')
  shareName(form.elements.name)
  if (!next) return
  if (!answer.isOk) return holdStamp(next)

  stampLastPlayed(next.closest('.song'))
  showStatus(next, 'Your comment was sent.')
  next.addEventListener('input', () => clearNotice(next), { once: true })
}

export async function turnPage (link) {
  const anchor = link.parentElement
  showStatus(anchor, 'Loading…')
  const answer = await ask(link.href)
  if (anchor.isConnected) showAnswer(anchor, answer, () => turnPage(link))?.scrollIntoView()
}
