import sortBy from 'lodash/sortBy.js'
import { createHash } from 'node:crypto'
import { cpSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Plugin } from 'vite'
import { VitePWA } from 'vite-plugin-pwa'

/** A file's digest, in the form by which `fetch` can check a download. */
const revisionOf = (path: string): string =>
  `sha256-${createHash('sha256').update(readFileSync(path)).digest('base64')}`

/** The plugins that make a build installable, and give it a service worker with the list of its files. */
export const offlineApp = (): Plugin[] => {
  let outDir = ''

  // The manifest and the icons. They are not in the public folder, which the phones bundle whole.
  const webAssets: Plugin = {
    name: 'web-assets',
    writeBundle: ({ dir = '' }) => {
      outDir = dir
      cpSync('assets/web', outDir, { recursive: true })
    },
  }

  const serviceWorker = VitePWA({
    strategies: 'injectManifest',
    srcDir: 'src/worker',
    filename: 'sw.ts',
    injectRegister: false,
    manifest: false,
    integration: {
      configureCustomSWViteBuild: ({ build = {} }) => {
        Object.assign(build, { license: { fileName: 'licences-worker.md' } })
      },
    },
    injectManifest: {
      rollupFormat: 'iife',
      globPatterns: ['**/*'],
      maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
      manifestTransforms: [
        entries => ({
          // Workbox drops `size` from the list, hence `bytes`. Sorted, so that clips come in the course's order.
          manifest: sortBy(entries, 'url').map(({ url, size }) => ({
            url,
            revision: revisionOf(join(outDir, url)),
            size,
            bytes: size,
          })),
        }),
      ],
    },
  })

  return [webAssets, ...serviceWorker]
}
