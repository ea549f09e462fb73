import { mdiLinkVariant, mdiLinkVariantOff } from '@mdi/js'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { Badge } from '@components/badge'
import { Icon } from '@components/icon'
import { useNow } from '@components/now'
import { Row } from '@components/row'
import { Text } from '@components/text'
import { selectSong } from '@core/projects'
import { linkState } from '@rules/link'
import { colors, space } from '@styles'

import { describeExpiry, describePermissions, describeScope, describeViews } from './describe-link'

const ENDINGS = { revoked: 'Revoked', expired: 'Expired' }

/** All that there is to know about a link, greyed out once it has ended. */
export function LinkRow ({ link, ...props }) {
  const song = useSelector(state => selectSong(state, link.songId))
  useNow(link.expiresAt)
  const ending = ENDINGS[linkState(link)]
  const tags = [...describePermissions(link), link.hasPassword && 'Password'].filter(Boolean)

  return (
    <Row
      title={link.label}
      subtitle={`${describeScope(link, song)} · ${describeExpiry(link)}`}
      muted={Boolean(ending)}
      leading={<Icon path={ending ? mdiLinkVariantOff : mdiLinkVariant} tone={ending ? 'outline' : 'graphic'} />}
      style={[styles.row, Boolean(ending) && styles.ended]}
      {...props}
    >
      {ending && <Text variant='tag' tone='secondary'>{ending}</Text>}
      {tags.map(tag => <Badge key={tag} label={tag} />)}
      <Text variant='caption' tone='secondary' style={styles.views}>{describeViews(link)}</Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  ended: { backgroundColor: colors.header },
  views: { width: '100%' }
})
