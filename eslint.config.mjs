import js from '@eslint/js'
import { configs, plugins } from 'eslint-config-airbnb-extended'
import prettier from 'eslint-config-prettier'
import jest from 'eslint-plugin-jest'
import { defineConfig, globalIgnores } from 'eslint/config'
import { readdirSync } from 'node:fs'

// A folder imports only from those after it, and no route imports another.
const LAYERS = [
  'app',
  'navigation',
  'routes',
  'features/deck',
  'features/today',
  'features/exercise',
  'features/phrase',
  'features/course',
  'components',
  'hooks',
  'store',
  'services',
  'models',
  'constants',
]
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(above => `src/${above}`),
}))
// Plain parts know nothing of the store or the course.
const plainZone = { target: 'src/components', from: ['src/store', 'src/models'] }
const routeZones = readdirSync('src/routes').map(route => ({
  target: `src/routes/${route}`,
  from: 'src/routes',
  except: [route],
}))

export default defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'lib', 'build', 'coverage', '**/.cache', 'test-results']),
  js.configs.recommended,
  plugins.stylistic,
  plugins.importX,
  plugins.react,
  plugins.reactHooks,
  plugins.reactA11y,
  plugins.typescriptEslint,
  ...configs.base.recommended,
  ...configs.react.recommended,
  ...configs.base.typescript,
  ...configs.react.typescript,
  prettier,
  {
    files: ['**/*.{js,mjs,ts,tsx,mts}'],
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { react: { version: '19.2' } },
    rules: {
      'consistent-return': 'off',
      curly: ['error', 'all'],
      'default-case': 'off',
      'func-style': ['error', 'expression'],
      'no-console': 'error',
      'no-magic-numbers': ['error', { ignore: [-2, -1, 0, 1, 2, 3, 4, 100], ignoreArrayIndexes: true }],
      'no-param-reassign': ['error', { props: true, ignorePropertyModificationsFor: ['draft'] }],
      'no-void': ['error', { allowAsStatement: true }],
      'import-x/extensions': ['error', 'never', { json: 'always', mts: 'always', svg: 'always' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-named-as-default': 'off',
      // Icons are compiled into the app, so their package is needed only to build it.
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: false, whitelist: ['lucide-static'] }],
      'import-x/no-relative-packages': 'off',
      'import-x/no-rename-default': 'off',
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, plainZone, ...routeZones] }],
      'import-x/order': 'off',
      'import-x/prefer-default-export': 'off',
      'react/function-component-definition': ['error', { namedComponents: 'arrow-function' }],
      'react/jsx-key': 'error',
      'react/jsx-no-useless-fragment': ['error', { allowExpressions: true }],
      'react/jsx-props-no-spreading': 'off',
      'react/react-in-jsx-scope': 'off',
      'react/require-default-props': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parserOptions: { projectService: false, project: './tsconfig.eslint.json' } },
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    // The service worker has globals of its own, and Workbox is compiled into it.
    files: ['src/worker/*.ts'],
    languageOptions: { parserOptions: { project: './src/worker/tsconfig.json' } },
    rules: { 'import-x/no-extraneous-dependencies': 'off', 'no-restricted-globals': 'off' },
  },
  {
    files: ['tools/**', 'bench/**', 'e2e/**', '*.{js,mjs,ts,mts}'],
    rules: {
      'no-await-in-loop': 'off',
      'no-console': 'off',
      'no-restricted-syntax': 'off',
      'import-x/no-extraneous-dependencies': 'off',
    },
  },
  // A reducer's state comes first, and has a default.
  { files: ['src/store/*.ts'], rules: { '@typescript-eslint/default-param-last': 'off' } },
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly', module: 'writable', require: 'readonly' } },
  },
  {
    files: ['**/__tests__/**', 'src/testing/**', 'e2e/**', 'jest.setup.ts'],
    rules: {
      'global-require': 'off',
      'no-await-in-loop': 'off',
      'no-magic-numbers': 'off',
      'no-restricted-syntax': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'import-x/no-extraneous-dependencies': 'off',
    },
  },
  {
    files: ['**/__tests__/**'],
    extends: [jest.configs['flat/recommended'], jest.configs['flat/style']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
  },
])
