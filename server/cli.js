#!/usr/bin/env node
import { createRequire } from 'node:module'
import { Command, Option } from 'commander'
import { sayError } from './admin/output.js'

const { version } = createRequire(import.meta.url)('../package.json')

// npm runs scripts in the package's folder, but paths were typed for the folder that it was called from.
if (process.env.INIT_CWD && process.env.npm_lifecycle_event === 'admin') process.chdir(process.env.INIT_CWD)

/** An action that loads its module and opens the data only when it is run. */
const admin = (moduleName, functionName) => async (...args) => {
  const [{ withData }, commands] = await Promise.all([import('./admin/with-data.js'), import(`./admin/${moduleName}.js`)])
  await withData(data => commands[functionName](data, ...args))
}

const PASSWORD_HELP = '\nThe password comes from a prompt, or from the first line of standard input when that is not a terminal.'

const program = new Command('mix-review')
  .description('The Mix Review backend and its admin commands. Changes reach connected apps at once.')
  .version(version)
  .showHelpAfterError('(add --help for usage)')
  .addHelpText('after', '\nEvery command works on the data folder that DATA_DIR names. `serve` also reads PORT and HOST.')

program.command('serve')
  .description('serve the backend and the browser preview')
  .action(async () => {
    const [{ serve }, { readSettings }] = await Promise.all([import('./serve.js'), import('./settings.js')])
    await serve(readSettings(process.env))
  })

program.command('import')
  .description('import a folder of mixes as a project, or add what is new in it')
  .argument('<folder>', "its name is the title; it holds a single's versions, or an album's songs as subfolders or numbered files")
  .requiredOption('--owner <email>', "the project's owner")
  .addOption(new Option('--as <type>', 'what the files directly in the folder are, where their names and music should not decide').choices(['album', 'single']))
  .action(admin('import', 'importMixes'))

const user = program.command('user').description('add and list users, and reset passwords')
user.command('add <email>')
  .description('add a user')
  .requiredOption('--name <name>', 'the name shown beside their comments')
  .addHelpText('after', PASSWORD_HELP)
  .action(admin('users', 'add'))
user.command('reset-password <email>')
  .description('set a new password, and sign the user out everywhere')
  .addHelpText('after', PASSWORD_HELP)
  .action(admin('users', 'changePassword'))
user.command('list').description('list users, with their storage').action(admin('users', 'list'))

const project = program.command('project').description('list and delete projects, and show the ids in one')
project.command('list').description('list projects, with their ids').action(admin('projects', 'list'))
project.command('show <project-id>')
  .description("show a project's members, songs and versions, with their ids")
  .action(admin('projects', 'show'))
project.command('delete <project-id>')
  .description('delete a project for good, with its audio, comments and links; it asks first')
  .option('-y, --yes', 'do not ask')
  .action(admin('projects', 'remove'))

const member = program.command('member').description("add and remove a project's collaborators")
member.command('add <project-id> <email>').description('make a user a collaborator').action(admin('projects', 'invite'))
member.command('remove <project-id> <email>').description('take a collaborator off a project').action(admin('projects', 'dismiss'))

program.command('verdict')
  .description("set a version's verdict")
  .argument('<version-id>', 'from `project show`')
  .argument('<verdict>', 'open, approved or changes_requested')
  .action(admin('versions', 'judge'))

program.command('version').description('delete versions')
  .command('delete <version-id>')
  .description("delete a version's audio for good; its comments stay")
  .action(admin('versions', 'remove'))

const comment = program.command('comment').description('list and delete comments')
comment.command('list <song-id>').description("list a song's comments, with their ids").action(admin('comments', 'list'))
comment.command('delete <comment-id>').description("erase a comment's text; its replies stay").action(admin('comments', 'remove'))

program.command('storage').description('set storage limits')
  .command('limit')
  .description("set how much a user's own projects may hold")
  .argument('<email>')
  .argument('<size>', 'bytes, or a number with kB, MB, GB or TB, such as 50GB')
  .action(admin('users', 'limitStorage'))

try {
  await program.parseAsync()
} catch (error) {
  sayError(error)
  process.exitCode = 1
}
