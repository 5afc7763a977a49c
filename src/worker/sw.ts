import { PrecacheRoute } from 'workbox-precaching'
import { registerRoute } from 'workbox-routing'

import type { WorkerRequest } from '../services/offlineMessages'
import { completeCopyFor, saveUpdate } from './copy'
import { CACHE_NAME, precache } from './files'

declare const self: ServiceWorkerGlobalScope

// The query holds the screen, and never names another file. What is not saved yet comes from the network.
registerRoute(new PrecacheRoute(precache, { ignoreURLParametersMatching: [/./] }))

// After a forced reload the page can be newer than this worker. Its update has saved its files, whose names are unique.
registerRoute(
  ({ url }) => url.href.startsWith(`${self.registration.scope}assets/`),
  async ({ request }) => (await caches.match(request, { cacheName: CACHE_NAME, ignoreSearch: true })) ?? fetch(request),
)

// The first worker starts at once and fills the cache afterwards, so that half a copy already opens with no network.
// An update is offered only when it is whole, so that taking it needs no network.
self.addEventListener('install', event => {
  if (self.registration.active) {
    event.waitUntil(saveUpdate())
  }
})

// Removes the files of other versions. No page needs them by now: each has closed, or is about to reload.
self.addEventListener('activate', event => {
  if (!self.registration.installing) {
    void precache.activate(event)
  }
})

self.addEventListener('message', event => {
  const request = event.data as WorkerRequest
  if (request === 'takeOver') {
    event.waitUntil(self.skipWaiting())
  } else {
    // A page that came from the network is claimed first, or "ready" would not hold for it.
    event.waitUntil(self.clients.claim().then(() => completeCopyFor(event.source as Client)))
  }
})
