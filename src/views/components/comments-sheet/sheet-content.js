import { mdiClose } from '@mdi/js'
import { useState } from 'react'
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Header } from '@components/header'
import { IconButton } from '@components/icon-button'
import { TextLimit } from '@components/text'
import { ToastHost } from '@components/toast-host'
import { selectIsOffline } from '@core/backend'
import { selectHasList, selectSheet, selectThreads } from '@core/comments'
import { selectPlayback } from '@core/playback'
import { selectSong } from '@core/projects'
import { counted } from '@rules/words'
import { colors, sizes, textScale } from '@styles'
import { CommentList } from './comment-list'
import { Composer } from './composer'
import { Filters } from './filters'
import { Transport } from './transport'

/** The audible version of the song, or the last one heard once the player has moved on. */
function useHeardVersion (songId) {
  const audible = useSelector(state =>
    selectSong(state, songId)?.versions.find(version => version.id === selectPlayback(state).versionId))
  const [heard, setHeard] = useState(audible)
  if (audible && audible !== heard) setHeard(audible)
  return heard
}

function useSubtitle (songId) {
  const title = useSelector(state => selectSong(state, songId)?.title)
  const count = useSelector(state => selectHasList(state, songId) ? selectThreads(state, songId).length : null)
  const isOffline = useSelector(selectIsOffline)
  const threads = count !== null && counted(count, 'thread')
  return [isOffline && 'Offline', title, threads].filter(Boolean).join(' · ')
}

export function SheetContent ({ songId, isCovered, onClose }) {
  const filter = useSelector(state => selectSheet(state).filter)
  const version = useHeardVersion(songId)
  const versionId = filter === 'version' ? version?.id : null

  return (
    // Android draws edge to edge, so its window no more shrinks for the keyboard than iOS's does.
    <KeyboardAvoidingView
      behavior='padding'
      testID='comments-sheet'
      aria-hidden={isCovered}
      inert={isCovered}
      onAccessibilityEscape={onClose}
      style={styles.sheet}
    >
      <View style={styles.reading}>
        <Header
          title='Comments'
          subtitle={useSubtitle(songId)}
          actions={<IconButton icon={mdiClose} label='Close comments' testID='close-comments' onPress={onClose} />}
        />
        <TextLimit scale={textScale.control}>
          <Transport songId={songId} />
          <Filters songId={songId} filter={filter} versionLabel={version?.label} />
        </TextLimit>
        <CommentList key={`${filter} ${versionId}`} songId={songId} filter={filter} versionId={versionId} />
        <ToastHost />
      </View>
      <Composer songId={songId} />
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    backgroundColor: colors.page,
    ...Platform.select({ web: { alignSelf: 'center', width: '100%', maxWidth: sizes.column } })
  },
  // On a small screen with the keyboard up, this part gives way and the input stays.
  reading: { flex: 1, overflow: 'hidden' }
})
