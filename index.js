import './src/index.native'
