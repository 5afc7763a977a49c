import type { CopyReport } from '../services/offlineMessages'
import { CACHE_NAME, bytesOf, keyOf, missingFiles } from './files'
import { fill, percentWithout } from './fill'
import { isLackOfRoom } from './room'

/** The version in use and an update take turns, or both would fetch the files that they share. */
const inTurn = async <Result>(work: () => Promise<Result>): Promise<Result> => navigator.locks.request(CACHE_NAME, work)

const completeCopy = async (onProgress: (percent: number) => void): Promise<CopyReport> => {
  try {
    if ((await missingFiles()).length > 0) {
      await inTurn(async () => fill(await missingFiles(), onProgress))
    }
    return { copy: 'ready', percent: 100 }
  } catch (error) {
    if (isLackOfRoom(error)) {
      // Progress shares the quota, and matters more than a part of the copy.
      await caches.delete(CACHE_NAME)
      return { copy: 'noRoom', percent: 0 }
    }
    return { copy: 'paused', percent: percentWithout(bytesOf(await missingFiles())) }
  }
}

const pages = new Map<string, Client>()
let running: Promise<void> | undefined
let latest: CopyReport | undefined

const tellPages = (report: CopyReport): void => {
  if (report.copy !== latest?.copy || report.percent !== latest.percent) {
    latest = report
    pages.forEach(page => page.postMessage(report))
  }
}

/** Looks at what the cache really holds, fetches the rest, and tells the page how it goes. Pages share one run. */
export const completeCopyFor = (page: Client): Promise<void> => {
  pages.set(page.id, page)
  if (latest) {
    page.postMessage(latest)
  }
  running ??= completeCopy(percent => tellPages({ copy: 'saving', percent }))
    .then(tellPages)
    .finally(() => {
      pages.clear()
      running = undefined
      latest = undefined
    })
  return running
}

/** Fetches what an update changes, beside the version in use. One that does not fit gives its room back. */
export const saveUpdate = (): Promise<void> =>
  inTurn(async () => {
    const missing = await missingFiles()
    try {
      await fill(missing)
    } catch (error) {
      if (isLackOfRoom(error)) {
        const cache = await caches.open(CACHE_NAME)
        await Promise.all(missing.map(file => cache.delete(keyOf(file))))
      }
      throw error
    }
  })
