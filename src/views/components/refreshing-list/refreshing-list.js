import { FlashList } from '@shopify/flash-list'

import { Notice } from '@components/notice'

const idOf = item => item.id
// A row that moves to the top should come into view, not push the list down unseen.
const FOLLOW_THE_TOP = { disabled: true }

function NoRows ({ isListed, empty, refresh: { error, pull } }) {
  if (isListed) return <Notice {...empty} />
  return error ? <Notice kind='error' text={error} action={{ label: 'Try again', onPress: pull }} /> : <Notice kind='loading' />
}

/**
 * A list that a pull refreshes. `data` is missing until it has been fetched or found on the device, and `empty` holds
 * the props of the Notice for a list with no rows.
 * @param {{ refresh: { isPulled: boolean, error?: string, pull: Function } }} props
 */
export function RefreshingList ({ data, empty, refresh, ...props }) {
  const { isPulled, pull } = refresh

  return (
    <FlashList
      data={data}
      keyExtractor={idOf}
      refreshing={isPulled}
      onRefresh={pull}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      ListEmptyComponent={<NoRows isListed={Boolean(data)} empty={empty} refresh={refresh} />}
      {...props}
    />
  )
}
