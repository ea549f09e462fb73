import { memo, useEffect } from 'react'
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Router, useRoutes } from 'react-router-native'

import { CommentsSheet } from '@components/comments-sheet'
import { PlayerBar } from '@components/player-bar'
import { ToastHost } from '@components/toast-host'
import { selectSheetSongId } from '@core/comments'
import { routes } from '@views/routes'

import { useLeaveLostProjects } from './use-leave-lost-projects'
import { useScreenStack } from './use-screen-stack'

/** A covered screen keeps its size, and so its scroll position, but cannot be seen, touched or read out. */
const Screen = memo(function Screen ({ location, isCovered }) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={[styles.screen, isCovered && styles.covered]}>
      {useRoutes(routes, location)}
    </View>
  )
})

/** On Projects, Android's back button and gesture are left to the system. An open sheet takes them itself. */
function useAndroidBack (canGoBack, navigator) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !canGoBack) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      navigator.go(-1)
      return true
    })
    return () => subscription.remove()
  }, [canGoBack, navigator])
}

/** Everything that a signed-in user sees. */
export function Navigator () {
  const { stack, navigator } = useScreenStack()
  const top = stack.at(-1)
  const isSheetOpen = useSelector(state => selectSheetSongId(state) !== null)

  useAndroidBack(stack.length > 1, navigator)
  useLeaveLostProjects(stack, navigator)
  useEffect(() => { Keyboard.dismiss() }, [top])

  return (
    <Router location={top} navigator={navigator}>
      <View style={styles.screens}>
        {stack.map(location => <Screen key={location.key} location={location} isCovered={location !== top} />)}
      </View>
      {top.pathname !== '/player' && <PlayerBar />}
      {!isSheetOpen && <ToastHost />}
      <CommentsSheet />
    </Router>
  )
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  screen: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  covered: { opacity: 0, pointerEvents: 'none', ...Platform.select({ web: { visibility: 'hidden' } }) }
})
