import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'
import type { ReactTestInstance } from 'react-test-renderer'

import { openStore } from '../app/App'
import Shell from '../app/Shell'
import type { PhraseProgress } from '../models/boxes'
import { stopClip } from '../services/audio'
import type { AppStore } from '../store/createStore'
import { selectRecord } from '../store/selectors'
import { pack } from './course'
import { files } from './fakeFiles'
import { speaker } from './fakeSound'
import { setDeviceMuted } from './fakeVolume'
import { type Learner, savedRows } from './learners'
import { type MemoryStorage, createMemoryStorage } from './memoryStorage'

/** Noon, local time. */
export const NOW = new Date(2027, 2, 10, 12).getTime()

/** What steers the line breaks of Chinese on a phone. */
const LINE_CONTROLS = /[\u2060\n]/g

const appStateListeners = new Set<(status: AppStateStatus) => void>()

beforeEach(() => {
  jest.useFakeTimers({ now: NOW })
  stopClip()
  speaker.reset()
  files.reset()
  setDeviceMuted(false)
  AppState.currentState = 'active'
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })
})

export const wait = (milliseconds = 300): Promise<void> => act(() => jest.advanceTimersByTimeAsync(milliseconds))

export const setAppState = (status: AppStateStatus): Promise<void> =>
  act(async () => {
    AppState.currentState = status
    ;[...appStateListeners].forEach(listener => listener(status))
  })

type Start = { learner?: Learner; storage?: MemoryStorage; content?: unknown }

type RunningApp = { store: AppStore; storage: MemoryStorage; record: (id: string) => PhraseProgress | undefined }

/** The real app, with its store and navigators, over stand-ins for the device. */
export const renderApp = async ({ learner, content = pack, ...start }: Start = {}): Promise<RunningApp> => {
  const storage = start.storage ?? createMemoryStorage(learner && savedRows(learner))
  const store = openStore(content, storage) as AppStore
  render(<Shell store={store} onReadAgain={jest.fn()} />)
  await wait(0)
  await wait(0)
  return { store, storage, record: id => selectRecord(store.getState(), id) }
}

/** Kills the app and opens it again on what was saved. */
export const restartApp = ({ storage }: RunningApp): Promise<RunningApp> => {
  screen.unmount()
  return renderApp({ storage: createMemoryStorage(storage.rows) })
}

/** Presses, as a key or a screen reader would, then waits out the animations. */
export const tap = async (element: ReactTestInstance | undefined): Promise<void> => {
  await act(async () => fireEvent.press(element as ReactTestInstance))
  await wait()
}

export const button = (name: string | RegExp): ReactTestInstance => screen.getByRole('button', { name })
export const tapButton = (name: string | RegExp): Promise<void> => tap(button(name))
export const tapId = (testID: string): Promise<void> => tap(screen.getByTestId(testID))

export const textOf = (node: ReactTestInstance | string): string =>
  typeof node === 'string' ? node.replace(LINE_CONTROLS, '') : node.children.map(textOf).join('')

export const textById = (testID: string): string => textOf(screen.getByTestId(testID))

export const openUnit = async (level = 1, unit = 1): Promise<void> => {
  await tapId(`level-${level}`)
  await tapId(`unit-${unit}`)
}

export const openActivity = async (
  name: 'Flashcards' | 'Fill-in Game' | 'Quiz',
  level = 1,
  unit = 1,
): Promise<void> => {
  await openUnit(level, unit)
  await tapButton(name)
}
