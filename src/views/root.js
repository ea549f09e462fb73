import { ErrorBoundary } from 'react-error-boundary'
import { KeyboardAvoidingView, Platform, StatusBar, StyleSheet } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { Provider, useSelector } from 'react-redux'

import { Notice } from '@components/notice'
import { selectAccountStatus } from '@core/account'
import { SignInPage } from '@pages/sign-in'
import { colors } from '@styles'

import { Navigator } from './navigation'

// Android draws edge to edge and no longer shrinks the window for the keyboard. On iOS each page's scroll view does it.
const KEYBOARD_BEHAVIOR = Platform.select({ android: 'padding' })

function Content () {
  const status = useSelector(selectAccountStatus)
  if (status === 'starting') return <Notice kind='loading' />
  if (status === 'signedIn') return <Navigator />
  return <SafeAreaView edges={['bottom']} style={styles.root}><SignInPage /></SafeAreaView>
}

/** Only the screens start again: the store, and with it playback and unsent comments, carry on. */
function Broken ({ resetErrorBoundary }) {
  return (
    <Notice
      kind='error'
      text="This screen couldn't be shown. Your comments and drafts are safe."
      action={{ label: 'Back to Projects', onPress: () => resetErrorBoundary() }}
    />
  )
}

export function Root ({ store }) {
  return (
    <Provider store={store}>
      <SafeAreaProvider style={styles.root}>
        <StatusBar barStyle='dark-content' />
        <SafeAreaView edges={['left', 'right']} style={styles.root}>
          <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.root}>
            <ErrorBoundary FallbackComponent={Broken}>
              <Content />
            </ErrorBoundary>
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Provider>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page }
})
