import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, DeviceEventEmitter, FlatList } from 'react-native'

import { flip } from '../testing/play'
import { button, openActivity, renderApp, tapButton, textById, textOf } from '../testing/renderApp'

jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android'),
)

const [, setScreenReader] = jest
  .mocked(AccessibilityInfo.addEventListener)
  .mock.calls.find(([name]) => String(name) === 'screenReaderChanged') as unknown as [string, (isOn: boolean) => void]

const touch = (name: string | RegExp, timestamp: number) =>
  act(async () => fireEvent.press(button(name), { nativeEvent: { pageX: 300, pageY: 800, timestamp } }))

describe('on Android', () => {
  it('sets all Chinese without font padding, which would double its height', async () => {
    const paddings = () =>
      new Set(
        screen.root
          .findAll(node => String(node.type) === 'Text' && /^\p{Script=Han}/u.test(textOf(node)))
          .map(text => [text.props.style].flat(Infinity).find(style => style?.fontFamily))
          .filter(Boolean)
          .map(style => style.includeFontPadding),
      )
    await renderApp()
    await openActivity('Fill-in Game')
    expect(paddings()).toEqual(new Set([false]))
    await tapButton('Close')
    await tapButton('Flashcards')
    expect(paddings()).toEqual(new Set([false]))
    await flip()
    expect(paddings()).toEqual(new Set([false]))
  })

  it.each([
    ['drops a finger’s', false, 1000, '1 / 20'],
    ['takes a screen reader’s', true, 2000, '2 / 20'],
  ])('%s second tap', async (_, hasScreenReader, time, position) => {
    setScreenReader(hasScreenReader)
    await renderApp()
    await openActivity('Flashcards')
    await touch('Show answer', time)
    await touch(/^Knew it/, time + 330)
    expect(textById('position')).toBe(position)
  })

  it("leaves room under Find's results for the keyboard", async () => {
    const room = () => screen.UNSAFE_getByType(FlatList).props.ListFooterComponent.props.style.height
    await renderApp()
    await tapButton('Find')
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 280 } }))
    expect(room()).toBe(280)
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}))
    expect(room()).toBe(0)
  })
})
