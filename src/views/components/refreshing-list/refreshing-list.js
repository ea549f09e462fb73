import { mdiRefresh } from '@mdi/js'
import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { ErrorText } from '@components/error-text'
import { IconButton } from '@components/icon-button'
import { Notice } from '@components/notice'
import { TextLimit } from '@components/text'
import { selectIsOffline } from '@core/backend'
import { selectListStatus } from '@core/lists'
import { hairline, space, textScale } from '@styles'

import { usePull } from './use-list'

const idOf = item => item.id
// A row that moves to the top should come into view, not push the list down unseen.
const FOLLOW_THE_TOP = { disabled: true }

const useAnyStatus = (sources, field) => useSelector(state => sources.map(list => selectListStatus(state, list)[field]).find(Boolean))

const OutOfDate = ({ error, pull }) => (
  <View testID='out-of-date' style={styles.outOfDate}>
    <TextLimit scale={textScale.bar}><ErrorText style={styles.reason}>{`Couldn't refresh. ${error.message}`}</ErrorText></TextLimit>
    <IconButton icon={mdiRefresh} label='Try again' onPress={pull} />
  </View>
)

/**
 * Rows that a pull refreshes. `sources` are the Lists that the screen shows, and `data` is missing until it has been
 * fetched or found on the device. `empty` holds the props of the Notice for no rows, which only the backend can vouch for.
 */
export function RefreshingList ({ sources, data, empty, ...props }) {
  const isLoading = useAnyStatus(sources, 'isLoading')
  const isPulled = useAnyStatus(sources, 'isPulled')
  const error = useAnyStatus(sources, 'error')
  const isOffline = useSelector(selectIsOffline)
  const pull = usePull(sources)

  const failure = error && { kind: 'error', text: error.message, action: { label: 'Try again', onPress: pull } }
  const notice = failure ?? (data && !isLoading ? empty : { kind: 'loading' })

  return (
    <>
      {error && !isOffline && data?.length > 0 && <OutOfDate error={error} pull={pull} />}
      <FlashList
        data={data}
        keyExtractor={idOf}
        refreshing={Boolean(isPulled)}
        onRefresh={pull}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        ListEmptyComponent={<Notice {...notice} />}
        {...props}
      />
    </>
  )
}

const styles = StyleSheet.create({
  outOfDate: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg, ...hairline.below },
  reason: { flex: 1 }
})
