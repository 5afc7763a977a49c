import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-sound', () => require('./src/testing/fakeSound'))
jest.mock('react-native-volume-manager', () => require('./src/testing/fakeVolume'))
jest.mock('@react-native-documents/picker', () => require('./src/testing/fakePicker'))
jest.mock('react-native-file-access', () => require('./src/testing/fakeFileAccess'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

// The pinned stack navigator warns once per file about its own use of InteractionManager.
const { warn } = console
jest.spyOn(console, 'warn').mockImplementation((...parts) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) {
    warn(...parts)
  }
})

require('fast-check').configureGlobal({ seed: 20_251_115, numRuns: 60 })
