// A notice stands below the player, form or control that it is about: its anchor.
import { post } from './requests.js'

function create (tag, className, ...content) {
  const element = Object.assign(document.createElement(tag), { className })
  element.append(...content)
  return element
}

function sentence (className, role, text) {
  const element = create('p', className, text)
  element.setAttribute('role', role)
  return element
}

export function clearNotice (anchor) {
  if (anchor.nextElementSibling?.matches('.notice')) anchor.nextElementSibling.remove()
}

function showNotice (anchor, ...content) {
  clearNotice(anchor)
  anchor.after(create('div', 'notice', ...content))
  anchor.nextElementSibling.scrollIntoView({ block: 'nearest' })
}

export const showStatus = (anchor, text) => showNotice(anchor, sentence('status', 'status', text))

export const showProblem = (anchor, text, ...controls) => showNotice(anchor, sentence('error', 'alert', text), ...controls)

export const retryButton = retry => Object.assign(create('button', 'action', 'Retry'), { onclick: retry })

const gateIn = answer => answer.page?.getElementById('gate')

/** Says why an answer was a refusal. If it asks for the link's password, that is asked here, and `retry` follows. */
export function showRefusal (anchor, refusal, retry, ...controls) {
  const gate = gateIn(refusal)
  if (!gate) return showProblem(anchor, refusal.problem, ...controls)

  document.getElementById('gate')?.remove()
  showNotice(anchor, gate, ...controls)
  gate.elements.password.focus()
  gate.addEventListener('submit', async event => {
    event.preventDefault()
    // Following the redirect would count as opening the link again.
    const answer = await post(gate, { redirect: 'manual' })
    if (answer.isOk) retry()
    else if (gateIn(answer)) showRefusal(anchor, answer, retry, ...controls)
    else showProblem(gate, answer.problem)
  })
}
