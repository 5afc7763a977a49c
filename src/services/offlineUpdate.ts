import { SCOPE, ask, settled } from './offlineWorker'

// When the active tab reloads for an update, a waiting tab would take the lock and run on with old code.
// So a waiting tab reloads too, and asks for the lock only once the active tab is up again.

/** Kept as the window's name, which outlasts a reload and needs no storage. */
const STANDING_BACK = 'standing-back'
/** The other tab may be closed before it is up. */
const LONGEST_WAIT_MS = 5000

type News = 'updated' | 'up'

const tabs = new BroadcastChannel(SCOPE)

const tell = (news: News): void => tabs.postMessage(news)

const onNews = (news: News, listener: () => void): void =>
  tabs.addEventListener('message', ({ data }) => data === news && listener())

const takeUpdate = (worker: ServiceWorker): void => {
  ask(worker, 'takeOver')
  void settled(worker).then(() => {
    tell('updated')
    window.location.reload()
  })
}

/** Calls back with the way to take an update whenever one is waiting, and with nothing when it no longer is. */
export const watchUpdates = (registration: ServiceWorkerRegistration, onChange: (take?: () => void) => void): void => {
  const check = (): void => {
    const { active, waiting } = registration
    onChange(active && waiting ? () => takeUpdate(waiting) : undefined)
  }
  const follow = (): void => registration.installing?.addEventListener('statechange', check)
  registration.addEventListener('updatefound', follow)
  registration.waiting?.addEventListener('statechange', check)
  follow()
  check()
}

export const tellTabsAppIsUp = (): void => tell('up')

/** Follows an update that another tab takes. Resolves when this tab may start, which is nearly always at once. */
export const followOtherTabs = async (): Promise<void> => {
  onNews('updated', () => {
    window.name = STANDING_BACK
    window.location.reload()
  })
  if (window.name === STANDING_BACK) {
    window.name = ''
    await new Promise<void>(resolve => {
      onNews('up', resolve)
      setTimeout(resolve, LONGEST_WAIT_MS)
    })
  }
}
