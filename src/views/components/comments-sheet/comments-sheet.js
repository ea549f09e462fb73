import { useState } from 'react'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import Modal from 'react-native-modal'
import { useDispatch, useSelector } from 'react-redux'
import { commentsActions, selectMenuComment, selectSheetSongId } from '@core/comments'
import { CommentMenu } from './comment-menu'
import { SheetContent } from './sheet-content'

const SLIDE_MS = 200

/** Mounted once. It opens from state, and stays with the song it was opened for. */
export function CommentsSheet () {
  const dispatch = useDispatch()
  const openSongId = useSelector(selectSheetSongId)
  const hasMenu = useSelector(state => Boolean(selectMenuComment(state)))
  // The song is still shown while the sheet slides away.
  const [songId, setSongId] = useState(openSongId)
  if (openSongId && openSongId !== songId) setSongId(openSongId)
  if (!songId) return null

  function close () {
    Keyboard.dismiss()
    dispatch(commentsActions.sheetClosed())
  }

  return (
    <Modal
      isVisible={openSongId !== null}
      aria-label='Comments'
      hasBackdrop={false}
      animationInTiming={SLIDE_MS}
      animationOutTiming={SLIDE_MS}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      navigationBarTranslucent
      onBackButtonPress={hasMenu ? () => dispatch(commentsActions.menuClosed()) : close}
      style={styles.modal}
    >
      <SheetContent key={songId} songId={songId} isCovered={hasMenu} onClose={close} />
      <CommentMenu />
    </Modal>
  )
}

const styles = StyleSheet.create({
  modal: { margin: 0 }
})
