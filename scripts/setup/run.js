// Set-up runs before any package is installed, so this folder uses Node's own modules only.
import { spawnSync } from 'node:child_process'
import path from 'node:path'

export const ROOT = path.resolve(import.meta.dirname, '../..')

/** Standard output is left to the command that set-up comes before: `npm pack` prints its result there. */
export const say = text => console.error(text)

export function stop (text) {
  say(text)
  process.exit(1)
}

export const succeeds = (program, ...args) => spawnSync(program, args, { stdio: 'ignore' }).status === 0

export const outputOf = (program, ...args) => spawnSync(program, args, { encoding: 'utf8' }).stdout ?? ''

/** Runs a program in the project's folder, and says whether it succeeded. */
export function run ([program, ...args], options) {
  return spawnSync(program, args, { cwd: ROOT, stdio: ['inherit', process.stderr, 'inherit'], ...options }).status === 0
}

export function mustRun (command, options) {
  if (!run(command, options)) stop(`\`${command.join(' ')}\` failed.`)
}

/** The command line of a program in node_modules. */
export const tool = (name, ...args) => [path.join(ROOT, 'node_modules/.bin', name), ...args]
