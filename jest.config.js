const untranspiled = 'react-native|@react-native|@react-navigation|uuid|immer|react-redux'

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'app',
      preset: 'react-native',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.spec.{ts,tsx}'],
      moduleNameMapper: { '\\.svg$': '<rootDir>/src/testing/SvgStub.tsx' },
      transformIgnorePatterns: [`node_modules/(?!${untranspiled})`],
      setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
    },
    {
      displayName: 'tools',
      roots: ['<rootDir>/tools'],
      testMatch: ['**/*.spec.ts'],
      modulePathIgnorePatterns: ['tools/\\w+/node_modules'],
    },
  ],
}
