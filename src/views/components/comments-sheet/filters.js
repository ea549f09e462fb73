import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Tabs } from '@components/tabs'
import { commentsActions, selectNewCount } from '@core/comments'
import { hairline, space } from '@styles'

export function Filters ({ songId, filter, versionLabel }) {
  const dispatch = useDispatch()
  const newCount = useSelector(state => selectNewCount(state, songId))
  const options = [
    { value: 'all', label: 'All', testID: 'filter-all' },
    versionLabel && { value: 'version', label: `Version ${versionLabel}`, testID: 'filter-version' },
    { value: 'new', label: newCount > 0 ? `New ${newCount}` : 'New', testID: 'filter-new' }
  ]

  return (
    <Tabs
      label='Comments to show'
      options={options.filter(Boolean)}
      value={filter}
      onChange={value => dispatch(commentsActions.filterChosen({ filter: value }))}
      style={styles.filters}
    />
  )
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, ...hairline.below }
})
