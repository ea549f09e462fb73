/** Stands in for react-native-web's BackHandler, which logs an error each time react-native-modal subscribes. */
export default {
  addEventListener: () => ({ remove () {} })
}
