import AsyncStorage from '@react-native-async-storage/async-storage'
import { render, screen } from '@testing-library/react-native'

import App from '../app/App'
import { daysOf, recordOf, savedRows } from '../testing/learners'
import { NOW, tapButton, textById, wait } from '../testing/renderApp'

jest.mock('../services/restart', () => {
  const platform = jest.replaceProperty(require('react-native').Platform, 'OS', 'android')
  const restart = jest.requireActual('../services/restart')
  platform.restore()
  return restart
})

describe('the app over Async Storage on Android', () => {
  it('reads again after a failed read, and keeps one store when it is mounted anew', async () => {
    await AsyncStorage.multiSet(savedRows({ records: [recordOf('h1-0001', 1, NOW)], days: daysOf(1, NOW) }))
    const listings = jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('database is locked'))
    render(<App />)
    await wait()
    await tapButton('Restart')
    expect(textById('review-due')).toContain('1 phrase')

    screen.unmount()
    render(<App />)
    await wait()
    expect(textById('review-due')).toContain('1 phrase')
    expect(listings).toHaveBeenCalledTimes(2)
  })
})
