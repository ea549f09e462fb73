import { CLOSE } from '../../rules/socket.js'
import { isSignedIn } from '../accounts/sign-ins.js'
import { isMember } from '../catalog/access.js'

/** The sockets that have been let in, and who is behind each. One without a project is an account's. */
export class Audience {
  #data
  #limits
  /** @type {Map<WebSocket, { projectId: string | null, userId: string, signInId: string }>} */
  #listeners = new Map()

  constructor (data, limits) {
    this.#data = data
    this.#limits = limits
  }

  /** Lets a socket in, or closes it with the reason. Returns whether it is in. */
  admit (socket, listener) {
    this.remove(socket)
    if (this.#socketsOf(listener.userId).length >= this.#limits.socketsPerUser) {
      socket.close(CLOSE.tooMany, 'Too many open sockets.')
      return false
    }
    this.#listeners.set(socket, listener)
    return this.#check(socket)
  }

  remove (socket) {
    this.#listeners.delete(socket)
  }

  /** Closes those of a user's sockets whose sign-in or membership has ended. */
  recheck (userId) {
    this.#socketsOf(userId).forEach(socket => this.#check(socket))
  }

  tellProject (projectId, event) {
    this.#tell(listener => listener.projectId === projectId, event)
  }

  tellAccounts (userIds, event) {
    this.#tell(listener => !listener.projectId && userIds.includes(listener.userId), event)
  }

  #tell (isMeant, event) {
    const message = Buffer.from(JSON.stringify(event))
    for (const [socket, listener] of this.#listeners) {
      if (!isMeant(listener)) continue
      // A client that has stopped reading catches up through `since` when it connects again.
      if (socket.bufferedAmount > this.#limits.unsentBytes) socket.terminate()
      else socket.send(message, { binary: false })
    }
  }

  #socketsOf (userId) {
    return [...this.#listeners.keys()].filter(socket => this.#listeners.get(socket).userId === userId)
  }

  #check (socket) {
    const { projectId, userId, signInId } = this.#listeners.get(socket)
    if (!isSignedIn(this.#data, signInId)) return this.#dismiss(socket, CLOSE.notSignedIn, 'The sign-in has ended.')
    if (projectId && !isMember(this.#data, userId, projectId)) return this.#dismiss(socket, CLOSE.notAMember, 'Not a member of this project.')
    return true
  }

  #dismiss (socket, code, reason) {
    this.remove(socket)
    socket.close(code, reason)
    return false
  }
}
