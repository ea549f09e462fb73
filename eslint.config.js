import importX from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard'

// neostandard parses JSX only in .jsx files.
const standard = neostandard({ ignores: resolveIgnoresFromGitignore() }).map(block =>
  block.name?.includes('jsx') ? { ...block, files: ['**/*.js'], ignores: [] } : block)

const views = ['@views', '@pages', '@layouts', '@components', '@styles', '**/views']
const forbid = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: { 'no-restricted-imports': ['error', { patterns }] }
})
const noViews = { group: views, message: 'Core never imports views.' }

export default [
  ...standard,
  {
    plugins: { 'import-x': importX },
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import-x/resolver': { 'babel-module': { extensions: ['.js', '.native.js', '.web.js'] } },
      'import-x/ignore': ['node_modules']
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }], 'import-x/named': 'error' }
  },
  {
    files: ['src/**/*.js'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: { __DEV__: 'readonly' } },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  {
    files: ['**/*.web.js', 'test/{acceptance,browser,support}/**', 'bench/**', 'server/**/public/**'],
    languageOptions: { globals: globals.browser }
  },
  {
    files: ['src/**/*.test.js', 'test/{app,phone,support}/**'],
    languageOptions: { globals: globals.jest }
  },
  forbid(['src/core/**'], noViews),
  forbid(['src/core/backend/**'], noViews, { group: ['@core', '../*'], message: 'The backend client imports no domain.' }),
  forbid(['src/core/shared-clock/**'], noViews, { regex: '^(@core|react|redux|@reduxjs|\\.\\./(?!.*/rules/))', message: 'The shared clock knows no domain, no Redux and no React.' }),
  forbid(['src/views/**'], { group: ['@core/*/*', '@core/shared-clock'], message: 'Views talk to core through domain indexes.' }),
  forbid(['server/**', 'rules/**'], { group: ['**/src', '@core', ...views], message: 'The backend and the shared rules never import the app.' })
]
