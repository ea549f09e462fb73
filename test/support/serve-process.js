import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { requester } from './backend.js'

const root = path.join(import.meta.dirname, '../..')

/**
 * Runs `mix-review serve`, or another script, as a process on a free loopback port.
 * `printed(pattern)` waits for output, and `ready()` for the address.
 */
export function spawnServer (env, args = ['server/cli.js', 'serve']) {
  const child = spawn(process.execPath, args, { cwd: root, env: { PATH: process.env.PATH, PORT: '0', ...env } })
  const exited = once(child, 'close').then(([code]) => code)
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => { output += text })

  async function printed (pattern) {
    while (!pattern.test(output)) {
      const hasExited = await Promise.race([once(child.stdout, 'data').then(() => false), exited.then(() => true)])
      if (hasExited && !pattern.test(output)) throw new Error(`The server exited:\n${output}`)
    }
    return pattern.exec(output)
  }

  return {
    exited,
    printed,
    output: () => output,

    async ready () {
      const [, url] = await printed(/ready at (\S+)\n/)
      return { url, request: requester(url) }
    },

    stop (signal = 'SIGTERM') {
      child.kill(signal)
      return exited
    }
  }
}
