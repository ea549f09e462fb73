import { mustRun, say, tool } from './run.js'
import { stamp } from './stamp.js'

const packagesStamp = () => stamp('node_modules/.mix-review-stamp', ['package-lock.json', 'patches'])

const previewStamp = () =>
  stamp('dist/preview/.stamp', ['package-lock.json', 'babel.config.cjs', 'configs', 'rules', 'src'])

export const hasPackages = () => packagesStamp().isCurrent()

/** npm runs scripts/prepare.js at the end, which patches the packages. */
export function installPackages () {
  say('Installing the npm packages. This takes a few minutes, once.')
  mustRun(['npm', 'ci', '--include=dev'])
}

export function patchPackages () {
  mustRun(tool('patch-package', '--error-on-fail'))
  packagesStamp().write()
}

export function ensurePreview () {
  const built = previewStamp()
  if (built.isCurrent()) return

  say('Building the browser preview.')
  mustRun(tool('webpack', '--config', 'configs/webpack.config.js'))
  built.write()
}
