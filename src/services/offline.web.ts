import type { CopyReport } from './offlineMessages'
import type { OfflineStatus } from './offlineStatus'
import { watchUpdates } from './offlineUpdate'
import { ask, findRegistration, settled } from './offlineWorker'

const FIRST_RETRY_MS = 4000
const LONGEST_RETRY_MS = 120_000

const listeners = new Set<() => void>()
// Nothing is remembered between visits, as the browser may have cleared the copy.
let status: OfflineStatus = { percent: 0 }
let watched: ServiceWorkerRegistration | undefined
let retry: ReturnType<typeof setTimeout> | undefined
let retryMs = FIRST_RETRY_MS

export const offlineStatus = (): OfflineStatus => status

export const subscribeToOffline = (listener: () => void): (() => void) => {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

const change = (changes: Partial<OfflineStatus>): void => {
  const next = { ...status, ...changes }
  if (next.copy !== status.copy || next.percent !== status.percent || next.takeUpdate !== status.takeUpdate) {
    status = next
    listeners.forEach(listener => listener())
  }
}

const askForCopy = async (): Promise<void> => {
  const registration = await findRegistration()
  const worker = registration?.active ?? registration?.waiting ?? registration?.installing
  if (!registration || !worker) {
    clearTimeout(retry)
    return
  }
  await settled(worker)
  if (registration !== watched) {
    watched = registration
    watchUpdates(registration, takeUpdate => change({ takeUpdate }))
  }
  ask(worker, 'complete')
  registration.update().catch(() => undefined)
}

/** Asks again until the copy has an outcome: no event tells of a server that is back, or of a worker that was ended. */
const check = (): void => {
  clearTimeout(retry)
  retry = setTimeout(check, retryMs)
  retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS)
  askForCopy().catch(() => change({ copy: 'paused', percent: 0 }))
}

const onReport = ({ data: report }: MessageEvent<CopyReport>): void => {
  if (report.copy !== 'paused') {
    clearTimeout(retry)
    retryMs = FIRST_RETRY_MS
    retry = report.copy === 'saving' ? setTimeout(check, retryMs) : undefined
  }
  change(report)
}

/** Makes the offline copy, keeps it whole, and looks for updates. */
export const keepOfflineCopy = (): void => {
  if (!('serviceWorker' in navigator)) {
    return
  }
  navigator.serviceWorker.addEventListener('message', onReport)
  window.addEventListener('online', check)
  // An installed app can stay open for weeks.
  document.addEventListener('visibilitychange', () => document.hidden || check())
  check()
}
