import path from 'node:path'
import HtmlWebpackPlugin from 'html-webpack-plugin'
import TerserPlugin from 'terser-webpack-plugin'
import webpack from 'webpack'

const root = path.resolve(import.meta.dirname, '..')
const untranspiled = ['src', 'rules', 'node_modules/react-native-modal', 'node_modules/react-native-animatable']

export default (env, { mode = 'production' }) => ({
  mode,
  context: root,
  entry: './src/index.web.js',
  devtool: false,
  performance: false,
  stats: 'errors-warnings',
  output: {
    path: path.join(root, 'dist/preview'),
    filename: 'assets/preview.[contenthash].js',
    clean: true
  },
  resolve: {
    extensions: ['.web.js', '.js', '.json'],
    alias: {
      'react-native$': 'react-native-web',
      '@react-native/assets-registry/registry': false
    }
  },
  module: {
    rules: [
      { test: /\.js$/, resolve: { fullySpecified: false } },
      {
        test: /\.js$/,
        include: untranspiled.map(folder => path.join(root, folder)),
        // The package is "type": "module", whose strict interop would differ from Metro's.
        type: 'javascript/auto',
        loader: 'babel-loader',
        options: { cwd: root, envName: mode, cacheDirectory: true }
      }
    ]
  },
  // webpack's default minifier breaks react-router.
  optimization: { minimizer: [new TerserPlugin()] },
  plugins: [
    new webpack.DefinePlugin({ __DEV__: mode === 'development' }),
    new webpack.NormalModuleReplacementPlugin(/exports\/BackHandler$/, path.join(root, 'configs/back-handler.js')),
    new HtmlWebpackPlugin({ template: 'src/index.html' })
  ]
})
