import AsyncStorage from '@react-native-async-storage/async-storage'

import type { DeviceStorage } from './keyValueStorage'

export const deviceStorage: DeviceStorage = AsyncStorage
