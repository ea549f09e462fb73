import { StyleSheet, View } from 'react-native'
import { Text, TextLimit } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, sizes, space, textScale } from '@styles'

const SEMANTICS = {
  tab: { group: 'tablist', state: 'aria-selected' },
  radio: { group: 'radiogroup', state: 'aria-checked' }
}

/** One choice out of a few. Pass `role='radio'` when it picks a setting instead of what is shown. */
export function Tabs ({ label, options, value, onChange, role = 'tab', style }) {
  const { group, state } = SEMANTICS[role]

  return (
    <View role={group} aria-label={label} style={[styles.tabs, style]}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role={role}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.target}
            {...{ [state]: isSelected }}
          >
            <View style={[styles.tab, isSelected && styles.selected]}>
              <TextLimit scale={textScale.bar}>
                <Text variant='label' tone={isSelected ? 'inverse' : 'text'}>{option.label}</Text>
              </TextLimit>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { maxWidth: '100%' },
  tab: { alignItems: 'center', paddingHorizontal: space.md, paddingVertical: 6, borderRadius: sizes.radius },
  selected: { backgroundColor: colors.selected }
})
