import type { WorkerRequest } from './offlineMessages'

/** The page's folder, which is all that its service worker looks after. */
export const SCOPE = new URL('.', window.location.href).href

export const ask = (worker: ServiceWorker, request: WorkerRequest): void => worker.postMessage(request)

/** Resolves once a worker has taken charge, or never will. */
export const settled = (worker: ServiceWorker): Promise<void> =>
  new Promise(resolve => {
    const check = (): void => {
      if (worker.state === 'activated' || worker.state === 'redundant') {
        resolve()
      }
    }
    worker.addEventListener('statechange', check)
    check()
  })

/** The app's registration, made anew if the browser has dropped it. Undefined where the browser allows none. */
export const findRegistration = async (): Promise<ServiceWorkerRegistration | undefined> => {
  try {
    // Registering again would wait for an update that is being fetched.
    const found = await navigator.serviceWorker.getRegistration()
    return found?.scope === SCOPE && found.active ? found : await navigator.serviceWorker.register('sw.js')
  } catch (error) {
    if (error instanceof DOMException && error.name === 'SecurityError') {
      return undefined
    }
    throw error
  }
}
