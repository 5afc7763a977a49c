import { createRoot } from 'react-dom/client'
import { enableScreens } from 'react-native-screens'

import App from './app/App'
import { keepOfflineCopy } from './services/offline.web'
import { keepStorageOnceInstalled } from './services/offlineLasting'
import { followOtherTabs, tellTabsAppIsUp } from './services/offlineUpdate'

/** Time for the first screen to be painted and to play its clip. */
const HEAD_START_MS = 500

const root = document.getElementById('root') as HTMLElement

/** Nothing is written on the page until the saved progress has been read. */
const firstScreen = new Promise<void>(resolve => {
  new MutationObserver((_changes, observer) => {
    if (root.textContent) {
      observer.disconnect()
      resolve()
    }
  }).observe(root, { childList: true, subtree: true })
})

const start = async (): Promise<void> => {
  await followOtherTabs()
  createRoot(root).render(<App />)
  await firstScreen
  tellTabsAppIsUp()
  keepStorageOnceInstalled()
  await document.fonts.ready
  setTimeout(keepOfflineCopy, HEAD_START_MS)
}

// Off by default in a browser, which leaves hidden tabs within reach of the keyboard.
enableScreens()

void start()
