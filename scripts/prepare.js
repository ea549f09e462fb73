// npm runs this after installing in a checkout, before packing, and when the package is installed from git.
import { ensurePreview, patchPackages } from './setup/project.js'

patchPackages()
ensurePreview()
