import { render, screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'

import { Menu } from './menu'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

test('opening a menu puts the keyboard away', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  render(<Menu visible={false} title='Your comment' choices={[]} />)
  expect(dismiss).not.toHaveBeenCalled()

  screen.rerender(<Menu visible title='Your comment' choices={[]} />)

  expect(dismiss).toHaveBeenCalledTimes(1)
})
