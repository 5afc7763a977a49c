import { PrecacheController } from 'workbox-precaching'
import { RangeRequestsPlugin } from 'workbox-range-requests'

declare const self: ServiceWorkerGlobalScope

export type AppFile = { url: string; revision: string; bytes: number }

/** Every file of this version. The build writes the list in. */
// eslint-disable-next-line no-underscore-dangle
export const FILES = self.__WB_MANIFEST as AppFile[]

// Safari plays a clip only if it can ask for parts of it.
export const precache = new PrecacheController({ plugins: [new RangeRequestsPlugin()] })
precache.addToCacheList(FILES)

/** All versions share one cache. A key holds the file's revision, so they share what has not changed. */
export const CACHE_NAME = precache.strategy.cacheName

export const keyOf = ({ url }: AppFile): string => precache.getCacheKeyForURL(url) as string

export const bytesOf = (files: AppFile[]): number => files.reduce((sum, { bytes }) => sum + bytes, 0)

export const missingFiles = async (): Promise<AppFile[]> => {
  const cache = await caches.open(CACHE_NAME)
  const saved = new Set((await cache.keys()).map(({ url }) => url))
  return FILES.filter(file => !saved.has(keyOf(file)))
}
