import { type ReactElement, useState } from 'react'

import { loadCourse } from '../models/loadCourse'
import type { DeviceStorage } from '../services/keyValueStorage'
import { pack } from '../services/packFile'
import { canBeSoleWriter } from '../services/soleWriter'
import { deviceStorage } from '../services/storage'
import { type AppStore, createStore } from '../store/createStore'
import Shell, { type Obstacle } from './Shell'

/** Where the app cannot start, the saved progress is not even read. */
export const openStore = (content: unknown, storage: DeviceStorage): AppStore | Obstacle => {
  if (!canBeSoleWriter()) {
    return 'insecure'
  }
  if (content instanceof Error) {
    return 'notFetched'
  }
  const course = loadCourse(content)
  return course ? createStore(course, storage) : 'corruptPack'
}

// Android remounts the app without ending its process, and two working stores would write over each other.
let opened: AppStore | Obstacle | undefined

const openDeviceStore = (): AppStore | Obstacle => {
  opened = openStore(pack, deviceStorage)
  return opened
}

const App = (): ReactElement => {
  const [store, setStore] = useState(() => opened ?? openDeviceStore())
  return <Shell store={store} onReadAgain={() => setStore(openDeviceStore())} />
}

export default App
