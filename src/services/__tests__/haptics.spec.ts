import { Vibration } from 'react-native'

import { vibrateForSuccess } from '../haptics'

describe('vibrateForSuccess', () => {
  it('gives one short vibration', () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate')
    vibrateForSuccess()
    expect(vibrate.mock.calls).toEqual([[40]])
  })
})
