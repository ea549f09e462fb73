// React Native's networking. Node makes the request; the answer goes through React Native's own Response, Blob and
// FileReader, on modules written after BlobModule.kt and FileReaderModule.kt.

import { randomUUID } from 'node:crypto'

const nodeFetch = global.fetch

/** `phone.blobs` is the native side's store: `{ type, bytes }` by id. */
export const createBlobModules = ({ blobs }) => ({
  BlobModule: {
    getConstants: () => ({}),
    createFromParts () {},
    release: blobId => blobs.delete(blobId)
  },
  FileReaderModule: {
    readAsText: async ({ blobId }) => blobs.get(blobId).bytes.toString(),
    readAsDataURL: async ({ blobId, type }) => `data:${type};base64,${blobs.get(blobId).bytes.toString('base64')}`
  }
})

/** `whenTimersRun` waits for as long as the phone holds timers back: React Native's fetch answers from one. */
export async function installNetwork (backend, phone, whenTimersRun) {
  jest.doMock('../../../app.json', () => ({ ...jest.requireActual('../../../app.json'), backendUrl: { debug: backend.url } }))
  // React Native brings its own, which do less than Node's.
  const { URL, URLSearchParams } = require('react-native/Libraries/Blob/URL')
  const [Blob, BlobManager, FileReader] = ['Blob', 'BlobManager', 'FileReader'].map(name => require(`react-native/Libraries/Blob/${name}`).default)
  Object.assign(global, { URL, URLSearchParams, Blob, FileReader })
  const { Response } = require('whatwg-fetch')

  async function exchange (url, init) {
    phone.requests.push(url)
    if (phone.isInTunnel) throw new TypeError('Network request failed')
    const answer = await nodeFetch(url, init)
    const [blobId, type, bytes] = [randomUUID(), answer.headers.get('Content-Type') ?? '', Buffer.from(await answer.arrayBuffer())]
    phone.blobs.set(blobId, { type, bytes })
    const body = BlobManager.createFromOptions({ blobId, type, offset: 0, size: bytes.length })
    return new Response(body, { status: answer.status, headers: [...answer.headers] })
  }

  global.fetch = (url, init) => exchange(url, init).finally(whenTimersRun)
  global.WebSocket = (await global.importNative('ws')).WebSocket
}
