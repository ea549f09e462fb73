import { beginDemo, finishDemo, needsDemo } from './accounts/demo-account.js'
import { buildApp } from './app.js'
import { closeData, openData } from './database/index.js'
import { lockForServing } from './database/serving-lock.js'
import { seedDemo } from './demo/index.js'
import { checkAddress, listenUntilStopped } from './http/listen.js'

async function makeDemo (data) {
  console.log('The data folder is empty. Making the demo projects, which happens only once…')
  const account = await beginDemo(data)
  await seedDemo(data, { ownerId: account.id })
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
  const data = openData(settings)
  const unlock = lockForServing(data)
  const demo = needsDemo(data) ? await makeDemo(data) : null

  const url = await listenUntilStopped(buildApp({ data, settings }), () => {
    closeData(data)
    unlock()
  })
  console.log(greeting({ url, dataDir: data.dataDir, demo }))
  if (demo) finishDemo(data)
}
