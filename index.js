/* eslint-disable import-x/no-unresolved -- Metro resolves TypeScript from here, and the linter does not */
// uuid needs crypto.getRandomValues, which Hermes lacks, so this comes first.
import 'react-native-get-random-values'

import { AppRegistry } from 'react-native'

import { name } from './app.json'
import App from './src/app/App'

// Metro defers an import until its first use, and the mute state has to be known by then.
import './src/services/mute'

AppRegistry.registerComponent(name, () => App)
