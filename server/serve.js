import { beginDemo, finishDemo, needsDemo } from './accounts/demo-account.js'
import { buildApp } from './app.js'
import { closeStore, openStore } from './database/index.js'
import { lockForServing } from './database/serving-lock.js'
import { seedDemo } from './demo/index.js'
import { checkAddress, listenUntilStopped } from './http/listen.js'

async function makeDemo (store) {
  console.log('The data folder is empty. Making the demo projects, which happens only once…')
  const account = await beginDemo(store)
  await seedDemo(store, { ownerId: account.id })
  return account
}

function greeting ({ url, dataDir, demo }) {
  const lines = [`Mix Review is ready at ${url}`, `Data folder: ${dataDir}`]
  if (demo) lines.push('', 'Demo account, shown only this once:', `  Email: ${demo.email}`, `  Password: ${demo.password}`)
  return lines.join('\n')
}

/** Runs the backend and the preview until the process is told to stop. */
export async function serve (settings) {
  await checkAddress(settings)
  const store = openStore(settings)
  const unlock = lockForServing(store)
  const demo = needsDemo(store) ? await makeDemo(store) : null

  const url = await listenUntilStopped(buildApp({ store, settings }), () => {
    closeStore(store)
    unlock()
  })
  console.log(greeting({ url, dataDir: store.dataDir, demo }))
  if (demo) finishDemo(store)
}
