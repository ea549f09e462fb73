// react-native-modal still calls InteractionManager, and React Native says so once in every test that opens a modal.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const { default: warnOnce } = jest.requireActual('react-native/Libraries/Utilities/warnOnce')
  return { __esModule: true, default: (key, message) => key !== 'interaction-manager-deprecated' && warnOnce(key, message) }
})
