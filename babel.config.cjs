const path = require('node:path')

const alias = Object.fromEntries(Object.entries({
  '@core': 'src/core',
  '@views': 'src/views',
  '@pages': 'src/views/pages',
  '@layouts': 'src/views/layouts',
  '@components': 'src/views/components',
  '@styles': 'src/styles',
  '@rules': 'rules'
}).map(([name, folder]) => [name, path.join(__dirname, folder)]))

module.exports = api => {
  const forBrowser = api.caller(caller => caller?.name === 'babel-loader')

  return {
    presets: [['module:@react-native/babel-preset', { disableImportExportTransform: forBrowser }]],
    plugins: [
      ['module-resolver', { alias }],
      './configs/inline-icons.cjs',
      '@babel/plugin-transform-export-namespace-from'
    ]
  }
}
