import { fireEvent, render, screen } from '@testing-library/react-native'
import { View } from 'react-native'
import { Button } from '@components/button'

let now = 0

/** Shows buttons given as `{ key: props }`, then taps as a phone reports it. */
function show (first) {
  const pressed = []
  const draw = buttons => <View>{Object.entries(buttons).map(([key, props]) => <Button key={key} onPress={() => pressed.push(props.label)} {...props} />)}</View>
  render(draw(first))

  function tap (label, { afterMs = 1000, pageX = 100 } = {}) {
    now += afterMs
    const event = { nativeEvent: { pageX, pageY: 100, timestamp: now } }
    for (const name of ['pressIn', 'pressOut', 'press']) fireEvent(screen.getByText(label), name, event)
  }

  return { pressed, tap, become: buttons => screen.rerender(draw(buttons)) }
}

const [save, send] = [{ label: 'Save' }, { label: 'Send' }]

describe.each([
  ['meant something else', { one: save }, { one: send }],
  ['was absent', { one: save }, { one: save, two: send }],
  ['was absent, and acts on touch-down', { one: save }, { one: save, two: { ...send, instant: true } }],
  ['was covered', { one: save, two: send }, { two: send }]
])('a control that at the first tap %s', (_, before, after) => {
  test.each([
    ['ignores a second tap in the same place', { afterMs: 390, pageX: 110 }, ['Save']],
    ['takes a later tap', { afterMs: 410 }, ['Save', 'Send']],
    ['takes a quick tap in another place', { afterMs: 100, pageX: 150 }, ['Save', 'Send']]
  ])('%s', (_, second, expected) => {
    const { pressed, tap, become } = show(before)

    tap('Save')
    become(after)
    tap('Send', second)

    expect(pressed).toEqual(expected)
  })

  test("takes a screen reader's activation at once", () => {
    const { pressed, tap, become } = show(before)

    tap('Save')
    become(after)
    fireEvent.press(screen.getByText('Send'), { nativeEvent: { target: 1 } })

    expect(pressed).toEqual(['Save', 'Send'])
  })
})

test.each([
  ['the same control', { one: save }, { one: save }, 'Save'],
  ['its neighbour', { one: save, two: send }, { one: save, two: send }, 'Send'],
  ['a new control that means the same', { one: save }, { two: save }, 'Save'],
  ['a control that keeps its meaning under a new label', { one: { ...save, meaning: 'toggle' } }, { one: { ...send, meaning: 'toggle' } }, 'Send']
])('a quick second tap reaches %s', (_, before, after, label) => {
  const { pressed, tap, become } = show(before)

  tap('Save')
  become(after)
  tap(label, { afterMs: 100, pageX: 105 })

  expect(pressed).toEqual(['Save', label])
})
