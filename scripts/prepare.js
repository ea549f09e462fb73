// npm runs this after installing in a checkout, before packing, and when the package is installed from git.
import fs from 'node:fs'

import { ensurePreview, patchPackages } from './setup/project.js'
import { stop, tool } from './setup/run.js'

if (!fs.existsSync(...tool('webpack'))) {
  stop('Building Mix Review takes its development dependencies, which npm leaves out of a global install from git or ' +
    'from a folder. Run `npm pack <git URL>`, then `npm install --global` on the file that it makes.')
}

patchPackages()
ensurePreview()
