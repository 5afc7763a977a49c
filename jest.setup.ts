import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-sound', () => require('./src/testing/fakeSound'))
jest.mock('react-native-volume-manager', () => require('./src/testing/fakeVolume'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
