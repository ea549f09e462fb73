import { render, screen } from '@testing-library/react-native'

import { Text, TextLimit } from './text'

test('text grows freely on a phone, except within a limit, of which the tightest holds', () => {
  render(
    <>
      <Text>free</Text>
      <TextLimit scale={1.25}>
        <TextLimit scale={1.5}><Text>limited</Text></TextLimit>
      </TextLimit>
    </>
  )

  expect(['free', 'limited'].map(text => screen.getByText(text).props.maxFontSizeMultiplier)).toEqual([undefined, 1.25])
})
